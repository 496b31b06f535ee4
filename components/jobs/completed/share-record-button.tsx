import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { useShareJobRecord } from '@/hooks/jobs/use-share-job-record';
import { useSettings } from '@/hooks/settings/use-settings';
import { hasEngineerDetails } from '@/utils/jobs/engineer-details';
import type { FullJob } from '@/utils/jobs/job';

export function ShareRecordButton({ job }: { job: FullJob }): ReactElement {
  const hasDetails = hasEngineerDetails(useSettings());
  const shareMutation = useShareJobRecord();

  function shareRecord(): void {
    if (hasDetails) shareMutation.mutate(job);
    else router.push({ pathname: '/jobs/[id]/share', params: { id: job.id } });
  }

  return (
    <Button
      variant="main"
      icon="share-variant"
      label="Share record"
      isBusy={shareMutation.isPending}
      onPress={shareRecord}
    />
  );
}
