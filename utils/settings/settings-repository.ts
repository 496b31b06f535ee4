import { parseJson } from '@/utils/text/parse-json';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './settings';
import type { SettingsStorage } from './settings-storage';

const STORAGE_KEY = 'settings';

export async function loadSettings(storage: SettingsStorage): Promise<Settings> {
  return parseJson(await storage.getItem(STORAGE_KEY), settingsSchema) ?? DEFAULT_SETTINGS;
}

export function saveSettings(storage: SettingsStorage, settings: Settings): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
