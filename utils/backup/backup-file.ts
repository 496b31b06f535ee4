import { format } from 'date-fns/format';
import { z } from 'zod';
import { fullJobSchema, type FullJob } from '@/utils/jobs/job';
import { scanRecordSchema } from '@/utils/scan/scan-record';
import { settingsSchema } from '@/utils/settings/settings';
import { parseJson } from '@/utils/text/parse-json';

export const BACKUP_FORMAT = 'flueprint-backup';
/** Raise it with any change that an older app would misread or drop. */
export const BACKUP_VERSION = 1;
/** About 30,000 jobs. */
export const MAX_BACKUP_BYTES = 200_000_000;

function areUnique(ids: string[]): boolean {
  return new Set(ids).size === ids.length;
}

function isConsistentJob({ id, status, completedAt, entries, gasRateTests }: FullJob): boolean {
  return (
    (status !== 'completed' || completedAt !== null) &&
    entries.length > 0 &&
    areUnique(entries.map((entry) => entry.itemId)) &&
    areUnique(gasRateTests.map((test) => test.id)) &&
    gasRateTests.every((test) => test.jobId === id)
  );
}

/** The settings that move between phones. unwrap removes each default, so that a damaged value is refused. */
export const backupSettingsSchema = z.object({
  defaultCv: settingsSchema.shape.defaultCv.unwrap(),
  defaultDurationSec: settingsSchema.shape.defaultDurationSec.unwrap(),
  highContrast: settingsSchema.shape.highContrast.unwrap(),
  engineerName: settingsSchema.shape.engineerName.unwrap(),
  businessName: settingsSchema.shape.businessName.unwrap(),
  gasSafeNumber: settingsSchema.shape.gasSafeNumber.unwrap(),
});

const headerSchema = z.looseObject({ format: z.literal(BACKUP_FORMAT), version: z.int() });

const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  createdAt: z.iso.datetime(),
  settings: backupSettingsSchema,
  scanRecords: z.array(scanRecordSchema),
  jobs: z.array(fullJobSchema.refine(isConsistentJob)).refine((jobs) => areUnique(jobs.map((job) => job.id))),
});
export type Backup = z.infer<typeof backupSchema>;

export type BackupRefusal = 'NOT_A_BACKUP' | 'DAMAGED' | 'NEWER_VERSION' | 'TOO_LARGE';

export function parseBackup(text: string): { kind: 'VALID'; backup: Backup } | { kind: BackupRefusal } {
  // trimStart also removes a byte order mark.
  const header = parseJson(text.trimStart(), headerSchema);
  // A truncated backup is no longer JSON, but it still names its format.
  if (!header) return { kind: text.includes(`"${BACKUP_FORMAT}"`) ? 'DAMAGED' : 'NOT_A_BACKUP' };
  if (header.version > BACKUP_VERSION) return { kind: 'NEWER_VERSION' };

  const backup = backupSchema.safeParse(header).data;
  return backup ? { kind: 'VALID', backup } : { kind: 'DAMAGED' };
}

/** Example: "Flueprint backup 2027-01-07 1405.json". */
export function getBackupFileName({ createdAt }: Backup): string {
  return `Flueprint backup ${format(createdAt, 'yyyy-MM-dd HHmm')}.json`;
}
