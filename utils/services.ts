import type { ComponentType } from 'react';
import type { ApiClient } from './api/api-client';
import type { AppDatabase } from './database/app-database';
import type { FileStore } from './documents/file-store';
import type { PdfViewProps } from './documents/pdf-view-props';
import type { FileExporter } from './files/file-exporter';
import type { FilePicker } from './files/file-picker';
import type { TimerAlerter } from './gas-rate/timer-alerter';
import type { TextLine } from './ocr/text-line';
import type { ImageProcessor } from './photos/image-processor';
import type { SettingsStorage } from './settings/settings-storage';

export interface TextRecognizer {
  recognizeLines: (photoUri: string) => Promise<TextLine[]>;
  /** Resolves to the payloads of the barcodes in the photo. */
  recognizeBarcodes: (photoUri: string) => Promise<string[]>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export interface Clock {
  /** Wall-clock time, in epoch milliseconds. */
  getNowMs: () => number;
  /** Unaffected by a change to the phone's clock, but it may pause while the phone sleeps. */
  getMonotonicMs: () => number;
}

/** The database, the network and the native modules, except the camera. Hooks reach them through useServices(). */
export interface Services {
  database: AppDatabase;
  /** Null in a build with no API address, which works as an offline app. */
  apiClient: ApiClient | null;
  settingsStorage: SettingsStorage;
  textRecognizer: TextRecognizer;
  imageProcessor: ImageProcessor;
  fileStore: FileStore;
  filePicker: FilePicker;
  fileExporter: FileExporter;
  PdfView: ComponentType<PdfViewProps>;
  timerAlerter: TimerAlerter;
  networkMonitor: NetworkMonitor;
  clock: Clock;
  generateId: () => string;
  playTapFeedback: () => void;
  /** Opens the app's page in the phone's settings. */
  openAppSettings: () => Promise<void>;
}
