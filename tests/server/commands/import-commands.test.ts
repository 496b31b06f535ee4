import { execFile } from 'node:child_process';
import path from 'node:path';
import { setUpTestCatalogue } from '@/tests/server/support/test-catalogue';
import { createTestDirectory } from '@/tests/server/support/test-directory';
import { getSeedCatalogue } from '@/utils/catalogue/seed-catalogue';

const PROJECT_DIRECTORY = path.join(__dirname, '..', '..', '..');

const catalogue = setUpTestCatalogue();

/** Runs `npm run <commandLine>` as an operator would, from a directory that holds their files. */
async function runScript(commandLine, contentByPath = {}) {
  const cwd = await createTestDirectory(contentByPath);
  const env = { ...process.env, DATABASE_URL: catalogue.url, DOCUMENTS_DIRECTORY: 'stored' };
  const npmArguments = ['--prefix', PROJECT_DIRECTORY, '--silent', 'run', ...commandLine.split(' ')];
  return new Promise((resolve) => {
    execFile('npm', npmArguments, { cwd, env }, (error, stdout, stderr) => {
      resolve({ exitCode: error?.code ?? 0, stdout, stderr });
    });
  });
}

test('catalogue:import reads a relative path and prints each skipped row and the totals', async () => {
  const csv = 'id,make,model,colour\na,Baxi,A\nb,Baxi\nc,Baxi\nd,,D\ne,Baxi';

  const { stdout } = await runScript('catalogue:import -- models.csv', { 'models.csv': csv });

  expect(stdout.trim().split('\n')).toEqual([
    'Skipped 3 rows: model is required. Lines 3-4, 6',
    'Skipped line 5: manufacturer is required',
    'Ignored unknown columns: colour',
    '1 added, 0 changed, 0 deleted, 0 unchanged, 4 skipped.',
  ]);
});

test.each(['-- models.csv --dry-run', 'models.csv --dry-run'])('catalogue:import %s imports nothing', async (text) => {
  await catalogue.importSeed([{ id: 'seed-a' }]);

  const { exitCode } = await runScript(`catalogue:import ${text}`, { 'models.csv': 'id,make,model\na,Baxi,A' });

  expect([exitCode, await catalogue.listModelIds()]).toEqual([0, ['seed-a']]);
});

test('catalogue:import can delete a seed model before the first server start', async () => {
  const csv = `id,delete\n${getSeedCatalogue().boilerModels[0].id},yes`;

  const { stdout } = await runScript('catalogue:import -- models.csv', { 'models.csv': csv });

  expect(stdout).toContain('1 deleted');
});

test('catalogue:import fails with one line for a missing file', async () => {
  expect(await runScript('catalogue:import -- missing.csv')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Cannot read missing\.csv: ENOENT.*\n$/),
  });
});

test('documents:import reads relative paths and prints what it linked and what it could not', async () => {
  await catalogue.importSeed([{ id: 'a', manufacturer: 'Baxi', model: 'Test 30' }]);

  const { stdout } = await runScript('documents:import -- pdfs --links links.csv', {
    'pdfs/guide.pdf': ['User guide'],
    'pdfs/scan.pdf': [''],
    'links.csv': 'file,modelId\nguide.pdf,a',
  });

  expect(stdout.trim().split('\n')).toEqual([
    'Added guide.pdf: "User guide", user, version 1, 1 model',
    '  Baxi Test 30 (a)',
    'Not linked scan.pdf: scanned: its first pages hold no text',
    '1 added, 0 changed, 0 unchanged, 1 not linked.',
  ]);
});
