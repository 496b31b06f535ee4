import { changeCatalogue } from '@/server/catalogue/change-catalogue';
import { saveSourceDocuments } from '@/server/catalogue/source-repository';
import { NO_OVERRIDE } from '@/server/documents/source-document';
import { buildTestApp } from '@/tests/server/support/test-app';
import { NOW_MS, setUpTestCatalogue } from '@/tests/server/support/test-catalogue';
import { createTestDirectory } from '@/tests/server/support/test-directory';

const CONTENT_HASH = 'a'.repeat(64);
const FILE_CONTENT = '%PDF-1.7'.padEnd(5000, '.');
const DOCUMENT = {
  id: 'manual',
  filePath: 'manual.pdf',
  contentHash: CONTENT_HASH,
  sizeBytes: 5000,
  version: 1,
  title: 'Manual',
  kind: 'user',
  links: [{ boilerModelId: 'a' }],
  override: NO_OVERRIDE,
};

const catalogue = setUpTestCatalogue();

async function serveDocument(storedFiles = { [`${CONTENT_HASH}.pdf`]: FILE_CONTENT }) {
  await catalogue.importSeed([{ id: 'a' }]);
  await changeCatalogue(catalogue.database, { nowMs: NOW_MS }, (database) => saveSourceDocuments(database, [DOCUMENT]));
  const directory = await createTestDirectory(storedFiles);
  const app = await buildTestApp({ DATABASE_URL: catalogue.url, DOCUMENTS_DIRECTORY: directory });
  return { app, url: (await catalogue.readPage()).documents[0].remotePath };
}

test('sends the file as a PDF with its Content-Length', async () => {
  const { app, url } = await serveDocument();

  const response = await app.inject(url);

  expect(response.headers).toMatchObject({ 'content-type': 'application/pdf', 'content-length': '5000' });
});

test('sends the file uncompressed to a client that accepts gzip', async () => {
  const { app, url } = await serveDocument();

  expect((await app.inject({ url, headers: { 'accept-encoding': 'gzip' } })).body).toBe(FILE_CONTENT);
});

test('sends the bytes of a range', async () => {
  const { app, url } = await serveDocument();

  const response = await app.inject({ url, headers: { range: 'bytes=1-3' } });

  expect([response.statusCode, response.body]).toEqual([206, 'PDF']);
});

test('answers 416 with the file size for a range past the end', async () => {
  const { app, url } = await serveDocument();

  const response = await app.inject({ url, headers: { range: 'bytes=9000-' } });

  expect([response.statusCode, response.headers['content-range']]).toEqual([416, 'bytes */5000']);
});

test('answers 304 for its own ETag', async () => {
  const { app, url } = await serveDocument();
  const { etag } = (await app.inject(url)).headers;

  expect((await app.inject({ url, headers: { 'if-none-match': etag } })).statusCode).toBe(304);
});

test.each([
  [CONTENT_HASH, 'DOCUMENT_NOT_FOUND'],
  [`..%2F${CONTENT_HASH}.pdf`, 'INVALID_REQUEST'],
  ['%00', 'INVALID_REQUEST'],
  ['%E0%A4%A', 'INVALID_REQUEST'],
])('does not use the id %s as a path', async (id, expectedCode) => {
  const { app } = await serveDocument();

  expect((await app.inject(`/documents/${id}/file`)).json().code).toBe(expectedCode);
});

test('answers 404 for the document of a deleted model', async () => {
  const { app, url } = await serveDocument();
  await catalogue.importCsv('id,delete\na,yes');

  expect((await app.inject(url)).statusCode).toBe(404);
});

test('answers 404 when the stored file is missing', async () => {
  const { app, url } = await serveDocument({});

  expect((await app.inject(url)).statusCode).toBe(404);
});
