import { gunzipSync } from 'node:zlib';
import { range } from 'es-toolkit';
import { buildTestApp } from '@/tests/server/support/test-app';
import { setUpTestCatalogue } from '@/tests/server/support/test-catalogue';

const catalogue = setUpTestCatalogue();

async function requestCatalogue(since, headers = {}) {
  const app = await buildTestApp({ DATABASE_URL: catalogue.url });
  return app.inject({ url: `/catalogue?since=${since}`, headers });
}

test('sends only the rows that changed after since', async () => {
  await catalogue.importSeed([{ id: 'a' }, { id: 'b' }]);
  const { catalogueVersion } = await catalogue.readPage();
  await catalogue.importCsv('id,make,model\na,Baxi,Corrected');

  const response = await requestCatalogue(catalogueVersion);

  expect(response.json().boilerModels).toMatchObject([{ id: 'a', model: 'Corrected' }]);
});

test('sends an empty page with the same version when nothing changed', async () => {
  await catalogue.importSeed([{ id: 'a' }]);
  const { catalogueVersion } = await catalogue.readPage();

  const response = await requestCatalogue(catalogueVersion);

  expect(response.json()).toEqual({
    catalogueVersion,
    hasMore: false,
    boilerModels: [],
    documents: [],
    fdRules: [],
    deletedBoilerModelIds: [],
    deletedDocumentIds: [],
  });
});

test('sends deletions for since=0, because a new phone holds the bundled seed', async () => {
  await catalogue.importSeed([{ id: 'a' }]);
  await catalogue.importCsv('id,delete\na,yes');

  expect((await requestCatalogue(0)).json().deletedBoilerModelIds).toEqual(['a']);
});

test('answers a since above its version as 0', async () => {
  await catalogue.importSeed([{ id: 'a' }]);

  const response = await requestCatalogue(Number.MAX_SAFE_INTEGER);

  expect(response.json()).toMatchObject({ isReset: true, boilerModels: [{ id: 'a' }] });
});

test.each([
  [1000, false],
  [1001, true],
])('with %i rows, sets hasMore to %s', async (rowCount, expectedHasMore) => {
  await catalogue.importSeed(range(rowCount).map((index) => ({ id: `model-${index}` })));

  expect((await requestCatalogue(0)).json().hasMore).toBe(expectedHasMore);
});

test('compresses for a client that accepts only gzip', async () => {
  await catalogue.importSeed(range(10).map((index) => ({ id: `model-${index}` })));

  const response = await requestCatalogue(0, { 'accept-encoding': 'gzip' });

  expect(JSON.parse(gunzipSync(response.rawPayload).toString()).boilerModels).toHaveLength(10);
});

test.each(['-1', '1.5', 'abc', '1e30', '1&since=2'])('answers 400 INVALID_REQUEST for since=%s', async (since) => {
  const response = await requestCatalogue(since);

  expect([response.statusCode, response.json().code]).toEqual([400, 'INVALID_REQUEST']);
});
