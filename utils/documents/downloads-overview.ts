import { sortBy, sumBy, uniq, uniqBy } from 'es-toolkit';
import { getManufacturerRank } from '@/utils/catalogue/manufacturers';
import type { AppDatabase } from '@/utils/database/app-database';
import { isDownloadPending, isOutdated, isStored, needsDownload, type LibraryDocument } from './library-document';
import { getUsedBytes, listDistinctDocuments } from './library-repository';

export interface ManufacturerDocuments {
  manufacturer: string;
  documents: LibraryDocument[];
  totalBytes: number;
}

export interface DownloadsOverview {
  usedBytes: number;
  /** Each file that is stored or was requested, once. */
  requested: ManufacturerDocuments[];
  /** What "Download all" would fetch for each make. */
  available: ManufacturerDocuments[];
}

function groupByManufacturer(allDocuments: LibraryDocument[]): ManufacturerDocuments[] {
  const sortedDocuments = sortBy(allDocuments, [
    (document) => getManufacturerRank(document.manufacturer),
    'manufacturer',
    'title',
  ]);
  return uniq(sortedDocuments.map((document) => document.manufacturer)).map((manufacturer) => {
    const documents = sortedDocuments.filter((document) => document.manufacturer === manufacturer);
    return { manufacturer, documents, totalBytes: sumBy(documents, (document) => document.sizeBytes) };
  });
}

function selectRequested(documents: LibraryDocument[]): LibraryDocument[] {
  // An update shows on its old copy's row, even when it also covers models that have no old copy.
  const updateHashes = new Set(documents.filter(isOutdated).map((document) => document.contentHash));
  const requestedDocuments = documents.filter(
    (document) => isStored(document) || (document.downloadState !== 'none' && !updateHashes.has(document.contentHash)),
  );
  return uniqBy(requestedDocuments, ({ origin, storedHash, contentHash }) => `${origin} ${storedHash ?? contentHash}`);
}

function selectAvailable(documents: LibraryDocument[]): LibraryDocument[] {
  const availableDocuments = documents.filter((document) => needsDownload(document) && !isDownloadPending(document));
  return uniqBy(availableDocuments, ({ manufacturer, contentHash }) => `${manufacturer} ${contentHash}`);
}

export async function getDownloadsOverview(database: AppDatabase): Promise<DownloadsOverview> {
  const [documents, usedBytes] = await Promise.all([listDistinctDocuments(database), getUsedBytes(database)]);
  return {
    usedBytes,
    requested: groupByManufacturer(selectRequested(documents)),
    available: groupByManufacturer(selectAvailable(documents)),
  };
}
