import { setUpDocumentImport } from '@/tests/server/support/test-document-import';

const { catalogue, importFiles, listDocuments, listLinkedModelIds } = setUpDocumentImport();

test('supplies links by model id and by GC number', async () => {
  await importFiles({ 'scan.pdf': [''] }, { csv: 'file,modelId,gcNumber\nscan.pdf,baxi,\nscan.pdf,,4731137' });

  expect(await listLinkedModelIds()).toEqual(['baxi', 'worcester-ng']);
});

test('replaces the detected links', async () => {
  await importFiles({ 'a.pdf': ['Worcester 47-311-37'] }, { csv: 'file,modelId\na.pdf,baxi' });

  expect(await listLinkedModelIds()).toEqual(['baxi']);
});

test('overrides the title and kind of a file with detected links', async () => {
  await importFiles({ 'a.pdf': ['User guide\nBaxi 47-999-01'] }, { csv: 'file,title,kind\na.pdf,Fault codes,Service' });

  expect(await listDocuments()).toMatchObject([{ boilerModelId: 'baxi', title: 'Fault codes', kind: 'service' }]);
});

test('reads a path with backslashes', async () => {
  await importFiles({ 'scans/a.pdf': [''] }, { csv: 'file,modelId\n.\\scans\\a.pdf,baxi' });

  expect(await listLinkedModelIds()).toEqual(['baxi']);
});

test('keeps a wrong link removed in a later import without the CSV', async () => {
  const files = { 'a.pdf': ['Worcester 47-311-37, 47-311-38'] };
  await importFiles(files, { csv: 'file,modelId,unlink\na.pdf,worcester-lpg,yes' });

  await importFiles(files);

  expect(await listLinkedModelIds()).toEqual(['worcester-ng']);
});

test("keeps an earlier CSV's other links when one is removed", async () => {
  await importFiles({ 'a.pdf': [''] }, { csv: 'file,modelId\na.pdf,baxi\na.pdf,worcester-ng' });

  await importFiles({ 'a.pdf': [''] }, { csv: 'file,modelId,unlink\na.pdf,baxi,yes' });

  expect(await listLinkedModelIds()).toEqual(['worcester-ng']);
});

test('restores a removed link when a later CSV lists it', async () => {
  await importFiles({ 'a.pdf': ['Baxi 47-999-01'] }, { csv: 'file,modelId,unlink\na.pdf,baxi,yes' });

  await importFiles({ 'a.pdf': ['Baxi 47-999-01'] }, { csv: 'file,modelId\na.pdf,baxi' });

  expect(await listLinkedModelIds()).toEqual(['baxi']);
});

test('removes every link of a file that is no longer in the directory', async () => {
  await importFiles({ 'a.pdf': ['Worcester 47-311-37, 47-311-38'] });

  await importFiles({}, { csv: 'file,unlink\na.pdf,yes' });

  expect((await catalogue.readPage()).deletedDocumentIds).toHaveLength(2);
});

test('removes a link of an earlier file whose path another file has taken', async () => {
  await importFiles({ 'a.pdf': ['Baxi 47-999-01'] });

  await importFiles({ 'a.pdf': ['Worcester 47-311-37'] }, { csv: 'file,modelId,unlink\na.pdf,baxi,yes' });

  expect(await listLinkedModelIds()).toEqual(['worcester-ng']);
});

test('does not link a damaged file', async () => {
  await importFiles({ 'a.pdf': 'not a PDF' }, { csv: 'file,modelId\na.pdf,baxi' });

  expect(await listDocuments()).toEqual([]);
});

test.each([
  ['file,modelId\nb.pdf,baxi', 'line 2: file "b.pdf" is neither in the directory nor imported'],
  ['file,modelId\na.pdf,misspelt', 'line 2: no model has id "misspelt"'],
  ['file,gcNumber\na.pdf,47-000-00', 'line 2: no model has GC number 47-000-00'],
  ['file,kind\na.pdf,leaflet', 'line 2: kind must be one of installation, service, user, guide'],
  ['file,modelId,unlnk\na.pdf,baxi,yes', 'unknown column "unlnk"'],
])('refuses the CSV %j', async (csv, expectedMessage) => {
  await expect(importFiles({ 'a.pdf': [''] }, { csv })).rejects.toThrow(expectedMessage);
});

test('refuses a GC number that several makes have', async () => {
  await catalogue.importCsv('id,make,model,GC\nideal,Ideal,A,47-999-01');

  const result = importFiles({ 'a.pdf': [''] }, { csv: 'file,gcNumber\na.pdf,47-999-01' });

  await expect(result).rejects.toThrow('line 2: several makes have GC number 47-999-01');
});
