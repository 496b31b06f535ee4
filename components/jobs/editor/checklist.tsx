import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';
import { Section } from '@/components/ui/section';
import type { ItemScroller } from '@/hooks/jobs/use-scroll-to-item';
import { groupBySection } from '@/utils/jobs/checklist-entry';
import { HEAT_INPUT_ITEM_ID } from '@/utils/jobs/checklist-items';
import type { FullJob } from '@/utils/jobs/job';
import type { JobFormValues } from '@/utils/jobs/job-form';
import { ChecklistItemCard } from './checklist-item-card';
import { LatestGasRate } from './latest-gas-rate';

interface ChecklistProps extends Pick<ItemScroller, 'registerItem'> {
  job: FullJob;
  control: Control<JobFormValues>;
}

export function Checklist({ job, control, registerItem }: ChecklistProps): ReactElement[] {
  return groupBySection(job.entries).map(({ title, entries }) => (
    <Section key={title} title={title}>
      {entries.map((entry) => (
        <View key={entry.itemId} ref={(view) => registerItem(entry.itemId, view)} collapsable={false}>
          <ChecklistItemCard control={control} index={job.entries.indexOf(entry)}>
            {entry.itemId === HEAT_INPUT_ITEM_ID && <LatestGasRate job={job} />}
          </ChecklistItemCard>
        </View>
      ))}
    </Section>
  ));
}
