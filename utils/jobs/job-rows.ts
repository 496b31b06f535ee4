import { omit } from 'es-toolkit/object';
import type { ChecklistEntryRow, GasRateTestRow, JobRow } from '@/utils/database/tables/job-tables';
import type { GasRateTest } from '@/utils/gas-rate/gas-rate-test';
import { normalizeSerialNumber } from '@/utils/manufacture-date/serial-number';
import type { ChecklistEntry, ChecklistMeasurement } from './checklist-entry';
import { getJobDate, type Job } from './job';
import { createJobSearchText } from './job-search-text';

export function toJobRow(job: Job): JobRow {
  return {
    ...job,
    boiler: JSON.stringify(job.boiler),
    boilerAge: JSON.stringify(job.boilerAge),
    safetyOutcome: JSON.stringify(job.safetyOutcome),
    jobDate: getJobDate(job),
    searchText: createJobSearchText(job),
    normalizedSerial: normalizeSerialNumber(job.serial),
  };
}

export function parseJobRow(row: JobRow): Job {
  return {
    ...omit(row, ['jobDate', 'searchText', 'normalizedSerial']),
    boiler: JSON.parse(row.boiler) as Job['boiler'],
    boilerAge: JSON.parse(row.boilerAge) as Job['boilerAge'],
    safetyOutcome: JSON.parse(row.safetyOutcome) as Job['safetyOutcome'],
  };
}

export function toEntryRows(jobId: string, entries: ChecklistEntry[]): ChecklistEntryRow[] {
  return entries.map((entry, position) => ({
    ...entry,
    jobId,
    position,
    isSafetyItem: entry.isSafetyItem ? 1 : 0,
    measurements: JSON.stringify(entry.measurements),
  }));
}

export function parseEntryRow(row: ChecklistEntryRow): ChecklistEntry {
  const { itemId, section, text, result, note } = row;
  const measurements = JSON.parse(row.measurements) as ChecklistMeasurement[];
  return { itemId, section, text, isSafetyItem: row.isSafetyItem === 1, result, measurements, note };
}

export function toTestRow({ cvMJ, ...test }: GasRateTest): GasRateTestRow {
  return { ...test, cvMj: cvMJ, isExpectedRateConfirmed: test.isExpectedRateConfirmed ? 1 : 0 };
}

export function parseTestRow(row: GasRateTestRow & { sequence: number }): GasRateTest {
  return {
    ...omit(row, ['sequence', 'cvMj']),
    cvMJ: row.cvMj,
    isExpectedRateConfirmed: row.isExpectedRateConfirmed === 1,
  };
}
