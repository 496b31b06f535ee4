import path from 'node:path';
import { parseArgs } from 'node:util';
import { seedEmptyDatabase } from '@/server/catalogue/import-seed';
import { parseConfiguration } from '@/server/configuration';
import { runWithDatabase } from '@/server/database/run-with-database';
import { importDocuments } from '@/server/documents/import-documents';
import { createPdfReader } from '@/server/documents/pdf-reader';
import { OperatorError } from '@/server/operator-error';
import { runEntryPoint } from '@/server/run-entry-point';
import { formatDocumentPlan } from './format-document-plan';
import { readInputFile } from './read-input-file';

const USAGE = 'Usage: npm run documents:import -- <directory> [--links <CSV file>] [--dry-run]';

runEntryPoint(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { links: { type: 'string' }, 'dry-run': { type: 'boolean' }, help: { type: 'boolean' } },
  });
  if (values.help) return console.log(USAGE);
  const [directory] = positionals;
  if (!directory || positionals.length > 1) throw new OperatorError(USAGE);

  const configuration = parseConfiguration(process.env);
  const isDryRun = values['dry-run'] ?? configuration.npm_config_dry_run;
  const linksCsv = values.links ? await readInputFile(values.links, configuration.INIT_CWD) : undefined;
  const pdfReader = createPdfReader();
  const plan = await runWithDatabase(configuration.DATABASE_URL, async (database) => {
    await seedEmptyDatabase(database, Date.now());
    return importDocuments(database, pdfReader, {
      sourceDirectory: path.resolve(configuration.INIT_CWD, directory),
      documentsDirectory: configuration.DOCUMENTS_DIRECTORY,
      linksCsv,
      isDryRun,
      nowMs: Date.now(),
      onProgress: ({ filePath, fileNumber, fileCount }) => console.error(`[${fileNumber}/${fileCount}] ${filePath}`),
    });
  }).finally(pdfReader.close);
  console.log(formatDocumentPlan(plan));
  if (isDryRun) console.log('Dry run: nothing was imported.');
});
