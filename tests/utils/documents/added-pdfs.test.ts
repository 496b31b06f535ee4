import { buildBoilerModel } from '@/tests/support/build-boiler-model';
import { hideBoilerModels, upsertBoilerModels, clearCatalogue } from '@/utils/catalogue/catalogue-repository';
import { attachPdf, listAttachablePdfs, relinkAddedPdfs } from '@/utils/documents/added-pdfs';
import { detachDocument } from '@/utils/documents/delete-documents';
import { listModelDocuments } from '@/utils/documents/library-repository';
import { createTestLibrary } from './create-test-library';

let library;
beforeEach(async () => {
  library = await createTestLibrary([]);
});

async function listTitles(boilerModelId) {
  return (await listModelDocuments(library.database, boilerModelId)).map((document) => document.title);
}

test.each([
  ['Combi_24  manual.PDF', 'Combi 24 manual'],
  ['.pdf', 'Untitled PDF'],
])('the file %j is listed with its model as %j', async (name, expectedTitle) => {
  await library.addPickedFile({ boilerModelId: 'Combi 24', name });

  expect(await listTitles('Combi 24')).toEqual([expectedTitle]);
});

test('accepts a PDF with bytes before its header', async () => {
  expect(await library.addPickedFile({ content: '\r\n%PDF-1.4' })).toEqual({ kind: 'ADDED' });
});

describe.each([
  ['an HTML page', { content: '<html>' }, 'NOT_A_PDF'],
  ['an empty file', { content: '' }, 'NOT_A_PDF'],
  ['a file over 500 MB', { sizeBytes: 500_000_001 }, 'TOO_LARGE'],
])('%s', (_description, fileFields, kind) => {
  test(`is refused with ${kind}`, async () => {
    expect(await library.addPickedFile(fileFields)).toEqual({ kind });
  });

  test('leaves no file', async () => {
    await library.addPickedFile(fileFields);

    expect(library.fileStore.files.size).toBe(0);
  });
});

test('the same PDF added to two models is stored once', async () => {
  await library.addPickedFile({ id: 'first', boilerModelId: 'Combi 24' });
  await library.addPickedFile({ id: 'second', boilerModelId: 'Combi 30' });

  expect(library.fileStore.files.size).toBe(1);
});

test('the same PDF added twice to a model is listed once', async () => {
  await library.addPickedFile({ id: 'first', name: 'Manual.pdf' });
  await library.addPickedFile({ id: 'second', name: 'Manual (1).pdf' });

  expect(await listTitles('Combi 24')).toEqual(['Manual']);
});

test.each([
  ['another model of the make', { id: 'Combi 30', manufacturer: 'Testmake' }, 1],
  ['the model that has it', { id: 'Combi 24', manufacturer: 'Testmake' }, 0],
  ['a model of another make', { id: 'System 18', manufacturer: 'Othermake' }, 0],
])('listAttachablePdfs for %s', async (_description, boilerModel, expectedCount) => {
  await library.addPickedFile({ boilerModelId: 'Combi 24' });

  expect(await listAttachablePdfs(library.database, boilerModel)).toHaveLength(expectedCount);
});

describe('when a PDF on two models is detached from one', () => {
  beforeEach(async () => {
    await library.addPickedFile({ id: 'added', boilerModelId: 'Combi 24', content: '%PDF-added' });
    await attachPdf(library.database, 'added', 'Combi 30');
    await detachDocument(library, (await listModelDocuments(library.database, 'Combi 24'))[0]);
  });

  test('only the other lists it', async () => {
    expect([await listTitles('Combi 24'), await listTitles('Combi 30')]).toEqual([[], ['Added']]);
  });

  test('it stays readable', async () => {
    expect(await library.readDocument('added')).toBe('%PDF-added');
  });
});

test('detaching a PDF from its last model deletes the file', async () => {
  await library.addPickedFile({ id: 'added' });

  await detachDocument(library, await library.getDocument('added'));

  expect(library.fileStore.files.size).toBe(0);
});

test('an added PDF survives a catalogue reset', async () => {
  await library.addPickedFile({ id: 'added', content: '%PDF-added' });

  await clearCatalogue(library.database);
  await library.relaunchApp();

  expect(await library.readDocument('added')).toBe('%PDF-added');
});

describe('when the file of an added PDF has gone missing', () => {
  beforeEach(async () => {
    await library.addPickedFile({ id: 'added', content: '%PDF-added' });
    library.fileStore.files.clear();
    await library.relaunchApp();
  });

  test('it fails with FILE_MISSING', async () => {
    expect(await library.getDocument('added')).toMatchObject({ downloadState: 'failed', failure: 'FILE_MISSING' });
  });

  test('adding the PDF again restores it', async () => {
    await library.addPickedFile({ id: 'again', content: '%PDF-added' });

    expect(await library.readDocument('added')).toBe('%PDF-added');
  });
});

test('an added PDF follows its GC number to the row that replaces its model', async () => {
  const library = await createTestLibrary([]);
  const { database } = library;
  await upsertBoilerModels(
    database,
    ['old', 'new'].map((id) => buildBoilerModel({ id, gcNumber: '47-999-77' })),
  );
  await library.addPickedFile({ boilerModelId: 'old' });
  await hideBoilerModels(database, ['old']);

  await relinkAddedPdfs(database);

  expect(await listModelDocuments(database, 'new')).toMatchObject([{ id: 'added' }]);
});
