import type { FileExporter } from '@/utils/files/file-exporter';

export const browserFileExporter: FileExporter = {
  shareJson: (fileName, json) => {
    const href = URL.createObjectURL(new Blob([json]));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    return Promise.resolve();
  },
};
