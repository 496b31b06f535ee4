import { readFileSync } from 'node:fs';
import { createInMemoryStorage } from '@/tests/support/create-in-memory-storage';
import { loadGasRateDraft } from '@/utils/gas-rate/gas-rate-draft-repository';

test('opens the running test that version 1.0 stored, whole', async () => {
  const gasRateDraft = readFileSync('tests/fixtures/gas-rate-draft-1.0.json', 'utf8');

  expect(await loadGasRateDraft(createInMemoryStorage({ gasRateDraft }))).toMatchObject(JSON.parse(gasRateDraft));
});
