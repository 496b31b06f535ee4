import { useState, type ReactElement } from 'react';
import { GasRateResultCard } from '@/components/gas-rate/gas-rate-result-card';
import { Button } from '@/components/ui/button';
import { ConfirmDeleteSheet } from '@/components/ui/confirm-delete-sheet';
import { Section } from '@/components/ui/section';
import { useRemoveGasRateTest } from '@/hooks/jobs/use-job-mutations';
import { formatKw } from '@/utils/gas-rate/describe-gas-rate';
import type { GasRateTest } from '@/utils/gas-rate/gas-rate-test';
import type { FullJob } from '@/utils/jobs/job';
import { formatDateTime } from '@/utils/text/format-date';
import { GasRateButton } from './gas-rate-button';

export function GasRateTestsSection({ job }: { job: FullJob }): ReactElement {
  const [testToRemove, setTestToRemove] = useState<GasRateTest | null>(null);
  const removeMutation = useRemoveGasRateTest(job.id);
  const closeSheet = (): void => setTestToRemove(null);

  return (
    <Section title="Gas rate tests">
      {job.gasRateTests.map((test) => (
        <GasRateResultCard key={test.id} result={test} boilerFuel={job.boiler?.fuel}>
          <Button
            variant="destructive"
            icon="delete-outline"
            label="Remove test"
            onPress={() => setTestToRemove(test)}
          />
        </GasRateResultCard>
      ))}
      <GasRateButton job={job} label="Add gas rate test" />
      {testToRemove && (
        <ConfirmDeleteSheet
          title="Remove this test?"
          message={`The ${formatKw(testToRemove.netKw)} test from ${formatDateTime(testToRemove.createdAt)} will be deleted from this job.`}
          confirmLabel="Remove"
          isBusy={removeMutation.isPending}
          onDismiss={closeSheet}
          onConfirm={() => removeMutation.mutate(testToRemove.id, { onSuccess: closeSheet })}
        />
      )}
    </Section>
  );
}
