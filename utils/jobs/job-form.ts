import { cloneDeep, pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import type { z } from 'zod';
import type { ChecklistEntry } from './checklist-entry';
import { fullJobSchema } from './job';

const FIELD_NAMES = ['addressLabel', 'serial', 'fdCode', 'notes'] as const;

/** What the engineer types and marks on the Job screen. */
export const jobFormValuesSchema = fullJobSchema.pick({
  addressLabel: true,
  serial: true,
  fdCode: true,
  notes: true,
  entries: true,
});
export type JobFormValues = z.infer<typeof jobFormValuesSchema>;

export interface JobEdits {
  fields: Partial<Omit<JobFormValues, 'entries'>>;
  entries: ChecklistEntry[];
}

/** A deep copy, because react-hook-form mutates its values. */
export function copyJobFormValues(source: JobFormValues): JobFormValues {
  return cloneDeep(pick(source, [...FIELD_NAMES, 'entries']));
}

/** The fields and entries of `values` that differ from `savedValues`, or null when none does. */
export function getJobEdits(savedValues: JobFormValues, values: JobFormValues): JobEdits | null {
  const changedNames = FIELD_NAMES.filter((name) => values[name] !== savedValues[name]);
  const entries = values.entries.filter((entry, index) => !isEqual(entry, savedValues.entries[index]));
  return changedNames.length > 0 || entries.length > 0 ? { fields: pick(values, changedNames), entries } : null;
}
