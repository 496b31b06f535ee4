import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StatusBadge } from '@/components/ui/status-badge';
import { isMarked } from '@/utils/jobs/checklist-entry';
import type { JobFormValues } from '@/utils/jobs/job-form';

function formatProgress({ entries }: JobFormValues): string {
  return `${entries.filter(isMarked).length} of ${entries.length}`;
}

/** In the app bar, so that it stays in view down the whole checklist. */
export function ProgressBadge({ control }: { control: Control<JobFormValues> }): ReactElement {
  return <StatusBadge icon="format-list-checks" label={useWatch({ control, compute: formatProgress })} />;
}
