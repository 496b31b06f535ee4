import { writeFileSync } from 'node:fs';
import { compileSeedCatalogue } from '@/server/catalogue-files/compile-seed-catalogue';
import { WORCESTER_FD_RULE } from '@/utils/manufacture-date/worcester-fd-rule';

// npm runs scripts in the project root.
const CSV_DIRECTORY = 'assets/catalogue';
const OUTPUT_PATH = `${CSV_DIRECTORY}/seed-catalogue.json`;

const compilation = compileSeedCatalogue(CSV_DIRECTORY, [WORCESTER_FD_RULE]);
if (compilation.kind === 'INVALID') {
  console.error(compilation.errors.join('\n'));
  process.exitCode = 1;
} else {
  writeFileSync(OUTPUT_PATH, compilation.json);
  console.log(`Wrote ${compilation.modelCount} models to ${OUTPUT_PATH}`);
}
