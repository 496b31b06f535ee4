import type { AppDriver } from '@/dev/automation/open-app';

/** Long enough for a ripple to fade before a state is captured. */
export const SETTLE_DELAY_MS = 400;

/**
 * Walks a fresh install through one feature, calling `captureState` at each state worth seeing.
 * `npm run screenshots` photographs those states, and the accessibility test audits them.
 */
export type Tour = (app: AppDriver, captureState: (stateName: string) => Promise<void>) => Promise<void>;
