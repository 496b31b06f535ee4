import { chunk } from 'es-toolkit';
import { ROWS_PER_STATEMENT, type ServerDatabase } from '@/server/database/server-database';
import type { LinkedDocument, PublishedRow } from './catalogue-row';

export function listPublishedRows(database: ServerDatabase): Promise<PublishedRow[]> {
  return database.selectFrom('publishedRows').selectAll().$castTo<PublishedRow>().execute();
}

export async function hasIssuedVersion(database: ServerDatabase, version: number): Promise<boolean> {
  const range = await database
    .selectFrom('issuedVersions')
    .select('lastVersion')
    .where('firstVersion', '<=', version)
    .where('lastVersion', '>=', version)
    .executeTakeFirst();
  return range !== undefined;
}

export function listRowsSince(database: ServerDatabase, sinceVersion: number, limit: number): Promise<PublishedRow[]> {
  return database
    .selectFrom('publishedRows')
    .selectAll()
    .where('version', '>', sinceVersion)
    .orderBy('version')
    .limit(limit)
    .$castTo<PublishedRow>()
    .execute();
}

export async function findPublishedDocument(database: ServerDatabase, id: string): Promise<LinkedDocument | null> {
  const row = await database
    .selectFrom('publishedRows')
    .select('content')
    .where('kind', '=', 'document')
    .where('id', '=', id)
    .$narrowType<{ content: LinkedDocument | null }>()
    .executeTakeFirst();
  return row?.content ?? null;
}

/** `rows` have consecutive versions. */
export async function savePublishedRows(database: ServerDatabase, rows: PublishedRow[]): Promise<void> {
  const firstVersion = rows[0]?.version;
  if (firstVersion === undefined) return;
  await database
    .insertInto('issuedVersions')
    .values({ firstVersion, lastVersion: firstVersion + rows.length - 1 })
    .execute();
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    await database
      .insertInto('publishedRows')
      .values(batch)
      .onConflict((conflict) =>
        conflict.columns(['kind', 'id']).doUpdateSet((builder) => ({
          content: builder.ref('excluded.content'),
          version: builder.ref('excluded.version'),
          updatedAt: builder.ref('excluded.updatedAt'),
        })),
      )
      .execute();
  }
}
