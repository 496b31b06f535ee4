import type { Generated } from 'kysely';
import type { ScanRecord } from '@/utils/scan/scan-record';

export interface ScanTables {
  scanRecords: ScanRecord;
  /** The highest `sequence` is the boiler opened last. */
  recentBoilers: { sequence: Generated<number>; boilerModelId: string };
}
