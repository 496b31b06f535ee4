import { z } from 'zod';
import { badgeFieldsSchema } from '@/utils/badge/badge-fields';
import { boilerModelSchema } from '@/utils/catalogue/boiler-model';
import { gasRateTestSchema } from '@/utils/gas-rate/gas-rate-test';
import { checklistEntrySchema } from './checklist-entry';

export const MAX_ADDRESS_LENGTH = 80;

/** One fixed precision, so that two timestamps compare as text. */
const timestampSchema = z.iso.datetime({ precision: 3 });

export const boilerSnapshotSchema = z.object({
  ...badgeFieldsSchema.pick({ manufacturer: true, model: true, gcNumber: true }).shape,
  ...boilerModelSchema.pick({ fuel: true, boilerType: true, yearFrom: true, yearTo: true, fdRuleId: true }).shape,
});
export type BoilerSnapshot = z.infer<typeof boilerSnapshotSchema>;

const boilerAgeSchema = z.object({
  dates: z.array(z.object({ madeIn: z.string(), age: z.string() })),
  note: z.string().nullable(),
  warning: z.string().nullable(),
});

export const JOB_TYPES = ['service', 'commission', 'fault'] as const;
export const JOB_STATUSES = ['draft', 'in_progress', 'completed'] as const;
export const SAFE_CLASSIFICATIONS = ['put_right', 'not_unsafe'] as const;
export const UNSAFE_CLASSIFICATIONS = ['at_risk', 'immediately_dangerous'] as const;
export const SAFETY_ACTIONS = ['turned_off', 'disconnected', 'permission_refused'] as const;

const safetyOutcomeSchema = z.union([
  z.object({ classification: z.enum(SAFE_CLASSIFICATIONS), action: z.null() }),
  z.object({ classification: z.enum(UNSAFE_CLASSIFICATIONS), action: z.enum(SAFETY_ACTIONS) }),
]);
export type SafetyOutcome = z.infer<typeof safetyOutcomeSchema>;
export type UnsafeOutcome = Exclude<SafetyOutcome, { action: null }>;

const jobSchema = z.object({
  id: z.string().min(1),
  type: z.enum(JOB_TYPES),
  status: z.enum(JOB_STATUSES),
  createdAt: timestampSchema,
  /** Raised by every change to the job, its entries or its tests. */
  updatedAt: timestampSchema,
  /** The first completion. Reopening keeps it. */
  completedAt: timestampSchema.nullable(),
  /** The latest completion after the first. */
  amendedAt: timestampSchema.nullable(),
  addressLabel: z.string(),
  boilerModelId: z.string().nullable(),
  scanRecordId: z.string().nullable(),
  /** A copy, which no catalogue sync alters. */
  boiler: boilerSnapshotSchema.nullable(),
  /** The age at `completedAt`, as worded on completion. */
  boilerAge: boilerAgeSchema.nullable(),
  serial: z.string(),
  fdCode: z.string(),
  safetyOutcome: safetyOutcomeSchema.nullable(),
  notes: z.string(),
});
export type Job = z.infer<typeof jobSchema>;
export type JobType = Job['type'];
export type JobStatus = Job['status'];

export const fullJobSchema = jobSchema.extend({
  entries: z.array(checklistEntrySchema),
  gasRateTests: z.array(gasRateTestSchema),
});
export type FullJob = z.infer<typeof fullJobSchema>;

/** The date that lists and the record show for a job. */
export function getJobDate(job: Job): string {
  return job.completedAt ?? job.createdAt;
}

export function isUnsafe(outcome: SafetyOutcome): outcome is UnsafeOutcome {
  return outcome.action !== null;
}
