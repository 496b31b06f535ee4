import type { FileExporter } from '@/utils/files/file-exporter';

function downloadUri(uri: string, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  return Promise.resolve();
}

function downloadText(text: string, fileName: string): Promise<void> {
  return downloadUri(URL.createObjectURL(new Blob([text])), fileName);
}

export const browserFileExporter: FileExporter = {
  shareJson: downloadText,
  // A page cannot write a PDF. Open the downloaded HTML and print it to see the pages.
  shareHtmlAsPdf: (html, fileName) => downloadText(html, `${fileName}.html`),
  sharePdf: downloadUri,
  deleteExportedFiles: () => undefined,
};
