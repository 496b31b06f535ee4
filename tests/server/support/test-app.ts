import { buildApp } from '@/server/build-app';
import { createCatalogueReader } from '@/server/catalogue/catalogue-reader';
import { parseConfiguration } from '@/server/configuration';
import { createBadgeReader } from '@/server/ocr/badge-reader';

const openApps = [];

afterEach(() => Promise.all(openApps.splice(0).map((app) => app.close())));

/** The real API with no OCR workers, closed after the test. Its log is appended to `logLines`. */
export async function buildTestApp(environment, logLines = []) {
  const configuration = parseConfiguration(environment);
  const app = await buildApp({
    configuration,
    catalogueReader: createCatalogueReader(configuration.DATABASE_URL),
    badgeReader: createBadgeReader({ workerCount: 0 }),
    logStream: { write: (line) => logLines.push(line) },
  });
  openApps.push(app);
  return app;
}
