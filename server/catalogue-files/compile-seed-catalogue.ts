import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { countBy } from 'es-toolkit';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import type { FdRule } from '@/utils/manufacture-date/fd-rule';
import { parseCatalogueCsv } from './parse-catalogue-csv';

/** Older than any row from a server, and constant, so that the same CSV files always compile to the same JSON. */
const SEED_UPDATED_AT = new Date(0).toISOString();
const REVISION_LENGTH = 16;

type SeedCompilation = { kind: 'COMPILED'; json: string; modelCount: number } | { kind: 'INVALID'; errors: string[] };

/** Compiles the CSV files in `csvDirectory` to the JSON of a SeedCatalogue. Whatever an import would skip is an error. */
export function compileSeedCatalogue(csvDirectory: string, fdRules: FdRule[]): SeedCompilation {
  const fileNames = readdirSync(csvDirectory).filter((fileName) => fileName.endsWith('.csv'));
  const files = fileNames.sort().map((fileName) => readSeedFile(csvDirectory, fileName));
  const boilerModels = files.flatMap((file) => file.boilerModels);
  const repeatedIdErrors = Object.entries(countBy(boilerModels, (boilerModel) => boilerModel.id))
    .filter(([, fileCount]) => fileCount > 1)
    .map(([id, fileCount]) => `id "${id}" is used in ${fileCount} files`);
  const errors = [...files.flatMap((file) => file.errors), ...repeatedIdErrors];
  if (errors.length > 0) return { kind: 'INVALID', errors };

  const content = `"fdRules":${formatRows(fdRules)},\n"boilerModels":${formatRows(boilerModels)}`;
  const revision = createHash('sha256').update(content).digest('hex').slice(0, REVISION_LENGTH);
  return { kind: 'COMPILED', json: `{"revision":"${revision}",\n${content}}\n`, modelCount: boilerModels.length };
}

function readSeedFile(csvDirectory: string, fileName: string): { boilerModels: BoilerModel[]; errors: string[] } {
  const file = parseCatalogueCsv(readFileSync(path.join(csvDirectory, fileName)));
  if (file.kind === 'REFUSED') return { boilerModels: [], errors: [`${fileName}: ${file.reason}`] };
  return {
    boilerModels: file.rows.map(({ boilerModel }) => ({ ...boilerModel, source: 'seed', updatedAt: SEED_UPDATED_AT })),
    errors: [
      ...file.ignoredHeadings.map((heading) => `${fileName}: unknown column "${heading}"`),
      ...file.skippedRows.map(({ lineNumber, reason }) => `${fileName}:${lineNumber}: ${reason}`),
      ...file.deletions.map(({ lineNumber }) => `${fileName}:${lineNumber}: to delete a seed model, remove its row`),
    ],
  };
}

/** One row per line, so that a diff shows which models changed. */
function formatRows(rows: object[]): string {
  return `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]`;
}
