import type { SettingsStorage } from '@/utils/settings/settings-storage';
import { parseJson } from '@/utils/text/parse-json';
import { gasRateDraftSchema, type GasRateDraft } from './gas-rate-draft';
import { reduceMeasurement } from './reduce-measurement';

const STORAGE_KEY = 'gasRateDraft';

/** Null when none is stored, or the stored one is damaged. */
export async function loadGasRateDraft(storage: SettingsStorage): Promise<GasRateDraft | null> {
  const draft = parseJson(await storage.getItem(STORAGE_KEY), gasRateDraftSchema);
  // A restart counts as SCREEN_LEFT.
  return draft && { ...draft, measurement: reduceMeasurement(draft.measurement, { type: 'SCREEN_LEFT' }) };
}

export function saveGasRateDraft(storage: SettingsStorage, draft: GasRateDraft): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(draft));
}
