import type { ReactElement } from 'react';
import { navigateToGasRate } from '@/components/navigation';
import { Button } from '@/components/ui/button';
import type { Job } from '@/utils/jobs/job';

/** Gas Rate saves its result to the job, then returns here. */
export function GasRateButton({ job, label }: { job: Job; label: string }): ReactElement {
  const subject = {
    jobId: job.id,
    boilerModelId: job.boilerModelId ?? undefined,
    scanRecordId: job.scanRecordId ?? undefined,
  };
  return <Button icon="meter-gas-outline" label={label} onPress={() => navigateToGasRate(subject)} />;
}
