import type { ReactElement } from 'react';
import { FactGrid } from '@/components/ui/fact-grid';
import { useJobCount } from '@/hooks/jobs/use-jobs';
import { useSettings } from '@/hooks/settings/use-settings';
import { useServices } from '@/hooks/use-services';
import { formatCount } from '@/utils/text/format-count';
import { formatDate } from '@/utils/text/format-date';

export function BackupStatus(): ReactElement {
  const { lastBackupAt } = useSettings();
  const { clock } = useServices();
  // A backup made while the clock was ahead would hide every later change.
  const isInFuture = lastBackupAt !== null && Date.parse(lastBackupAt) > clock.getNowMs();
  const changedCount = useJobCount(isInFuture ? null : lastBackupAt).data;
  return (
    <FactGrid
      facts={[
        { label: 'Last backup', value: lastBackupAt === null ? 'Never' : formatDate(lastBackupAt) },
        {
          label: lastBackupAt === null ? 'Not backed up' : 'Changed since',
          value: changedCount === undefined ? null : formatCount(changedCount, 'job'),
        },
      ]}
    />
  );
}
