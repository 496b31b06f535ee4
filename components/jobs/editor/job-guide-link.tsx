import type { ReactElement } from 'react';
import { navigateToGuide } from '@/components/navigation';
import { LinkRow } from '@/components/ui/link-row';
import type { Guide } from '@/utils/guides/guide';
import type { JobType } from '@/utils/jobs/job';

const GUIDE_IDS: Record<JobType, Guide['id']> = {
  service: 'annual-service',
  commission: 'commissioning',
  fault: 'fault-finding',
};

export function JobGuideLink({ jobType }: { jobType: JobType }): ReactElement {
  return (
    <LinkRow
      icon="format-list-numbered"
      label="Guide for this job"
      onPress={() => navigateToGuide(GUIDE_IDS[jobType])}
    />
  );
}
