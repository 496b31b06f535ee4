import type { DocumentKind } from './catalogue-document';

export type DownloadState = 'none' | 'queued' | 'downloading' | 'ready' | 'failed';

/** INTERRUPTED: the app was killed during the download, or the received file could not be read or moved. */
export type DownloadFailure = 'NETWORK' | 'INTERRUPTED' | 'INVALID_FILE' | 'STORAGE_FULL' | 'FILE_MISSING';

/** A document of one model, with the state of its file on this phone. */
export interface LibraryDocument {
  id: string;
  /** 'withdrawn' is a downloaded file that the catalogue no longer lists; 'added' came from the phone's files. */
  origin: 'catalogue' | 'withdrawn' | 'added';
  /** Null when withdrawn. */
  boilerModelId: string | null;
  manufacturer: string;
  title: string;
  kind: DocumentKind | null;
  /** sizeBytes, contentHash, downloadState and failure describe the latest version. */
  sizeBytes: number;
  contentHash: string;
  downloadState: DownloadState;
  failure: DownloadFailure | null;
  /** The hash of the file that can be read now: contentHash, an older version's, or null. */
  storedHash: string | null;
  /** Counts from 1. */
  lastPage: number;
}

export type StoredDocument = LibraryDocument & { storedHash: string };

export function isStored(document: LibraryDocument): document is StoredDocument {
  return document.storedHash !== null;
}

export function isOutdated(document: LibraryDocument): boolean {
  return isStored(document) && document.storedHash !== document.contentHash;
}

export function isDownloadPending({ downloadState }: LibraryDocument): boolean {
  return downloadState === 'queued' || downloadState === 'downloading';
}

/** Whether the catalogue has a version that the phone lacks. */
export function needsDownload({ origin, downloadState }: LibraryDocument): boolean {
  return origin === 'catalogue' && downloadState !== 'ready';
}
