import { parseArgs } from 'node:util';
import { importCatalogueFile } from '@/server/catalogue/import-catalogue-file';
import { seedEmptyDatabase } from '@/server/catalogue/import-seed';
import { parseConfiguration } from '@/server/configuration';
import { runWithDatabase } from '@/server/database/run-with-database';
import { OperatorError } from '@/server/operator-error';
import { runEntryPoint } from '@/server/run-entry-point';
import { formatCatalogueSummary } from './format-catalogue-summary';
import { readInputFile } from './read-input-file';

const USAGE = 'Usage: npm run catalogue:import -- <PCDB or CSV file, or its URL> [--dry-run]';

runEntryPoint(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'dry-run': { type: 'boolean' }, help: { type: 'boolean' } },
  });
  if (values.help) return console.log(USAGE);
  const [location] = positionals;
  if (!location || positionals.length > 1) throw new OperatorError(USAGE);

  const configuration = parseConfiguration(process.env);
  const isDryRun = values['dry-run'] ?? configuration.npm_config_dry_run;
  const bytes = await readInputFile(location, configuration.INIT_CWD);
  const summary = await runWithDatabase(configuration.DATABASE_URL, async (database) => {
    await seedEmptyDatabase(database, Date.now());
    return importCatalogueFile(database, bytes, { nowMs: Date.now(), isDryRun });
  });
  console.log(formatCatalogueSummary(summary));
  if (isDryRun) console.log('Dry run: nothing was imported.');
});
