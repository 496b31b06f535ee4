import fc from 'fast-check';
import { setUpTestCatalogue } from '@/tests/server/support/test-catalogue';

const catalogue = setUpTestCatalogue();

test('hides an imported PCDB row when a later seed lists its GC number', async () => {
  await catalogue.importPcdb([{ productIndex: '1', boilerId: '47-999-01' }]);

  await catalogue.importSeed([{ id: 'seed-a', gcNumber: '47-999-01' }]);

  expect(await catalogue.readPage()).toMatchObject({
    boilerModels: [{ id: 'seed-a' }],
    deletedBoilerModelIds: ['pcdb-1'],
  });
});

test('hides a PCDB row without a GC number when a seed row has its make and model in another spelling', async () => {
  await catalogue.importSeed([{ id: 'seed-a', manufacturer: 'Ideal', model: 'Test+ C30' }]);

  await catalogue.importPcdb([{ brand: 'Caradon Ideal', modelName: 'TEST PLUS', qualifier: 'C 30', boilerId: '' }]);

  expect(await catalogue.listModelIds()).toEqual(['seed-a']);
});

test('keeps a PCDB row that has the name of a seed row and another GC number', async () => {
  await catalogue.importSeed([{ id: 'seed-a', manufacturer: 'Ideal', model: 'Test 30', gcNumber: '47-999-01' }]);

  await catalogue.importPcdb([
    { productIndex: '1', brand: 'Ideal', modelName: 'Test', qualifier: '30', boilerId: '47-999-02' },
  ]);

  expect(await catalogue.listModelIds()).toEqual(['pcdb-1', 'seed-a']);
});

test('restores a PCDB row when a later seed drops the row that listed it', async () => {
  await catalogue.importSeed([{ id: 'seed-a', gcNumber: '47-999-01' }]);
  await catalogue.importPcdb([{ productIndex: '1', boilerId: '47-999-01' }]);

  await catalogue.importSeed([]);

  expect(await catalogue.listModelIds()).toEqual(['pcdb-1']);
});

test("keeps an operator's overwrite when a later seed changes that row", async () => {
  await catalogue.importSeed([{ id: 'seed-a', model: 'First' }]);
  await catalogue.importCsv('id,make,model\nseed-a,Testmake,Corrected');

  await catalogue.importSeed([{ id: 'seed-a', model: 'Second' }]);

  expect((await catalogue.readPage()).boilerModels).toMatchObject([{ model: 'Corrected', source: 'operator' }]);
});

test("keeps an operator's overwrite when a later seed drops that row", async () => {
  await catalogue.importSeed([{ id: 'seed-a' }]);
  await catalogue.importCsv('id,make,model\nseed-a,Testmake,Corrected');

  await catalogue.importSeed([]);

  expect(await catalogue.listModelIds()).toEqual(['seed-a']);
});

test('keeps a seed row deleted after a restart', async () => {
  await catalogue.importSeed([{ id: 'seed-a' }]);
  await catalogue.importCsv('id,delete\nseed-a,yes');

  await catalogue.importSeed([{ id: 'seed-a' }]);

  expect(await catalogue.listModelIds()).toEqual([]);
});

test('does not bring a deleted seed row back as its PCDB duplicate', async () => {
  await catalogue.importSeed([{ id: 'seed-a', gcNumber: '47-999-01' }]);
  await catalogue.importCsv('id,delete\nseed-a,yes');

  await catalogue.importPcdb([{ boilerId: '47-999-01' }]);

  expect(await catalogue.listModelIds()).toEqual([]);
});

test('keeps the PCDB duplicate of a deleted seed row hidden when a later seed drops that row', async () => {
  await catalogue.importSeed([{ id: 'seed-a', gcNumber: '47-999-01' }]);
  await catalogue.importPcdb([{ boilerId: '47-999-01' }]);
  await catalogue.importCsv('id,delete\nseed-a,yes');

  await catalogue.importSeed([]);

  expect(await catalogue.listModelIds()).toEqual([]);
});

test('keeps a PCDB row deleted after a PCDB re-import', async () => {
  await catalogue.importPcdb([{ productIndex: '1' }, { productIndex: '2' }]);
  await catalogue.importCsv('id,delete\npcdb-1,yes');

  await catalogue.importPcdb([{ productIndex: '1' }, { productIndex: '2' }]);

  expect(await catalogue.listModelIds()).toEqual(['pcdb-2']);
});

test('restores a deleted model when a CSV lists it again', async () => {
  await catalogue.importSeed([{ id: 'seed-a' }]);
  await catalogue.importCsv('id,delete\nseed-a,yes');

  await catalogue.importCsv('id,make,model\nseed-a,Testmake,Combi 30');

  expect(await catalogue.listModelIds()).toEqual(['seed-a']);
});

test('restores a PCDB row when the operator deletes their own row that hid it', async () => {
  await catalogue.importPcdb([{ productIndex: '1', boilerId: '47-999-01' }]);
  await catalogue.importCsv('id,make,model,GC\nown-a,Testmake,Mistake,47-999-01');

  await catalogue.importCsv('id,delete\nown-a,yes');

  expect(await catalogue.listModelIds()).toEqual(['pcdb-1']);
});

test('keeps the other PCDB rows with a GC number when the operator corrects one', async () => {
  await catalogue.importPcdb([
    { productIndex: '1', boilerId: '47-999-01' },
    { productIndex: '2', boilerId: '47-999-01' },
  ]);

  await catalogue.importCsv('id,make,model,GC\npcdb-1,Testmake,Corrected,47-999-01');

  expect(await catalogue.listModelIds()).toEqual(['pcdb-1', 'pcdb-2']);
});

test('publishes the same models in every order of imports', async () => {
  const imports = [
    () => catalogue.importSeed([{ id: 'seed-a', gcNumber: '47-999-01' }]),
    () => catalogue.importCsv('id,make,model,GC\nseed-a,Testmake,Renumbered,47-999-02'),
    () =>
      catalogue.importPcdb([
        { productIndex: '1', boilerId: '47-999-01' },
        { productIndex: '2', boilerId: '47-999-02' },
      ]),
  ];

  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(imports, { minLength: 3 }), async (orderedImports) => {
      await catalogue.clearTables();
      for (const runImport of orderedImports) await runImport();

      expect(await catalogue.listModelIds()).toEqual(['pcdb-1', 'seed-a']);
    }),
    { numRuns: 24 },
  );
});
