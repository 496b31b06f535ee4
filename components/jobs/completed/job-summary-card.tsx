import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { FactGrid } from '@/components/ui/fact-grid';
import { formatJobAddress, formatResultTotals, JOB_TYPE_LABELS, listBoilerFacts } from '@/utils/jobs/describe-job';
import { getJobDate, type FullJob } from '@/utils/jobs/job';
import { formatDateTime } from '@/utils/text/format-date';

export function JobSummaryCard({ job }: { job: FullJob }): ReactElement {
  return (
    <Card>
      <View>
        <AppText variant="strong" color="primary">
          {JOB_TYPE_LABELS[job.type]} · {formatDateTime(getJobDate(job))}
        </AppText>
        <AppText variant="heading" role="heading">
          {formatJobAddress(job)}
        </AppText>
        <AppText color="secondaryText">{formatResultTotals(job.entries)}</AppText>
        {job.amendedAt !== null && <AppText color="secondaryText">Amended {formatDateTime(job.amendedAt)}</AppText>}
      </View>
      <FactGrid facts={listBoilerFacts(job)} />
    </Card>
  );
}
