import type { AppDatabase } from '@/utils/database/app-database';
import type { ScanRecord } from './scan-record';

/** Inserts the record, or replaces the stored one with its id. */
export async function saveScanRecord(database: AppDatabase, scanRecord: ScanRecord): Promise<void> {
  await database
    .insertInto('scanRecords')
    .values(scanRecord)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(scanRecord))
    .execute();
}

export async function findScanRecord(database: AppDatabase, id: string): Promise<ScanRecord | null> {
  const scanRecord = await database.selectFrom('scanRecords').selectAll().where('id', '=', id).executeTakeFirst();
  return scanRecord ?? null;
}
