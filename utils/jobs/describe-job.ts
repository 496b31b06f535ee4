import { compact } from 'es-toolkit/array';
import { formatBoilerName, formatBoilerType, formatFuel } from '@/utils/catalogue/describe-boiler';
import type { Fact } from '@/utils/text/fact';
import type { ChecklistEntry, ChecklistResult } from './checklist-entry';
import { isUnsafe, type Job, type JobStatus, type JobType, type SafetyOutcome, type UnsafeOutcome } from './job';
import type { JobBoiler } from './job-boiler';

// The wording that the screens and the job record share.

export const JOB_TYPE_LABELS: Record<JobType, string> = {
  service: 'Service',
  commission: 'Commission',
  fault: 'Fault',
};

export const JOB_STATUS_LABELS: Record<JobStatus, string> = {
  draft: 'Draft',
  in_progress: 'In progress',
  completed: 'Completed',
};

export const RESULT_LABELS: Record<ChecklistResult, string> = {
  pass: 'Pass',
  fail: 'Fail',
  na: 'N/A',
  unset: 'Not marked',
};

export const CLASSIFICATION_LABELS: Record<SafetyOutcome['classification'], string> = {
  put_right: 'Put right',
  not_unsafe: 'Not unsafe',
  at_risk: 'At Risk',
  immediately_dangerous: 'Immediately Dangerous',
};

export const SAFETY_ACTION_LABELS: Record<UnsafeOutcome['action'], string> = {
  turned_off: 'Turned off',
  disconnected: 'Disconnected',
  permission_refused: 'Permission refused',
};

/** Example: "At Risk – Turned off". */
export function formatSafetyOutcome(outcome: SafetyOutcome): string {
  const classification = CLASSIFICATION_LABELS[outcome.classification];
  return isUnsafe(outcome) ? `${classification} – ${SAFETY_ACTION_LABELS[outcome.action]}` : classification;
}

/** Example: "21 passed, 1 failed, 3 N/A". */
export function formatResultTotals(entries: ChecklistEntry[]): string {
  const countResults = (result: ChecklistResult): number => entries.filter((entry) => entry.result === result).length;
  return `${countResults('pass')} passed, ${countResults('fail')} failed, ${countResults('na')} N/A`;
}

export function formatJobAddress(job: Job): string {
  return job.addressLabel.trim() || 'No address';
}

export function formatJobBoiler({ boiler }: JobBoiler): string {
  if (!boiler) return 'Boiler not identified';
  return formatBoilerName(boiler) ?? `GC ${boiler.gcNumber}`;
}

function formatBoilerAge({ dates, note, warning }: NonNullable<Job['boilerAge']>): string {
  const dateText = dates.map(({ madeIn, age }) => `${age}, made ${madeIn}`).join(', or ');
  return compact([dateText, note, warning]).join('. ');
}

/** The facts of a completed job's boiler. An unknown fact has a null value. */
export function listBoilerFacts(job: Job): Fact[] {
  const { boiler, boilerAge, serial, fdCode } = job;
  return [
    { label: 'Model', value: formatJobBoiler(job) },
    { label: 'GC number', value: boiler?.gcNumber ?? null },
    { label: 'Type', value: boiler && formatBoilerType(boiler) },
    { label: 'Fuel', value: boiler && formatFuel(boiler) },
    { label: 'FD code', value: fdCode.trim() || null },
    { label: 'Serial number', value: serial.trim() || null },
    { label: 'Age', value: boilerAge && formatBoilerAge(boilerAge) },
  ];
}
