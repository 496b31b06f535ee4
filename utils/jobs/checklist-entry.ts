import { z } from 'zod';

const checklistMeasurementSchema = z.object({
  id: z.string(),
  label: z.string(),
  unit: z.string(),
  /** As typed, so that text which is not a number is kept until the engineer corrects it. */
  value: z.string(),
});
export type ChecklistMeasurement = z.infer<typeof checklistMeasurementSchema>;

/** One item of one job. It holds its own wording, so a later change to a template never alters a job. */
export const checklistEntrySchema = z.object({
  itemId: z.string().min(1),
  section: z.string(),
  text: z.string(),
  /** A job with a failed safety item needs a safety outcome. */
  isSafetyItem: z.boolean(),
  result: z.enum(['pass', 'fail', 'na', 'unset']),
  measurements: z.array(checklistMeasurementSchema),
  note: z.string(),
});
export type ChecklistEntry = z.infer<typeof checklistEntrySchema>;
export type ChecklistResult = ChecklistEntry['result'];

export function isMarked(entry: ChecklistEntry): boolean {
  return entry.result !== 'unset';
}

export function isFailed(entry: ChecklistEntry): boolean {
  return entry.result === 'fail';
}

export function hasValue(measurement: ChecklistMeasurement): boolean {
  return measurement.value.trim() !== '';
}

export function groupBySection(entries: ChecklistEntry[]): { title: string; entries: ChecklistEntry[] }[] {
  const titles = new Set(entries.map((entry) => entry.section));
  return Array.from(titles, (title) => ({ title, entries: entries.filter((entry) => entry.section === title) }));
}
