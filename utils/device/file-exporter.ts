import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAGE_MARGIN_PT, type FileExporter } from '@/utils/files/file-exporter';
import { deleteIfExists } from './delete-if-exists';

const A4_PRINT_OPTIONS: FilePrintOptions = {
  width: 595,
  height: 842,
  margins: { top: PAGE_MARGIN_PT, right: PAGE_MARGIN_PT, bottom: PAGE_MARGIN_PT, left: PAGE_MARGIN_PT },
  // Android's WebView would otherwise apply the phone's font scale to the document.
  textZoom: 100,
};

// A file stays here after its share sheet closes, because on Android the receiving app may read it later.
const exportDirectory = new Directory(Paths.cache, 'exports');

async function shareFile(fileName: string, mimeType: string, writeFile: (file: File) => unknown): Promise<void> {
  exportDirectory.create({ idempotent: true });
  const file = new File(exportDirectory, fileName);
  deleteIfExists(file);
  await writeFile(file);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}

export const fileExporter: FileExporter = {
  shareJson: (json, fileName) => shareFile(fileName, 'application/json', (file) => file.write(json)),

  shareHtmlAsPdf: async (html, fileName) => {
    const { uri } = await printToFileAsync({ html, ...A4_PRINT_OPTIONS });
    await shareFile(fileName, 'application/pdf', (file) => new File(uri).move(file));
  },

  sharePdf: (uri, fileName) => shareFile(fileName, 'application/pdf', (file) => new File(uri).copy(file)),

  deleteExportedFiles: () => deleteIfExists(exportDirectory),
};
