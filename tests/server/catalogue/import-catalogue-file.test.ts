import { sql } from 'kysely';
import { NOW_MS, setUpTestCatalogue } from '@/tests/server/support/test-catalogue';

const catalogue = setUpTestCatalogue();

test('counts added, changed, deleted and unchanged rows', async () => {
  await catalogue.importCsv('id,make,model\na,Baxi,A\nb,Baxi,B\nc,Baxi,C');

  const summary = await catalogue.importCsv('id,make,model,delete\na,Baxi,A\nb,Baxi,B2\nc,,,yes\nd,Baxi,D\ne,Baxi,E');

  expect(summary).toMatchObject({ addedCount: 2, changedCount: 1, deletedCount: 1, unchangedCount: 1 });
});

test('publishes nothing when a CSV is imported twice', async () => {
  await catalogue.importCsv('id,make,model,maxKw\na,Baxi,A,24.3');
  const page = await catalogue.readPage();

  await catalogue.importCsv('id,make,model,maxKw\na,Baxi,A,24.3', { nowMs: NOW_MS + 60_000 });

  expect(await catalogue.readPage()).toEqual(page);
});

test('publishes nothing when a server restarts with the same seed', async () => {
  await catalogue.importSeed([{ id: 'seed-a' }]);
  const page = await catalogue.readPage();

  await catalogue.importSeed([{ id: 'seed-a' }], NOW_MS + 60_000);

  expect(await catalogue.readPage()).toEqual(page);
});

test('counts the rows of a dry run', async () => {
  expect(await catalogue.importCsv('id,make,model\na,Baxi,A', { isDryRun: true })).toMatchObject({ addedCount: 1 });
});

test('leaves nothing of a dry run for a later import to publish', async () => {
  await catalogue.importCsv('id,make,model\na,Baxi,A', { isDryRun: true });

  await catalogue.importCsv('id,make,model\nb,Baxi,B');

  expect(await catalogue.listModelIds()).toEqual(['b']);
});

test('keeps no row of an import whose last write fails', async () => {
  await sql`ALTER TABLE published_rows ADD CHECK (id <> 'refused')`.execute(catalogue.database);
  await expect(catalogue.importCsv('id,make,model\na,Baxi,A\nrefused,Baxi,R')).rejects.toThrow('check constraint');

  await catalogue.importCsv('id,make,model\nb,Baxi,B');

  expect(await catalogue.listModelIds()).toEqual(['b']);
});

test('raises updatedAt of a changed row when the clock was set back', async () => {
  await catalogue.importCsv('id,make,model\na,Baxi,A', { nowMs: Date.parse('2026-06-01T00:00:00.000Z') });

  await catalogue.importCsv('id,make,model\na,Baxi,A2', { nowMs: Date.parse('2020-01-01T00:00:00.000Z') });

  expect((await catalogue.readPage()).boilerModels[0].updatedAt).toBe('2026-06-01T00:00:00.001Z');
});

test('reports a PCDB row that the seed lists as skipped', async () => {
  await catalogue.importSeed([{ gcNumber: '47-999-01' }]);

  const summary = await catalogue.importPcdb([{ boilerId: '47 999 01' }]);

  expect(summary).toMatchObject({ addedCount: 0, skippedRows: [{ reason: 'already listed' }] });
});

test("reports the PCDB rows that an operator's row hides", async () => {
  await catalogue.importPcdb([{ productIndex: '1', boilerId: '47-999-01' }]);

  const summary = await catalogue.importCsv('id,make,model,GC\na,Baxi,A,4799901');

  expect(summary.removedPcdbIds).toEqual(['pcdb-1']);
});

test('removes a PCDB row that a later revision withdraws', async () => {
  await catalogue.importPcdb([{ productIndex: '1' }, { productIndex: '2' }]);

  await catalogue.importPcdb([{ productIndex: '2' }]);

  expect(await catalogue.listModelIds()).toEqual(['pcdb-2']);
});

test('skips the deletion of an unknown id', async () => {
  const summary = await catalogue.importCsv('id,delete\nmisspelt,yes');

  expect(summary.skippedRows).toEqual([{ lineNumber: 2, reason: 'no model has id "misspelt"' }]);
});

test('skips a row whose name holds a NUL', async () => {
  const summary = await catalogue.importCsv('id,make,model\na,Baxi,A\u0000B');

  expect(summary.skippedRows).toEqual([{ lineNumber: 2, reason: 'a name has a control character' }]);
});

test('refuses a PCDB file without a gas boiler', async () => {
  await expect(catalogue.importPcdb([{ fuel: '4' }])).rejects.toThrow('no gas or LPG boiler');
});

test('refuses a file that is neither a PCDB file nor a CSV', async () => {
  await expect(catalogue.importCsv('<html>Sign in</html>')).rejects.toThrow('Nothing was imported: expected a CSV');
});
