import type { SettingsStorage } from '@/utils/settings/settings-storage';
import { parseJson } from '@/utils/text/parse-json';
import { gasRateDraftSchema, type GasRateDraft } from './gas-rate-draft';

const STORAGE_KEY = 'gasRateDraft';

/** Null when none is stored, or the stored one is damaged. */
export async function loadGasRateDraft(storage: SettingsStorage): Promise<GasRateDraft | null> {
  return parseJson(await storage.getItem(STORAGE_KEY), gasRateDraftSchema);
}

export function saveGasRateDraft(storage: SettingsStorage, draft: GasRateDraft): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(draft));
}
