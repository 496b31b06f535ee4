import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { goBack } from '@/components/ui/go-back';
import { Screen } from '@/components/ui/screen';
import { useShareJobRecord } from '@/hooks/jobs/use-share-job-record';
import { useSettings } from '@/hooks/settings/use-settings';
import { hasEngineerDetails } from '@/utils/jobs/engineer-details';
import type { FullJob } from '@/utils/jobs/job';
import { EngineerDetailsSection } from './engineer-details-section';
import { JobLoader, type JobRouteProps } from './job-loader';

/** Offers to fill in the engineer's details before a record is shared without them. */
export function ShareRecordScreen({ jobId }: JobRouteProps): ReactElement {
  return <JobLoader jobId={jobId} renderScreen={(job) => <ShareRecordForm job={job} />} />;
}

function ShareRecordForm({ job }: { job: FullJob }): ReactElement {
  const hasDetails = hasEngineerDetails(useSettings());
  const shareMutation = useShareJobRecord();
  if (job.status !== 'completed') return <Redirect href={{ pathname: '/jobs/[id]', params: { id: job.id } }} />;

  return (
    <Screen
      title="Before you share"
      footer={
        <Button
          variant="main"
          icon="share-variant"
          label={hasDetails ? 'Share record' : 'Share without details'}
          isBusy={shareMutation.isPending}
          onPress={() => shareMutation.mutate(job, { onSuccess: goBack })}
        />
      }
    >
      <EngineerDetailsSection />
      <AppText color="secondaryText">You only type them once, and can change them in Settings.</AppText>
    </Screen>
  );
}
