import fc from 'fast-check';
import { readSpreadsheet } from '@/server/catalogue-files/read-spreadsheet';

const FORMAT = { aliasesByColumn: { id: [], maxKw: ['output'] }, requiredColumns: ['id'] };

function readText(text, encoding = 'utf8') {
  return readSpreadsheet(Buffer.from(text, encoding), FORMAT);
}

test.each([
  ['commas', 'id,maxKw\na,24\n'],
  ['semicolons', 'id;maxKw\na;24\n'],
  ['tabs', 'id\tmaxKw\na\t24\n'],
  ['pipes', 'id|maxKw\na|24\n'],
  ['a byte order mark', '\uFEFF"id",maxKw\na,24\n'],
  ['mixed line endings', 'id,maxKw\r\na,24\n'],
  ['quoted cells', '"id";"maxKw"\n"a";"24"\n'],
  ['spaces around cells', 'id , maxKw\n a , "24"\n'],
  ['headings in another case and spacing', 'ID,Max (kW)\na,24\n'],
  ['an alias as a heading', 'id,Output\na,24\n'],
  ['columns in another order', 'maxKw,id\n24,a\n'],
  ['title rows', 'sep=;\nBoilers, by size\n\nid;maxKw\na;24\n'],
  ['empty rows', 'id,maxKw\n\n,\na,24\n , \n'],
  ['a repeated header', 'id,maxKw\na,24\nid,maxKw\n'],
])('reads a file with %s', (_description, text) => {
  expect(readText(text).records).toMatchObject([{ cells: { id: 'a', maxKw: '24' } }]);
});

test('keeps an empty cell between two tabs', () => {
  expect(readText('id\tnotes\tmaxKw\na\t\t24\n').records[0].cells).toEqual({ id: 'a', maxKw: '24' });
});

test('reads UTF-16 with a byte order mark', () => {
  expect(readText('\uFEFFid\tmaxKw\r\nè\t24\r\n', 'utf16le').records[0].cells).toEqual({ id: 'è', maxKw: '24' });
});

test('counts title rows and empty rows in a line number', () => {
  expect(readText('Boilers\nid\n\na\n').records[0].lineNumber).toBe(4);
});

test('returns an empty cell for an absent column', () => {
  expect(readText('id\na\n').records[0].cells).toEqual({ id: 'a', maxKw: '' });
});

test('lists a heading that matches no column', () => {
  expect(readText('id,mxKw\na,24\n').ignoredHeadings).toEqual(['mxKw']);
});

test('skips a row whose cells an unquoted decimal comma has shifted', () => {
  expect(readText('id,maxKw\na,24,5\n').skippedRows).toEqual([
    { lineNumber: 2, reason: '3 cells under 2 headings: quote a value that contains the delimiter' },
  ]);
});

test('skips a row that is not valid UTF-8', () => {
  expect(readText('id\nVokèra\n', 'latin1').skippedRows).toEqual([
    { lineNumber: 2, reason: 'invalid UTF-8: save the file as "CSV UTF-8"' },
  ]);
});

test('refuses a file without a required column', () => {
  expect(readText('name,maxKw\na,24\n')).toEqual({
    kind: 'REFUSED',
    reason: 'expected a CSV file with a header row that has "id" in its first 20 lines',
  });
});

test('refuses a header with two headings for one column', () => {
  expect(readText('id,maxKw,output\na,24,30\n').reason).toBe('the header has two columns for "maxKw"');
});

test.each(['c,35', 'c,"35"'])('refuses a file with an unclosed quote before the row %s', (lastRow) => {
  expect(readText(`id,maxKw\na,24\n"b,30\n${lastRow}\n`).reason).toBe('line 3 opens a quote that is never closed');
});

test('never throws on any sequence of CSV syntax', () => {
  const fragment = fc.constantFrom('id', 'id,maxKw\n', 'a', '"', ',', ';', '\t', ' ', '\n', '\r', '\0', '\uFEFF');

  fc.assert(
    fc.property(fc.string({ unit: fragment, size: 'medium' }), (text) => {
      expect(() => readText(text)).not.toThrow();
    }),
    { numRuns: 500 },
  );
});
