import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/app-text';
import { LinkCard } from '@/components/ui/link-card';
import { useOpenJobs } from '@/hooks/jobs/use-jobs';
import { useNavigateToJob } from '@/hooks/jobs/use-navigate-to-job';
import { formatJobAddress, formatJobBoiler, JOB_TYPE_LABELS } from '@/utils/jobs/describe-job';

/** The open job that was changed last. */
export function OpenJobCard(): ReactElement | null {
  const navigateToJob = useNavigateToJob();
  const job = useOpenJobs().data?.[0];
  if (!job) return null;

  const address = formatJobAddress(job);
  const detail = `${JOB_TYPE_LABELS[job.type]} · ${formatJobBoiler(job)}`;
  return (
    <LinkCard icon="progress-wrench" label={`Continue, ${address}, ${detail}`} onPress={() => navigateToJob(job.id)}>
      <AppText variant="heading" color="primary">
        Continue
      </AppText>
      <AppText variant="strong">{address}</AppText>
      <AppText variant="caption" color="secondaryText">
        {detail}
      </AppText>
    </LinkCard>
  );
}
