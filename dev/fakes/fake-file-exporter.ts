import type { FileExporter } from '@/utils/files/file-exporter';

interface FakeFileExporter extends FileExporter {
  /** `content` is the JSON, the HTML or the PDF's URI. */
  sharedFiles: { fileName: string; content: string }[];
}

export function createFakeFileExporter(): FakeFileExporter {
  const sharedFiles: FakeFileExporter['sharedFiles'] = [];
  const recordShare = (content: string, fileName: string): Promise<void> =>
    Promise.resolve(void sharedFiles.push({ fileName, content }));

  return {
    sharedFiles,
    shareJson: recordShare,
    shareHtmlAsPdf: recordShare,
    sharePdf: recordShare,
    deleteExportedFiles: () => void sharedFiles.splice(0),
  };
}
