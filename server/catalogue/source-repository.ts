import { chunk } from 'es-toolkit';
import { ROWS_PER_STATEMENT, type ServerDatabase } from '@/server/database/server-database';
import type { SourceDocument } from '@/server/documents/source-document';
import type { SourceFdRule, SourceModel } from './catalogue-row';

interface CatalogueSources {
  models: SourceModel[];
  deletedModelIds: Set<string>;
  fdRules: SourceFdRule[];
  documents: SourceDocument[];
}

export async function readSources(database: ServerDatabase): Promise<CatalogueSources> {
  const modelRows = await database.selectFrom('sourceModels').select('content').orderBy('id').execute();
  const deletionRows = await database.selectFrom('sourceModelDeletions').select('id').execute();
  const fdRuleRows = await database.selectFrom('sourceFdRules').select('content').execute();
  const documentRows = await database.selectFrom('sourceDocuments').select('content').orderBy('id').execute();
  return {
    models: modelRows.map((row) => row.content),
    deletedModelIds: new Set(deletionRows.map((row) => row.id)),
    fdRules: fdRuleRows.map((row) => row.content),
    documents: documentRows.map((row) => row.content),
  };
}

export async function listSourceModelIds(database: ServerDatabase): Promise<string[]> {
  const rows = await database.selectFrom('sourceModels').select('id').execute();
  return rows.map((row) => row.id);
}

export async function saveSourceModels(database: ServerDatabase, models: SourceModel[]): Promise<void> {
  for (const batch of chunk(models, ROWS_PER_STATEMENT)) {
    await database
      .insertInto('sourceModels')
      .values(batch.map((model) => ({ source: model.source, id: model.id, content: model })))
      .onConflict((conflict) =>
        conflict.columns(['source', 'id']).doUpdateSet({ content: (builder) => builder.ref('excluded.content') }),
      )
      .execute();
  }
}

/** Drops each row of `source` that `models` lacks. A deleted row is kept, so that it goes on hiding its duplicates. */
export async function replaceSourceModels(
  database: ServerDatabase,
  source: 'seed' | 'pcdb',
  models: SourceModel[],
): Promise<void> {
  const deletedIds = database.selectFrom('sourceModelDeletions').select('id');
  await database.deleteFrom('sourceModels').where('source', '=', source).where('id', 'not in', deletedIds).execute();
  await saveSourceModels(database, models);
}

export async function addModelDeletions(database: ServerDatabase, ids: string[]): Promise<void> {
  for (const batch of chunk(ids, ROWS_PER_STATEMENT)) {
    await database
      .insertInto('sourceModelDeletions')
      .values(batch.map((id) => ({ id })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export async function removeModelDeletions(database: ServerDatabase, ids: string[]): Promise<void> {
  for (const batch of chunk(ids, ROWS_PER_STATEMENT)) {
    await database.deleteFrom('sourceModelDeletions').where('id', 'in', batch).execute();
  }
}

/** A rule is never dropped: an operator's rows may refer to it. */
export async function saveSourceFdRules(database: ServerDatabase, fdRules: SourceFdRule[]): Promise<void> {
  await saveContents(database, 'sourceFdRules', fdRules);
}

export async function saveSourceDocuments(database: ServerDatabase, documents: SourceDocument[]): Promise<void> {
  await saveContents(database, 'sourceDocuments', documents);
}

async function saveContents(
  database: ServerDatabase,
  table: 'sourceFdRules' | 'sourceDocuments',
  contents: (SourceFdRule | SourceDocument)[],
): Promise<void> {
  for (const batch of chunk(contents, ROWS_PER_STATEMENT)) {
    await database
      .insertInto(table)
      .values(batch.map((content) => ({ id: content.id, content })))
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet({ content: (builder) => builder.ref('excluded.content') }),
      )
      .execute();
  }
}
