// The preview's entry point: the real API client, SQLite and camera, with stand-ins for what a browser lacks.
import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { prepareZXingModule } from 'barcode-detector';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import zxingWasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import { AppRoot } from '@/components/shell/app-root';
import { createApiClient } from '@/utils/api/api-client';
import { createAppDatabase } from '@/utils/database/app-database';
import { networkMonitor } from '@/utils/device/network-monitor';
import { openSqliteConnection } from '@/utils/device/sqlite-connection';
import { systemClock } from '@/utils/device/system-clock';
import type { Services } from '@/utils/services';
import { browserFileExporter } from './browser/browser-file-exporter';
import { browserFilePicker } from './browser/browser-file-picker';
import { browserTimerAlerter } from './browser/browser-timer-alerter';
import { IframePdfView } from './browser/iframe-pdf-view';
import { PreviewFrame } from './browser/preview-frame';
import { browserImageProcessor, recordedTextRecognizer } from './browser/sample-photos';
import { createInMemoryFileStore } from './fakes/in-memory-file-store';
import { createNetworkSwitches } from './fakes/network-switches';

// expo-camera would otherwise fetch its barcode decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => zxingWasmUrl } });

const switches = createNetworkSwitches(fetch);
networkMonitor.subscribe((isOnline) => switches.setSwitch('offline', !isOnline));

const services: Services = {
  database: createAppDatabase(openSqliteConnection),
  apiClient: createApiClient(process.env.EXPO_PUBLIC_API_URL ?? '', switches.sendRequest),
  settingsStorage: AsyncStorage,
  textRecognizer: recordedTextRecognizer,
  imageProcessor: browserImageProcessor,
  fileStore: createInMemoryFileStore(switches.sendRequest),
  filePicker: browserFilePicker,
  fileExporter: browserFileExporter,
  PdfView: IframePdfView,
  timerAlerter: browserTimerAlerter,
  networkMonitor: switches.networkMonitor,
  clock: systemClock,
  generateId: randomUUID,
  playTapFeedback: () => undefined,
  openAppSettings: () =>
    Promise.resolve(alert("On a phone this opens Flueprint's settings. Here, use the browser's site settings.")),
};

registerRootComponent(() => (
  <PreviewFrame switches={switches}>
    <AppRoot services={services} />
  </PreviewFrame>
));
