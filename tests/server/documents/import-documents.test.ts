import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { PDFHexString } from 'pdf-lib';
import { createTestDirectory } from '@/tests/server/support/test-directory';
import { setUpDocumentImport } from '@/tests/server/support/test-document-import';
import { drawPdf } from '@/tests/support/draw-pdf';

const { catalogue, importFiles, listDocuments, listLinkedModelIds } = setUpDocumentImport();

/** pdf-lib cannot encrypt. A reader asks for a password as soon as the empty one fails this dictionary's check. */
async function drawPasswordProtectedPdf() {
  const pdf = await drawPdf(['Baxi 47-999-01']);
  const passwordHash = PDFHexString.of('ab'.repeat(32));
  const encryption = { Filter: 'Standard', V: 1, R: 2, P: -4, O: passwordHash, U: passwordHash };
  pdf.context.trailerInfo.Encrypt = pdf.context.register(pdf.context.obj(encryption));
  return pdf.save({ useObjectStreams: false });
}

describe('detection', () => {
  test('links both numbers of a cover that lists natural gas and LPG', async () => {
    await importFiles({ 'manual.pdf': ['WORCESTER\nGC NUMBERS N.G. 47 311 37 L.P.G. 47 311 38'] });

    expect(await listLinkedModelIds()).toEqual(['worcester-lpg', 'worcester-ng']);
  });

  test('links a scan by the make and GC number in its path', async () => {
    await importFiles({ 'Baxi/47_999_01.PDF': [''] });

    expect(await listLinkedModelIds()).toEqual(['baxi']);
  });

  test('ignores a GC number after the fourth page', async () => {
    await importFiles({ 'manual.pdf': ['Worcester', '', '', '47-311-37', '47-311-38'] });

    expect(await listLinkedModelIds()).toEqual(['worcester-ng']);
  });

  test.each([
    [['Other make 47-999-01'], 'names 47-999-01 but not its make, Baxi'],
    [['Baxi 47-000-00'], 'no known GC number'],
    [[''], 'scanned: its first pages hold no text'],
    ['<html>Not found</html>', 'damaged: truncated, or not a PDF'],
    ['%PDF-1.7 no objects %%EOF', 'damaged: Invalid PDF structure.'],
  ])('reports the content %j as "%s"', async (content, reason) => {
    const { unlinkedFiles } = await importFiles({ 'manual.pdf': content });

    expect(unlinkedFiles).toEqual([{ filePath: 'manual.pdf', reason }]);
  });

  test('reports a PDF that needs a password as encrypted', async () => {
    const { unlinkedFiles } = await importFiles({ 'manual.pdf': await drawPasswordProtectedPdf() });

    expect(unlinkedFiles).toEqual([{ filePath: 'manual.pdf', reason: 'encrypted: it needs a password' }]);
  });

  test('does not link a truncated PDF whose cover still parses', async () => {
    const bytes = await (await drawPdf(['Baxi 47-999-01'])).save();

    await importFiles({ 'manual.pdf': bytes.subarray(0, -3) });

    expect(await listLinkedModelIds()).toEqual([]);
  });

  test('continues after a damaged file', async () => {
    await importFiles({ 'a.pdf': '', 'b.pdf': ['Baxi 47-999-01'] });

    expect(await listLinkedModelIds()).toEqual(['baxi']);
  });
});

describe('storage', () => {
  test('stores one file, named by its hash, for a manual that covers two models', async () => {
    const documentsDirectory = await createTestDirectory();

    await importFiles({ 'manual.pdf': ['Worcester 47-311-37, 47-311-38'], 'other.pdf': [''] }, { documentsDirectory });

    const [{ contentHash }] = await listDocuments();
    expect(await readdir(documentsDirectory)).toEqual([`${contentHash}.pdf`]);
  });

  test('writes no file and no row in a dry run', async () => {
    const documentsDirectory = await createTestDirectory();

    await importFiles({ 'manual.pdf': ['Baxi 47-999-01'] }, { documentsDirectory, isDryRun: true });

    expect([await readdir(documentsDirectory), await listDocuments()]).toEqual([[], []]);
  });

  test('publishes nothing when a file cannot be stored', async () => {
    const documentsDirectory = path.join(await createTestDirectory({ file: '' }), 'file');

    await expect(importFiles({ 'a.pdf': ['Baxi 47-999-01'] }, { documentsDirectory })).rejects.toThrow('Cannot copy');

    expect(await listDocuments()).toEqual([]);
  });

  test('lists two copies of a file once', async () => {
    await importFiles({ 'a.pdf': ['Baxi 47-999-01'], 'a copy.pdf': ['Baxi 47-999-01'] });

    expect(await listLinkedModelIds()).toEqual(['baxi']);
  });
});

describe('a second import', () => {
  test('publishes nothing when no file changed', async () => {
    await importFiles({ 'manual.pdf': ['Baxi 47-999-01'] });
    const page = await catalogue.readPage();

    await importFiles({ 'manual.pdf': ['Baxi 47-999-01'] });

    expect(await catalogue.readPage()).toEqual(page);
  });

  test('raises the version of a changed file and keeps its id', async () => {
    await importFiles({ 'manual.pdf': ['Baxi 47-999-01'] });
    const [{ id }] = await listDocuments();

    await importFiles({ 'manual.pdf': ['Baxi 47-999-01', 'Second edition'] });

    expect(await listDocuments()).toMatchObject([{ id, version: 2 }]);
  });

  test('keeps the id and version of a moved file', async () => {
    await importFiles({ 'manual.pdf': ['Baxi 47-999-01'] });
    const [{ id }] = await listDocuments();

    await importFiles({ 'archive/renamed.pdf': ['Baxi 47-999-01'] });

    expect(await listDocuments()).toMatchObject([{ id, version: 1 }]);
  });

  test('unlinks a model that a new edition no longer names', async () => {
    await importFiles({ 'manual.pdf': ['Worcester 47-311-37, 47-311-38'] });

    await importFiles({ 'manual.pdf': ['Worcester 47-311-37'] });

    expect(await listLinkedModelIds()).toEqual(['worcester-ng']);
  });

  test("keeps another model's manual that has the same file name", async () => {
    await importFiles({ 'manual.pdf': ['Baxi 47-999-01'] });

    await importFiles({ 'manual.pdf': ['Worcester 47-311-37'] });

    expect(await listLinkedModelIds()).toEqual(['baxi', 'worcester-ng']);
  });

  test('keeps a manual of the same name whose models only overlap', async () => {
    await importFiles({ 'manual.pdf': ['Worcester 47-311-37, 47-311-38'] });

    await importFiles({ 'manual.pdf': ['Worcester 47-311-37, Baxi 47-999-01'] });

    expect(await listLinkedModelIds()).toContain('worcester-lpg');
  });

  test("keeps a model's manual of another kind that has the same file name", async () => {
    await importFiles({ 'combi.pdf': ['User guide\nBaxi 47-999-01'] });

    await importFiles({ 'combi.pdf': ['Installation manual\nBaxi 47-999-01'] });

    expect(await listDocuments()).toMatchObject([{ kind: 'user' }, { kind: 'installation' }]);
  });
});

test('moves a manual to the row that replaces its PCDB model', async () => {
  await catalogue.importPcdb([{ brand: 'Baxi', boilerId: '47-999-02' }]);
  await importFiles({ 'manual.pdf': ['Baxi 47-999-02'] });

  await catalogue.importCsv('id,make,model,GC\nown-a,Baxi,A,47-999-02');

  expect(await listLinkedModelIds()).toEqual(['own-a']);
});
