import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { FileStore } from '@/utils/documents/file-store';
import { deleteIfExists } from './delete-if-exists';

function resolveFile(localPath: string): File {
  return new File(Paths.document, localPath);
}

function prepareTargetFile(localPath: string): File {
  const file = resolveFile(localPath);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** react-native-blob-util takes paths, not file:// URIs. */
function getAbsolutePath({ uri }: File | Directory): string {
  return decodeURIComponent(new URL(uri).pathname);
}

export const fileStore: FileStore = {
  getFreeBytes: () => Paths.availableDiskSpace,

  getUri: (localPath) => resolveFile(localPath).uri,

  listFiles: (directoryName) => {
    const directory = new Directory(Paths.document, directoryName);
    return directory.exists ? directory.list().map((entry) => `${directoryName}/${entry.name}`) : [];
  },

  readFirstBytes: (localPath, byteCount) => {
    const handle = resolveFile(localPath).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },

  // Both platforms hash in chunks, off the JavaScript thread.
  hashFile: (localPath) => ReactNativeBlobUtil.fs.hash(getAbsolutePath(resolveFile(localPath)), 'sha256'),

  downloadFile: async (url, localPath, { signal, onProgress }) => {
    const file = prepareTargetFile(localPath);
    // What can be downloaded again stays out of iCloud. plugins/with-backup-exclusions.js does this for Android.
    if (Platform.OS === 'ios')
      await ReactNativeBlobUtil.ios.excludeFromBackupKey(getAbsolutePath(file.parentDirectory));
    await File.downloadFileAsync(url, file, {
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  },

  importFile: (sourceUri, localPath) => new File(sourceUri).move(prepareTargetFile(localPath), { overwrite: true }),

  moveFile: (sourcePath, targetPath) =>
    resolveFile(sourcePath).move(prepareTargetFile(targetPath), { overwrite: true }),

  deleteFile: (localPath) => deleteIfExists(resolveFile(localPath)),
};
