import type { FetchFunction } from '@/utils/api/api-client';
import type { FileStore } from '@/utils/documents/file-store';

export function createInMemoryFileStore(_sendRequest: FetchFunction): FileStore {
  return { getFreeBytes: () => Promise.resolve(8_000_000_000) };
}
