import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { compileSeedCatalogue } from '@/server/catalogue-files/compile-seed-catalogue';
import { WORCESTER_FD_RULE } from '@/utils/manufacture-date/worcester-fd-rule';

const CSV_TEXT = 'id,manufacturer,model\na,Testmake,Combi 30\n';

function compileFiles(textByFileName, fdRules = []) {
  const csvDirectory = mkdtempSync(path.join(tmpdir(), 'flueprint-seed-'));
  for (const [fileName, text] of Object.entries(textByFileName)) writeFileSync(path.join(csvDirectory, fileName), text);
  const compilation = compileSeedCatalogue(csvDirectory, fdRules);
  rmSync(csvDirectory, { recursive: true });
  return compilation;
}

function compileRevision(csvText, fdRules) {
  return JSON.parse(compileFiles({ 'a.csv': csvText }, fdRules).json).revision;
}

test('seed-catalogue.json is up to date; if not, run npm run catalogue:build', () => {
  expect(compileSeedCatalogue('assets/catalogue', [WORCESTER_FD_RULE])).toMatchObject({
    json: readFileSync('assets/catalogue/seed-catalogue.json', 'utf8'),
  });
});

test('changes the revision when a model changes', () => {
  expect(compileRevision(CSV_TEXT.replace('30', '35'))).not.toBe(compileRevision(CSV_TEXT));
});

test('changes the revision when the FD rules change', () => {
  expect(compileRevision(CSV_TEXT, [WORCESTER_FD_RULE])).not.toBe(compileRevision(CSV_TEXT, []));
});

test.each([
  ['an invalid row', 'id,manufacturer,model\na,Testmake,\n', 'a.csv:2: model is required'],
  ['an unknown column', 'id,manufacturer,model,fule\n', 'a.csv: unknown column "fule"'],
  ['a deletion', 'id,delete\na,yes\n', 'a.csv:2: to delete a seed model, remove its row'],
  ['a refused file', 'id,id\n', 'a.csv: the header has two columns for "id"'],
])('reports %s as an error', (_description, csvText, expectedError) => {
  expect(compileFiles({ 'a.csv': csvText })).toEqual({ kind: 'INVALID', errors: [expectedError] });
});

test('reports an id that two files use', () => {
  expect(compileFiles({ 'a.csv': CSV_TEXT, 'b.csv': CSV_TEXT }).errors).toEqual(['id "a" is used in 2 files']);
});
