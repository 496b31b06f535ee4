import { getEngineerDetails, hasEngineerDetails } from '@/utils/jobs/engineer-details';
import { DEFAULT_SETTINGS, type Settings } from '@/utils/settings/settings';
import type { Backup } from './backup-file';

/** Takes from a backup only what has not been set on this phone. */
export function mergeSettings(current: Settings, restored: Backup['settings']): Settings {
  const chooseSource = (name: keyof Backup['settings']): Backup['settings'] =>
    current[name] === DEFAULT_SETTINGS[name] ? restored : current;

  return {
    ...current,
    defaultCv: chooseSource('defaultCv').defaultCv,
    defaultDurationSec: chooseSource('defaultDurationSec').defaultDurationSec,
    highContrast: chooseSource('highContrast').highContrast,
    // All three or none, so that a colleague's backup cannot put their number beside this engineer's name.
    ...getEngineerDetails(hasEngineerDetails(current) ? current : restored),
  };
}
