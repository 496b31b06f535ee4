import type { FileStore } from './file-store';

/** PDF readers accept the header anywhere in this many leading bytes. */
const HEADER_SEARCH_BYTES = 1024;

export function hasPdfHeader(fileStore: FileStore, localPath: string): boolean {
  return String.fromCharCode(...fileStore.readFirstBytes(localPath, HEADER_SEARCH_BYTES)).includes('%PDF-');
}
