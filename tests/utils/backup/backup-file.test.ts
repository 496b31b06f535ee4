import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import backupFixture from '@/tests/fixtures/backup-version-1.json';
import { parseBackup } from '@/utils/backup/backup-file';

const BACKUP_JSON = JSON.stringify(backupFixture);

function replaceValue(path, value) {
  return JSON.stringify(set(JSON.parse(BACKUP_JSON), path, value));
}

test('accepts a backup that starts with a byte order mark', () => {
  expect(parseBackup(`\ufeff${BACKUP_JSON}`).kind).toBe('VALID');
});

test.each(['', 'null', '[]', '%PDF-1.7', '{"format":"other-app","version":1,"jobs":[]}'])(
  'returns NOT_A_BACKUP for %p',
  (text) => {
    expect(parseBackup(text)).toEqual({ kind: 'NOT_A_BACKUP' });
  },
);

test('returns NEWER_VERSION for version 2, whatever its shape', () => {
  expect(parseBackup('{"format":"flueprint-backup","version":2}')).toEqual({ kind: 'NEWER_VERSION' });
});

test('returns DAMAGED for a truncated backup', () => {
  expect(parseBackup(BACKUP_JSON.slice(0, -20))).toEqual({ kind: 'DAMAGED' });
});

test.each([
  ['an unknown result', 'jobs[0].entries[0].result', 'ok'],
  ['a setting of the wrong type', 'settings.defaultCv', 'n/a'],
  ['a missing field', 'jobs[2].notes', undefined],
  ['an impossible date', 'jobs[0].updatedAt', '2027-02-30T10:00:00.000Z'],
  ['a completed job without completedAt', 'jobs[0].completedAt', null],
  ['a job without entries', 'jobs[0].entries', []],
  ['an unsafe outcome without an action', 'jobs[1].safetyOutcome.action', null],
  ["another job's test", 'jobs[0].gasRateTests[0].jobId', 'other'],
  ['a repeated job', 'jobs[2]', backupFixture.jobs[0]],
  ['a repeated entry', 'jobs[0].entries[1]', backupFixture.jobs[0].entries[0]],
  ['a repeated test', 'jobs[0].gasRateTests[1]', backupFixture.jobs[0].gasRateTests[0]],
])('returns DAMAGED for %s', (_title, path, value) => {
  expect(parseBackup(replaceValue(path, value))).toEqual({ kind: 'DAMAGED' });
});

test('returns NOT_A_BACKUP for 100,000 nested arrays', () => {
  expect(parseBackup('['.repeat(100_000) + ']'.repeat(100_000))).toEqual({ kind: 'NOT_A_BACKUP' });
});

test('never throws when text is inserted anywhere', () => {
  fc.assert(
    fc.property(fc.nat(BACKUP_JSON.length), fc.string({ unit: 'binary' }), (index, text) => {
      expect(() => parseBackup(BACKUP_JSON.slice(0, index) + text + BACKUP_JSON.slice(index))).not.toThrow();
    }),
  );
});

test("never throws when a job's field has any JSON value", () => {
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(backupFixture.jobs[0])), fc.jsonValue(), (fieldName, value) => {
      expect(() => parseBackup(replaceValue(`jobs[0].${fieldName}`, value))).not.toThrow();
    }),
  );
});
