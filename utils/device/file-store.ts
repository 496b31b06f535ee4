import { Paths } from 'expo-file-system';
import type { FileStore } from '@/utils/documents/file-store';

export const fileStore: FileStore = {
  getFreeBytes: () => Promise.resolve(Paths.availableDiskSpace),
};
