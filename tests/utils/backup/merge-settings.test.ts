import { mergeSettings } from '@/utils/backup/merge-settings';
import { DEFAULT_SETTINGS } from '@/utils/settings/settings';

const RESTORED = {
  defaultCv: 39.5,
  defaultDurationSec: 120,
  highContrast: false,
  engineerName: 'Test Engineer',
  businessName: 'Example Heating',
  gasSafeNumber: '000000',
};

test('a new phone takes every restored setting', () => {
  expect(mergeSettings(DEFAULT_SETTINGS, RESTORED)).toMatchObject(RESTORED);
});

test('a setting that was changed on this phone is kept', () => {
  expect(mergeSettings({ ...DEFAULT_SETTINGS, defaultCv: 40 }, RESTORED).defaultCv).toBe(40);
});

test("a restored registration number is not put beside this phone's engineer name", () => {
  expect(mergeSettings({ ...DEFAULT_SETTINGS, engineerName: 'Other' }, RESTORED).gasSafeNumber).toBe('');
});
