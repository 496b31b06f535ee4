import { createMigratedDatabase } from '@/dev/fakes/create-migrated-database';
import { completeJob } from '@/utils/jobs/job-completion-repository';
import { saveJobEdits } from '@/utils/jobs/job-edit-repository';
import { findFullJob } from '@/utils/jobs/job-repository';
import { startJob } from '@/utils/jobs/save-to-job-repository';
import { EMPTY_BADGE_READING } from '@/utils/scan/scan-record';
import { buildBoilerModel } from './build-boiler-model';
import { createInMemoryStorage } from './create-in-memory-storage';

/** Markup, quotes, wildcards, slashes, an emoji, and Welsh and Polish letters. */
export const SPECIAL_CHARACTER_TEXT = `<script>"Tŷ" O'Łąka</script> 100%_ a/b\\c 🔥`;

export const GAS_RATE_RESULT = {
  createdAt: new Date(2026, 5, 15, 10, 0).toISOString(),
  meterType: 'metric',
  startReading: '100.000',
  endReading: '100.030',
  dialVolumeFt3: null,
  durationSec: 60,
  gasType: 'natural gas',
  cvMJ: 38.76,
  m3PerHour: 1.8,
  grossKw: 19.38,
  netKw: 17.46,
  expectedNetKw: 18,
  isExpectedRateConfirmed: true,
  deviationPct: -3,
};

export function buildScanRecord(overrides = {}) {
  const header = { id: 'scan-1', createdAt: '2026-06-15T09:00:00.000Z', source: 'badge', engine: 'device' };
  return { ...header, matchedModelId: null, ...EMPTY_BADGE_READING, ...overrides };
}

/** Its clock stands at 15 Jun 2026, 10:00 local time, until a test sets `clock.nowMs`. */
export async function createJobServices() {
  const clock = { nowMs: new Date(2026, 5, 15, 10, 0).getTime(), getNowMs: () => clock.nowMs };
  let idCount = 0;
  return {
    database: await createMigratedDatabase(),
    settingsStorage: createInMemoryStorage(),
    clock,
    generateId: () => `id-${++idCount}`,
  };
}

/**
 * Stores a service job on the Testmake Combi 30, and returns it. `options` may have startJob's input, `fields`,
 * the `result` of every item, and `entries`: changes by item id.
 */
export async function storeOpenJob(services, options = {}) {
  const { fields = {}, result = 'unset', entries = {}, ...input } = options;
  const jobId = await startJob(services, { boilerModel: buildBoilerModel(), scanRecord: null, ...input });
  const job = await findFullJob(services.database, jobId);
  const editedEntries = job.entries.map((entry) => ({ ...entry, result, ...entries[entry.itemId] }));
  await saveJobEdits(services, jobId, { fields, entries: editedEntries });
  return findFullJob(services.database, jobId);
}

/** As storeOpenJob, with every item passed by default, and an optional `safetyOutcome`. */
export async function storeCompletedJob(services, { safetyOutcome = null, ...options } = {}) {
  const { id } = await storeOpenJob(services, { result: 'pass', ...options });
  await completeJob(services, id, safetyOutcome);
  return findFullJob(services.database, id);
}

export function buildCombustionMeasurements(co, co2) {
  return [
    { id: 'co', label: 'CO', unit: 'ppm', value: co },
    { id: 'co2', label: 'CO₂', unit: '%', value: co2 },
  ];
}
