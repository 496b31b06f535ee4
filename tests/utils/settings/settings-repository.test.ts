import { readFileSync } from 'node:fs';
import { createInMemoryStorage } from '@/tests/support/create-in-memory-storage';
import { DEFAULT_SETTINGS } from '@/utils/settings/settings';
import { loadSettings } from '@/utils/settings/settings-repository';

test('defaults to 38.76 MJ/m³, 60 s and high contrast', async () => {
  expect(await loadSettings(createInMemoryStorage())).toMatchObject({
    defaultCv: 38.76,
    defaultDurationSec: 60,
    highContrast: true,
  });
});

test('opens the settings that version 1.0 stored, whole', async () => {
  const settings = readFileSync('tests/fixtures/settings-1.0.json', 'utf8');

  expect(await loadSettings(createInMemoryStorage({ settings }))).toMatchObject(JSON.parse(settings));
});

test.each(['{"defaultCv":39', 'null', '[]', ''])('uses the defaults when the stored text is "%s"', async (settings) => {
  expect(await loadSettings(createInMemoryStorage({ settings }))).toEqual(DEFAULT_SETTINGS);
});

test('keeps the other fields when one is damaged', async () => {
  const storage = createInMemoryStorage({ settings: '{"defaultCv":387.6,"businessName":"Test Heating Ltd"}' });

  expect(await loadSettings(storage)).toMatchObject({ defaultCv: 38.76, businessName: 'Test Heating Ltd' });
});
