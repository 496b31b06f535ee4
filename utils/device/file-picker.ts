import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { FilePicker } from '@/utils/files/file-picker';
import { deleteIfExists } from './delete-if-exists';

export const filePicker: FilePicker = {
  // The system photo picker needs no permission.
  pickPhoto: async () => {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
    return assets?.[0]?.uri ?? null;
  },

  pickFile: async (mimeType) => {
    const { assets } = await getDocumentAsync({ type: mimeType, copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const { uri, name } = assets[0];
    const file = new File(uri);
    return { uri, name, sizeBytes: file.size, readText: () => file.text(), deleteCopy: () => deleteIfExists(file) };
  },
};
