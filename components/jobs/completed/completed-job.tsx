import type { ReactElement } from 'react';
import { GasRateResultCard } from '@/components/gas-rate/gas-rate-result-card';
import { DeleteJobButton } from '@/components/jobs/delete-job-button';
import { EntriesCard } from '@/components/jobs/entries-card';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { groupBySection, isFailed } from '@/utils/jobs/checklist-entry';
import { formatSafetyOutcome } from '@/utils/jobs/describe-job';
import { isUnsafe, type FullJob } from '@/utils/jobs/job';
import { JobSummaryCard } from './job-summary-card';
import { ReadOnlyBanner } from './read-only-banner';
import { ShareRecordButton } from './share-record-button';

export function CompletedJob({ job }: { job: FullJob }): ReactElement {
  const { entries, gasRateTests, safetyOutcome } = job;
  const sections = [{ title: 'Failed checks', entries: entries.filter(isFailed) }, ...groupBySection(entries)];
  const notes = job.notes.trim();

  return (
    <Screen title="Job" footer={<ShareRecordButton job={job} />}>
      <ReadOnlyBanner jobId={job.id} />
      {safetyOutcome && (
        <Notice
          tone={isUnsafe(safetyOutcome) ? 'error' : 'neutral'}
          message={`Safety outcome: ${formatSafetyOutcome(safetyOutcome)}`}
        />
      )}
      <JobSummaryCard job={job} />
      {sections
        .filter((section) => section.entries.length > 0)
        .map((section) => (
          <Section key={section.title} title={section.title}>
            <EntriesCard entries={section.entries} />
          </Section>
        ))}
      {gasRateTests.length > 0 && (
        <Section title="Gas rate tests">
          {gasRateTests.map((test) => (
            <GasRateResultCard key={test.id} result={test} boilerFuel={job.boiler?.fuel} />
          ))}
        </Section>
      )}
      {notes !== '' && (
        <Section title="Notes">
          <Card>
            <AppText selectable>{notes}</AppText>
          </Card>
        </Section>
      )}
      <DeleteJobButton job={job} />
    </Screen>
  );
}
