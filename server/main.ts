import closeWithGrace from 'close-with-grace';
import { getSeedCatalogue } from '@/utils/catalogue/seed-catalogue';
import { buildApp } from './build-app';
import { createCatalogueReader } from './catalogue/catalogue-reader';
import { importSeed } from './catalogue/import-seed';
import { parseConfiguration } from './configuration';
import { runWithDatabase } from './database/run-with-database';
import { createBadgeReader } from './ocr/badge-reader';
import { rethrowAsOperatorError } from './operator-error';
import { runEntryPoint } from './run-entry-point';

/** Long enough for a photo that is still uploading to be read. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

runEntryPoint(async () => {
  const configuration = parseConfiguration(process.env);
  const { DATABASE_URL, HOST, PORT, OCR_WORKER_COUNT } = configuration;
  await runWithDatabase(DATABASE_URL, (database) => importSeed(database, getSeedCatalogue(), Date.now()));

  const badgeReader = createBadgeReader({ workerCount: OCR_WORKER_COUNT });
  await badgeReader.waitUntilReady();

  const app = await buildApp({ configuration, badgeReader, catalogueReader: createCatalogueReader(DATABASE_URL) });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
    if (err) app.log.error({ err }, 'shutting down after an uncaught error');
    else app.log.info({ signal }, 'shutting down');
    await app.close();
  });
  await app.listen({ host: HOST, port: PORT }).catch(rethrowAsOperatorError('Cannot listen on HOST and PORT'));
});
