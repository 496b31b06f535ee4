import { parseConfiguration } from '@/server/configuration';

const DATABASE_URL = 'postgres://localhost/flueprint';

test('listens on loopback and trusts no proxy by default', () => {
  expect(parseConfiguration({ DATABASE_URL })).toMatchObject({ HOST: '127.0.0.1', TRUSTED_PROXIES: [] });
});

test('treats an empty variable as unset', () => {
  expect(parseConfiguration({ DATABASE_URL, PORT: '' }).PORT).toBe(3000);
});

test('resolves DOCUMENTS_DIRECTORY against the directory in which npm was run', () => {
  const configuration = parseConfiguration({ DATABASE_URL, DOCUMENTS_DIRECTORY: 'pdfs', INIT_CWD: '/srv' });

  expect(configuration.DOCUMENTS_DIRECTORY).toBe('/srv/pdfs');
});

test('reads TRUSTED_PROXIES as a list', () => {
  const configuration = parseConfiguration({ DATABASE_URL, TRUSTED_PROXIES: '10.0.0.0/8, ::1' });

  expect(configuration.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
});

test.each([
  ['DATABASE_URL', ''],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
  ['OCR_WORKER_COUNT', '0'],
  ['LOG_LEVEL', 'loud'],
])('names %s when its value is "%s"', (name, value) => {
  expect(() => parseConfiguration({ DATABASE_URL, [name]: value })).toThrow(`${name}: `);
});

test('does not print an invalid DATABASE_URL', () => {
  expect(() => parseConfiguration({ DATABASE_URL: 'mysql://user:secret@host' })).toThrow(/^(?!.*secret)/);
});
