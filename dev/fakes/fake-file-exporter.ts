import type { FileExporter } from '@/utils/files/file-exporter';

interface FakeFileExporter extends FileExporter {
  sharedFiles: { fileName: string; content: string }[];
}

export function createFakeFileExporter(): FakeFileExporter {
  const sharedFiles: FakeFileExporter['sharedFiles'] = [];
  return {
    sharedFiles,
    shareJson: (fileName, content) => Promise.resolve(void sharedFiles.push({ fileName, content })),
  };
}
