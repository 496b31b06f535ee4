import { chunk } from 'es-toolkit/array';
import { ROWS_PER_STATEMENT, type AppDatabase } from '@/utils/database/app-database';
import type { PickedFile } from '@/utils/files/file-picker';
import type { FullJob } from '@/utils/jobs/job';
import { insertFullJobs, listFullJobs } from '@/utils/jobs/job-repository';
import type { Settings } from '@/utils/settings/settings';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupSettingsSchema,
  MAX_BACKUP_BYTES,
  parseBackup,
  type Backup,
  type BackupRefusal,
} from './backup-file';

interface RestoreCounts {
  addedCount: number;
  /** Jobs whose copy on the phone was older than the backup's. */
  updatedCount: number;
  /** Jobs whose copy on the phone was the same or newer. */
  keptCount: number;
}

export type RestoreResult =
  { kind: 'RESTORED'; counts: RestoreCounts; settings: Backup['settings'] } | { kind: BackupRefusal };

export function createBackup(database: AppDatabase, settings: Settings, nowMs: number): Promise<Backup> {
  return database.transaction().execute(async (transaction) => {
    const idRows = await transaction.selectFrom('jobs').select('id').orderBy('id').execute();
    const allJobIds = idRows.map((row) => row.id);
    const jobs: FullJob[] = [];
    for (const jobIds of chunk(allJobIds, ROWS_PER_STATEMENT)) jobs.push(...(await listFullJobs(transaction, jobIds)));

    return {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      createdAt: new Date(nowMs).toISOString(),
      settings: backupSettingsSchema.parse(settings),
      scanRecords: await transaction.selectFrom('scanRecords').selectAll().orderBy('id').execute(),
      jobs,
    };
  });
}

/** A copy that never had the phone's completion is a stale branch of the job, however recently it was touched. */
function shouldRestore(job: FullJob, storedJob: Pick<FullJob, 'updatedAt' | 'completedAt'> | undefined): boolean {
  if (!storedJob) return true;
  if (storedJob.completedAt !== null && storedJob.completedAt !== job.completedAt) return false;
  return job.updatedAt > storedJob.updatedAt;
}

async function restoreJobs(transaction: AppDatabase, jobs: FullJob[]): Promise<RestoreCounts> {
  const storedRows = await transaction.selectFrom('jobs').select(['id', 'updatedAt', 'completedAt']).execute();
  const storedJobById = new Map(storedRows.map((row) => [row.id, row]));
  const newerJobs = jobs.filter((job) => shouldRestore(job, storedJobById.get(job.id)));

  for (const batch of chunk(newerJobs, ROWS_PER_STATEMENT)) {
    const jobIds = batch.map((job) => job.id);
    await transaction.deleteFrom('jobs').where('id', 'in', jobIds).execute();
    await insertFullJobs(transaction, batch);
  }
  const updatedCount = newerJobs.filter((job) => storedJobById.has(job.id)).length;
  return { addedCount: newerJobs.length - updatedCount, updatedCount, keptCount: jobs.length - newerJobs.length };
}

/** Validates the whole file, then adds its jobs and scans in one transaction. The caller merges the settings. */
export async function restoreBackup(
  database: AppDatabase,
  file: Pick<PickedFile, 'sizeBytes' | 'readText'>,
): Promise<RestoreResult> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) return { kind: 'TOO_LARGE' };
  const parsed = parseBackup(await file.readText());
  if (parsed.kind !== 'VALID') return parsed;

  const { scanRecords, jobs, settings } = parsed.backup;
  const counts = await database.transaction().execute(async (transaction) => {
    for (const rows of chunk(scanRecords, ROWS_PER_STATEMENT)) {
      await transaction.insertInto('scanRecords').orIgnore().values(rows).execute();
    }
    return restoreJobs(transaction, jobs);
  });
  return { kind: 'RESTORED', counts, settings };
}
