import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { FactGrid } from '@/components/ui/fact-grid';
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
  const { startReading, endReading } = draft.measurement;
  const boilerName = draft.boiler && formatBoilerName(draft.boiler);
  const boilerText = boilerName === null ? '' : ` for ${boilerName}`;

  return (
    <Screen
      title="Gas Rate"
      footer={
        <>
          <Button variant="destructive" icon="delete-outline" label="Discard and start new" onPress={onDiscard} />
          <Button variant="main" label="Use this test" onPress={onKeep} />
        </>
      }
    >
      <Notice
        message="You have an unsaved test"
        detail={`It was taken${boilerText} on ${formatDateTime(draft.measuredAtMs)}.`}
      />
      {result ? (
        <GasRateResultCard result={result} boilerFuel={draft.boiler?.fuel} />
      ) : (
        <FactGrid
          facts={[
            { label: 'Start', value: startReading || null },
            { label: 'End', value: endReading || null },
          ]}
        />
      )}
    </Screen>
  );
}
