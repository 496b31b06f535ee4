import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, concatBytes } from '@noble/hashes/utils';
import { memoize, sumBy } from 'es-toolkit';
import type { FetchFunction } from '@/utils/api/api-client';
import type { FileStore } from '@/utils/documents/file-store';

interface InMemoryFileStore extends FileStore {
  /** By local path. A test may also put a picked file here, by its URI. */
  files: Map<string, Uint8Array>;
  /** Lower it to fill the disk. */
  capacityBytes: number;
}

const createDataUri = memoize(
  (bytes: Uint8Array) =>
    `data:application/pdf;base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`,
);

export function createInMemoryFileStore(sendRequest: FetchFunction): InMemoryFileStore {
  const files = new Map<string, Uint8Array>();

  function readFile(localPath: string): Uint8Array {
    const bytes = files.get(localPath);
    if (!bytes) throw new Error(`No file exists at localPath ${localPath}`);
    return bytes;
  }

  const store: InMemoryFileStore = {
    files,
    capacityBytes: 8_000_000_000,
    getFreeBytes: () => Math.max(0, store.capacityBytes - sumBy([...files.values()], (bytes) => bytes.length)),
    getUri: (localPath) => createDataUri(files.get(localPath) ?? new Uint8Array()),
    listFiles: (directoryName) => [...files.keys()].filter((localPath) => localPath.startsWith(`${directoryName}/`)),
    readFirstBytes: (localPath, byteCount) => readFile(localPath).slice(0, byteCount),
    hashFile: (localPath) => Promise.resolve(bytesToHex(sha256(readFile(localPath)))),
    // As on Android, it streams into the target, so a failure leaves a partial file.
    downloadFile: async (url, localPath, { signal, onProgress }) => {
      const response = await sendRequest(url, { signal });
      if (!response.ok || !response.body) throw new Error(`The response has status ${response.status}`);
      const reader = response.body.getReader();
      files.set(localPath, new Uint8Array());
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        if (chunk.value.length > store.getFreeBytes()) throw new Error('No space left on device');
        files.set(localPath, concatBytes(readFile(localPath), chunk.value));
        onProgress(readFile(localPath).length);
      }
    },
    importFile: async (sourceUri, localPath) => {
      if (files.has(sourceUri)) return store.moveFile(sourceUri, localPath);
      files.set(localPath, new Uint8Array(await (await fetch(sourceUri)).arrayBuffer()));
    },
    moveFile: (sourcePath, targetPath) => {
      files.set(targetPath, readFile(sourcePath)).delete(sourcePath);
      return Promise.resolve();
    },
    deleteFile: (localPath) => void files.delete(localPath),
  };
  return store;
}
