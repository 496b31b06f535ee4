import initSqlJs from 'sql.js';
import { createFakeApi } from '@/dev/fakes/fake-api';
import { createFakeFileExporter } from '@/dev/fakes/fake-file-exporter';
import { FakePdfView } from '@/dev/fakes/fake-pdf-view';
import { createInMemoryDatabase } from '@/dev/fakes/in-memory-database';
import { createInMemoryFileStore } from '@/dev/fakes/in-memory-file-store';
import { createNetworkSwitches } from '@/dev/fakes/network-switches';
import { createInMemoryStorage } from '@/tests/support/create-in-memory-storage';
import { createApiClient } from '@/utils/api/api-client';
import { applySeedCatalogue } from '@/utils/catalogue/apply-seed-catalogue';
import { getSeedCatalogue } from '@/utils/catalogue/seed-catalogue';
import { migrateDatabase } from '@/utils/database/migrate-database';
import { createFakeImageProcessor } from './fake-image-processor';
import { createFakeTimerAlerter } from './fake-timer-alerter';

let seededFileBytes;

/** A copy of the database as a first launch leaves it, which is quicker than seeding one for each test. */
async function createSeededDatabase() {
  if (!seededFileBytes) {
    const sqlite = new (await initSqlJs()).Database();
    const database = createInMemoryDatabase(sqlite);
    await migrateDatabase(database);
    await applySeedCatalogue(database, getSeedCatalogue());
    seededFileBytes = sqlite.export();
  }
  return createInMemoryDatabase(new (await initSqlJs()).Database(seededFileBytes));
}

/**
 * Services for a phone with no user data, plus `api` and `network` for the test to steer.
 * The clock is Jest's: advance it with advanceTime, or set it with jest.setSystemTime.
 */
export async function createTestServices() {
  const api = createFakeApi();
  const network = createNetworkSwitches(api.sendRequest);
  let idCount = 0;

  return {
    api,
    network,
    database: await createSeededDatabase(),
    apiClient: createApiClient('https://api.flueprint.test', network.sendRequest),
    settingsStorage: createInMemoryStorage(),
    textRecognizer: { recognizeLines: jest.fn(async () => []), recognizeBarcodes: jest.fn(async () => []) },
    imageProcessor: createFakeImageProcessor(),
    fileStore: createInMemoryFileStore(network.sendRequest),
    filePicker: { pickPhoto: jest.fn(async () => null), pickFile: jest.fn(async () => null) },
    fileExporter: createFakeFileExporter(),
    PdfView: FakePdfView,
    timerAlerter: createFakeTimerAlerter(),
    networkMonitor: network.networkMonitor,
    clock: { getNowMs: () => Date.now(), getMonotonicMs: () => performance.now() },
    generateId: () => `id-${++idCount}`,
    playTapFeedback: jest.fn(),
    openAppSettings: jest.fn(async () => {}),
  };
}
