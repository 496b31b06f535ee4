import { importDocuments } from '@/server/documents/import-documents';
import { createPdfReader } from '@/server/documents/pdf-reader';
import { NOW_MS, setUpTestCatalogue } from './test-catalogue';
import { createTestDirectory } from './test-directory';

/** Gives a test file a catalogue of three fictitious models, and functions to import PDFs into it. */
export function setUpDocumentImport() {
  const catalogue = setUpTestCatalogue();
  const pdfReader = createPdfReader();

  beforeEach(() =>
    catalogue.importSeed([
      { id: 'worcester-ng', manufacturer: 'Worcester Bosch', gcNumber: '47-311-37' },
      { id: 'worcester-lpg', manufacturer: 'Worcester Bosch', gcNumber: '47-311-38' },
      { id: 'baxi', manufacturer: 'Baxi', gcNumber: '47-999-01' },
    ]),
  );
  afterAll(pdfReader.close);

  return {
    catalogue,
    importFiles: async (contentByPath, { csv, ...options } = {}) =>
      importDocuments(catalogue.database, pdfReader, {
        sourceDirectory: await createTestDirectory(contentByPath),
        documentsDirectory: await createTestDirectory(),
        linksCsv: csv && Buffer.from(csv),
        nowMs: NOW_MS,
        ...options,
      }),
    listDocuments: async () => (await catalogue.readPage()).documents,
    listLinkedModelIds: async () => (await catalogue.readPage()).documents.map((row) => row.boilerModelId).sort(),
  };
}
