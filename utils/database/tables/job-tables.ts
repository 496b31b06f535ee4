import type { Generated } from 'kysely';
import type { GasRateTest } from '@/utils/gas-rate/gas-rate-test';
import type { ChecklistEntry } from '@/utils/jobs/checklist-entry';
import type { Job } from '@/utils/jobs/job';

export interface JobRow extends Omit<Job, 'boiler' | 'boilerAge' | 'safetyOutcome'> {
  // JSON.
  boiler: string;
  boilerAge: string;
  safetyOutcome: string;
  // Derived from the other columns on each write, for sorting and look-up.
  jobDate: string;
  searchText: string;
  normalizedSerial: string;
}

export interface ChecklistEntryRow extends Omit<ChecklistEntry, 'isSafetyItem' | 'measurements'> {
  jobId: string;
  position: number;
  isSafetyItem: 0 | 1;
  /** JSON array. */
  measurements: string;
}

export interface GasRateTestRow extends Omit<GasRateTest, 'cvMJ' | 'isExpectedRateConfirmed'> {
  /** CamelCasePlugin reads the column cv_mj with this spelling. */
  cvMj: number;
  isExpectedRateConfirmed: 0 | 1;
}

export interface JobTables {
  jobs: JobRow;
  checklistEntries: ChecklistEntryRow;
  /** `sequence` keeps a job's tests in the order saved, even if the phone's clock changes. */
  gasRateTests: GasRateTestRow & { sequence: Generated<number> };
}
