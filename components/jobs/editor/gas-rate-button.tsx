import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import type { Job } from '@/utils/jobs/job';

/** Gas Rate saves its result to the job, then returns here. */
export function GasRateButton({ job, label }: { job: Job; label: string }): ReactElement {
  const params = {
    jobId: job.id,
    boilerModelId: job.boilerModelId ?? undefined,
    scanRecordId: job.scanRecordId ?? undefined,
  };
  return (
    <Button icon="meter-gas-outline" label={label} onPress={() => router.push({ pathname: '/gas-rate', params })} />
  );
}
