import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useGasRateDraft } from '@/hooks/gas-rate/use-gas-rate-draft';
import { evaluateDraft } from '@/utils/gas-rate/evaluate-draft';
import { formatDateTime } from '@/utils/text/format-date';
import { GasRateResultCard } from './gas-rate-result-card';

export function UnsavedTestScreen({ onKeep, onDiscard }: { onKeep: () => void; onDiscard: () => void }): ReactElement {
  const draft = useGasRateDraft();
  const { result } = evaluateDraft(draft);
  const boilerText = draft.boilerName === null ? '' : ` for ${draft.boilerName}`;

  return (
    <Screen title="Gas Rate" footer={<Button variant="main" label="Discard and start new" onPress={onDiscard} />}>
      <Notice
        message="You have an unsaved test"
        detail={`It was started${boilerText} on ${formatDateTime(draft.createdAtMs)}.`}
      />
      <Button label="Use it for this boiler" onPress={onKeep} />
      {result && <GasRateResultCard result={result} />}
    </Screen>
  );
}
