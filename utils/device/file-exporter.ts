import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileExporter } from '@/utils/files/file-exporter';

export const fileExporter: FileExporter = {
  shareJson: async (fileName, json) => {
    const file = new File(Paths.cache, fileName);
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json' });
  },
};
