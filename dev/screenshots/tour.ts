import type { AppDriver } from '@/dev/automation/open-app';

/**
 * Walks a fresh install through one feature, calling `captureState` at each state worth seeing.
 * `npm run screenshots` photographs those states, and the accessibility test audits them.
 */
export type Tour = (app: AppDriver, captureState: (stateName: string) => Promise<void>) => Promise<void>;
