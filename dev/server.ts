import fastifyCors from '@fastify/cors';
import closeWithGrace from 'close-with-grace';
import { buildApp } from '@/server/build-app';
import { createCatalogueReader, type CatalogueReader } from '@/server/catalogue/catalogue-reader';
import { changeCatalogue } from '@/server/catalogue/change-catalogue';
import { importSeed } from '@/server/catalogue/import-seed';
import { saveSourceDocuments } from '@/server/catalogue/source-repository';
import { parseConfiguration } from '@/server/configuration';
import { runWithDatabase } from '@/server/database/run-with-database';
import { createBadgeReader } from '@/server/ocr/badge-reader';
import { getErrorMessage, rethrowAsOperatorError } from '@/server/operator-error';
import { runEntryPoint } from '@/server/run-entry-point';
import { getSeedCatalogue } from '@/utils/catalogue/seed-catalogue';
import { createFakeCatalogueReader } from './fakes/fake-catalogue-reader';
import { createDevDatabaseIfMissing, DEV_DATABASE_URL } from './postgres';
import { storeSampleManual } from './samples/store-sample-manual';

async function prepareCatalogue(documentsDirectory: string): Promise<CatalogueReader> {
  const nowMs = Date.now();
  const seed = getSeedCatalogue();
  const documents = [await storeSampleManual(seed.boilerModels, documentsDirectory)];
  try {
    await createDevDatabaseIfMissing();
  } catch (error) {
    console.log(`PostgreSQL is unreachable (${getErrorMessage(error)}), so the API serves a fake catalogue.`);
    return createFakeCatalogueReader(seed, documents, nowMs);
  }
  await runWithDatabase(DEV_DATABASE_URL, async (database) => {
    await importSeed(database, seed, nowMs);
    await changeCatalogue(database, { nowMs }, (transaction) => saveSourceDocuments(transaction, documents));
  });
  return createCatalogueReader(DEV_DATABASE_URL);
}

function printLogLine(line: string): void {
  const { msg, cause, err } = JSON.parse(line) as { msg: string; cause?: string; err?: { stack: string } };
  console.log([msg, cause, err?.stack].filter(Boolean).join(': '));
}

runEntryPoint(async () => {
  const defaults = { LOG_LEVEL: 'warn', OCR_WORKER_COUNT: '1' };
  const configuration = parseConfiguration({ ...defaults, ...process.env, DATABASE_URL: DEV_DATABASE_URL });
  const app = await buildApp({
    configuration,
    catalogueReader: await prepareCatalogue(configuration.DOCUMENTS_DIRECTORY),
    badgeReader: createBadgeReader({ workerCount: configuration.OCR_WORKER_COUNT }),
    logStream: { write: printLogLine },
  });
  // The browser preview is served from another port. A phone needs no CORS headers.
  await app.register(fastifyCors);

  closeWithGrace({ delay: 1000, logger: false }, async ({ err }) => {
    if (err) console.error(err);
    await app.close();
  });
  const address = await app
    .listen({ host: configuration.HOST, port: configuration.PORT })
    .catch(rethrowAsOperatorError('Cannot start the API'));
  console.log(`API listening at ${address}`);
});
