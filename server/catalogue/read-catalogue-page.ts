import type { CatalogueChanges } from '@/utils/api/catalogue-changes';
import type { CatalogueReader } from './catalogue-reader';
import type { PublishedRow } from './catalogue-row';

/** About 30 KB gzipped, which a weak mobile signal delivers within the phone's 15 s timeout. */
const PAGE_ROW_COUNT = 1000;

/** `rows` are in version order. A row beyond the first PAGE_ROW_COUNT only sets `hasMore`. */
function buildCataloguePage(rows: PublishedRow[], sinceVersion: number): CatalogueChanges {
  const pageRows = rows.slice(0, PAGE_ROW_COUNT);
  const page: CatalogueChanges = {
    catalogueVersion: pageRows.at(-1)?.version ?? sinceVersion,
    hasMore: rows.length > PAGE_ROW_COUNT,
    boilerModels: [],
    documents: [],
    fdRules: [],
    deletedBoilerModelIds: [],
    deletedDocumentIds: [],
  };
  for (const row of pageRows) {
    const updatedAt = row.updatedAt.toISOString();
    switch (row.kind) {
      case 'fdRule':
        if (row.content) page.fdRules.push({ ...row.content, updatedAt });
        break;
      case 'boilerModel':
        if (row.content) page.boilerModels.push({ ...row.content, updatedAt });
        else page.deletedBoilerModelIds.push(row.id);
        break;
      case 'document':
        if (row.content) page.documents.push({ ...row.content, updatedAt });
        else page.deletedDocumentIds.push(row.id);
        break;
    }
  }
  return page;
}

/** A version that this database never issued comes from before a restore or a rebuild, and counts as 0. */
export async function readCataloguePage(reader: CatalogueReader, sinceVersion: number): Promise<CatalogueChanges> {
  if (sinceVersion > 0 && !(await reader.hasIssuedVersion(sinceVersion))) {
    return { ...(await readCataloguePage(reader, 0)), isReset: true };
  }
  return buildCataloguePage(await reader.listRowsSince(sinceVersion, PAGE_ROW_COUNT + 1), sinceVersion);
}
