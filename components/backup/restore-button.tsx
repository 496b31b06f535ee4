import { compact } from 'es-toolkit/array';
import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useRestoreBackup } from '@/hooks/backup/use-backup';
import { useSettings } from '@/hooks/settings/use-settings';
import { MAX_BACKUP_BYTES, type BackupRefusal } from '@/utils/backup/backup-file';
import type { RestoreResult } from '@/utils/backup/backup-repository';
import { DEFAULT_SETTINGS } from '@/utils/settings/settings';
import { formatCount } from '@/utils/text/format-count';

interface RestoreReport {
  title: string;
  message: string;
}

const FAILURE_REPORTS: Record<BackupRefusal | 'ERROR', RestoreReport> = {
  NOT_A_BACKUP: {
    title: "That file isn't a Flueprint backup",
    message: 'Nothing was changed. Look for a file whose name starts “Flueprint backup”.',
  },
  DAMAGED: {
    title: 'That backup is damaged',
    message: 'Nothing was changed. Download it again, or choose another backup.',
  },
  NEWER_VERSION: {
    title: 'That backup is from a newer Flueprint',
    message: 'Nothing was changed. Update the app, then restore it again.',
  },
  TOO_LARGE: {
    title: 'That file is too large',
    message: `Nothing was changed. Flueprint restores backups of up to ${prettyBytes(MAX_BACKUP_BYTES)}.`,
  },
  ERROR: {
    title: "Couldn't restore that file",
    message: 'Nothing was changed. Check that it is a Flueprint backup and that the phone has free storage.',
  },
};

function describeResult(result: RestoreResult, defaultCv: number): RestoreReport {
  if (result.kind !== 'RESTORED') return FAILURE_REPORTS[result.kind];
  const { addedCount, updatedCount, keptCount } = result.counts;
  const sentences = compact([
    `${formatCount(addedCount, 'job')} added.`,
    updatedCount > 0 && `${formatCount(updatedCount, 'job')} updated.`,
    keptCount > 0 && `${formatCount(keptCount, 'job')} already on this phone, and left unchanged.`,
    defaultCv !== DEFAULT_SETTINGS.defaultCv && `Your default calorific value is ${defaultCv} MJ/m³.`,
  ]);
  return { title: 'Backup restored', message: sentences.join(' ') };
}

export function RestoreButton(): ReactElement {
  const { mutate: restoreBackup, reset: closeSheet, data: result, isPending, isError } = useRestoreBackup();
  const { defaultCv } = useSettings();
  const report = isError ? FAILURE_REPORTS.ERROR : result && describeResult(result, defaultCv);

  return (
    <>
      <Button icon="backup-restore" label="Restore" isBusy={isPending} onPress={() => restoreBackup()} />
      {report && <Sheet {...report} dismissLabel="Close" onDismiss={closeSheet} />}
    </>
  );
}
