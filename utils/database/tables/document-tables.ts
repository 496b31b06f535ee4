import type { Generated } from 'kysely';
import type { DownloadFailure, DownloadState, LibraryDocument } from '@/utils/documents/library-document';

interface DocumentDownloadRow {
  contentHash: string;
  /** The document that the user asked for. Its make, title and size are copied, so that they outlast its withdrawal. */
  documentId: string;
  manufacturer: string;
  title: string;
  sizeBytes: number;
  downloadState: Exclude<DownloadState, 'none'>;
  failure: DownloadFailure | null;
  /** The highest downloads first. */
  priority: number;
  lastPage: Generated<number>;
}

interface UserDocumentRow {
  id: string;
  contentHash: string;
  title: string;
  sizeBytes: number;
  isMissing: Generated<0 | 1>;
  lastPage: Generated<number>;
}

export interface DocumentTables {
  /** One row a file, however many documents share it. */
  documentDownloads: DocumentDownloadRow;
  /** The file last downloaded for each document. After a sync changes the document's contentHash, it is the old copy. */
  documentCopies: { documentId: string; contentHash: string };
  /** Documents that the engineer removed from their model, while other models keep the file. */
  detachedDocuments: { documentId: string; contentHash: string };
  /** The PDFs added from the phone's files. */
  userDocuments: UserDocumentRow;
  userDocumentLinks: { userDocumentId: string; boilerModelId: string };
  /** A view of the tables above and the catalogue's documents. */
  libraryDocuments: LibraryDocument;
}
