import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useGasRateDraft } from '@/hooks/gas-rate/use-gas-rate-draft';
import { formatBoilerName } from '@/utils/catalogue/describe-boiler';
import { evaluateDraft } from '@/utils/gas-rate/evaluate-draft';
import { formatDateTime } from '@/utils/text/format-date';
import { GasRateResultCard } from './gas-rate-result-card';

export function UnsavedTestScreen({ onKeep, onDiscard }: { onKeep: () => void; onDiscard: () => void }): ReactElement {
  const draft = useGasRateDraft();
  const { result } = evaluateDraft(draft);
  const boilerName = draft.boiler && formatBoilerName(draft.boiler);
  const boilerText = boilerName === null ? '' : ` for ${boilerName}`;

  return (
    <Screen title="Gas Rate" footer={<Button variant="main" label="Discard and start new" onPress={onDiscard} />}>
      <Notice
        message="You have an unsaved test"
        detail={`It was taken${boilerText} on ${formatDateTime(draft.measuredAtMs)}.`}
      />
      <Button label="Use this test" onPress={onKeep} />
      {result && <GasRateResultCard result={result} />}
    </Screen>
  );
}
