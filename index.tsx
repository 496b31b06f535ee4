import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { AppRoot } from '@/components/shell/app-root';
import { createApiClient } from '@/utils/api/api-client';
import { createAppDatabase } from '@/utils/database/app-database';
import { fileExporter } from '@/utils/device/file-exporter';
import { filePicker } from '@/utils/device/file-picker';
import { fileStore } from '@/utils/device/file-store';
import { imageProcessor } from '@/utils/device/image-processor';
import { networkMonitor } from '@/utils/device/network-monitor';
import { PdfView } from '@/utils/device/pdf-view';
import { openSqliteConnection } from '@/utils/device/sqlite-connection';
import { systemClock } from '@/utils/device/system-clock';
import { playTapFeedback } from '@/utils/device/tap-feedback';
import { textRecognizer } from '@/utils/device/text-recognizer';
import { timerAlerter } from '@/utils/device/timer-alerter';
import type { Services } from '@/utils/services';

// Inlined at build time. app.config.ts refuses a release build whose address is not HTTPS.
const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '');

const services: Services = {
  database: createAppDatabase(openSqliteConnection),
  apiClient: apiUrl ? createApiClient(apiUrl, fetch) : null,
  settingsStorage: AsyncStorage,
  textRecognizer,
  imageProcessor,
  fileStore,
  filePicker,
  fileExporter,
  PdfView,
  timerAlerter,
  networkMonitor,
  clock: systemClock,
  generateId: randomUUID,
  playTapFeedback,
  openAppSettings: openSettings,
};

registerRootComponent(() => <AppRoot services={services} />);
