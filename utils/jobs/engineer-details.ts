import type { Settings } from '@/utils/settings/settings';

export type EngineerDetails = Pick<Settings, 'engineerName' | 'businessName' | 'gasSafeNumber'>;

export function getEngineerDetails({ engineerName, businessName, gasSafeNumber }: EngineerDetails): EngineerDetails {
  return { engineerName, businessName, gasSafeNumber };
}

export function hasEngineerDetails(settings: EngineerDetails): boolean {
  return Object.values(getEngineerDetails(settings)).some((text) => text.trim() !== '');
}
