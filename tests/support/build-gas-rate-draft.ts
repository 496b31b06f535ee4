import { createGasRateDraft, NO_BOILER } from '@/utils/gas-rate/gas-rate-draft';
import { DEFAULT_SETTINGS } from '@/utils/settings/settings';

/** The draft that Gas Rate opens with from Home, with `overrides` and `measurementOverrides` typed in. */
export function buildGasRateDraft(measurementOverrides = {}, overrides = {}) {
  const draft = createGasRateDraft(NO_BOILER, DEFAULT_SETTINGS, 0);
  return { ...draft, ...overrides, measurement: { ...draft.measurement, ...measurementOverrides } };
}
