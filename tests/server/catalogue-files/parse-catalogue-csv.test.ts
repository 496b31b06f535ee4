import fc from 'fast-check';
import { parseCatalogueCsv } from '@/server/catalogue-files/parse-catalogue-csv';
import { boilerModelSchema } from '@/utils/catalogue/boiler-model';

function parseLines(...lines) {
  return parseCatalogueCsv(Buffer.from(lines.join('\n')));
}

/** Parses a file of one row, which has the required cells unless `overrides` replaces them. */
function parseCells(overrides) {
  const cells = { id: 'combi-30', manufacturer: 'Testmake', model: 'Combi 30', ...overrides };
  const quotedCells = Object.values(cells).map((cell) => `"${cell.replaceAll('"', '""')}"`);
  return parseLines(Object.keys(cells).join(','), quotedCells.join(','));
}

test('reads every column of a row', () => {
  const file = parseLines(
    'id,manufacturer,model,gcNumber,fuel,boilerType,minKw,maxKw,expectedNetKw,yearFrom,yearTo,barcodeCodes,sources',
    'combi-30,Testmake,Combi 30,47-999-01,natural gas,combi,6.1,24,30.4,2015,2019,7700000001,manual',
  );

  expect(file.rows).toEqual([
    {
      lineNumber: 2,
      boilerModel: {
        id: 'combi-30',
        manufacturer: 'Testmake',
        model: 'Combi 30',
        gcNumber: '47-999-01',
        fuel: 'natural gas',
        boilerType: 'combi',
        minKw: 6.1,
        maxKw: 24,
        expectedNetKw: 30.4,
        yearFrom: 2015,
        yearTo: 2019,
        barcodeCodes: ['7700000001'],
        fdRuleId: null,
      },
    },
  ]);
});

test.each([
  ['manufacturer', 'BAXI HEATING', 'Baxi'],
  ['gcNumber', '4799901', '47-999-01'],
  ['gcNumber', '47 999 01', '47-999-01'],
  ['gcNumber', '', null],
  ['fuel', 'NG', 'natural gas'],
  ['fuel', 'Propane', 'LPG'],
  ['fuel', 'NG / LPG', null],
  ['boilerType', 'Heat-only', 'regular'],
  ['maxKw', '24,5', 24.5],
  ['maxKw', '24 kW', 24],
  ['maxKw', 'n/a', null],
  ['barcodeCodes', '7700000001; 7700000002', ['7700000001', '7700000002']],
  ['barcodeCodes', '0010000001', ['0010000001']],
  ['barcodeCodes', '', []],
])('reads %s "%s" as %j', (column, cell, expectedValue) => {
  expect(parseCells({ [column]: cell }).rows[0].boilerModel[column]).toEqual(expectedValue);
});

test('gives a Worcester Bosch row the Worcester FD rule', () => {
  expect(parseCells({ manufacturer: 'Worcester' }).rows[0].boilerModel.fdRuleId).toBe('worcester-bosch');
});

test.each([
  [{ id: '' }, 'id is required'],
  [{ id: 'a/b' }, 'id "a/b" must start with a letter or digit, and contain only those, "-", "_" and "."'],
  [{ manufacturer: '', model: '' }, 'manufacturer is required; model is required'],
  [{ gcNumber: '47-999-1' }, 'gcNumber "47-999-1" must be one GC number of 7 digits that starts 41, 44 or 47'],
  [{ fuel: 'oil' }, 'fuel "oil" must be natural gas, LPG or dual fuel'],
  [{ maxKw: '80000 Btu' }, 'maxKw "80000 Btu" must be a number of kW'],
  [{ maxKw: '80,000' }, 'maxKw "80,000" is ambiguous: write at most two decimal places'],
  [{ maxKw: '24000' }, 'maxKw "24000" must be at most 1000 kW'],
  [{ expectedNetKw: '0' }, 'expectedNetKw "0" must be greater than 0'],
  [{ minKw: '24', maxKw: '6' }, 'minKw "24" must not exceed maxKw'],
  [{ yearFrom: '15' }, 'yearFrom "15" must be a four-digit year'],
  [{ yearFrom: '2019', yearTo: '2015' }, 'yearFrom "2019" must not exceed yearTo'],
  [{ barcodeCodes: '7 700 000' }, 'barcodeCodes "7 700 000" must be codes of 6 to 40 letters, digits or hyphens each'],
  [{ delete: 'maybe' }, 'delete "maybe" must be yes, no or empty'],
])('skips a row with %j', (cells, expectedReason) => {
  expect(parseCells(cells)).toMatchObject({ rows: [], skippedRows: [{ lineNumber: 2, reason: expectedReason }] });
});

test.each(['7.73E+09', '7,73E+09', '7.7381008E9', '8E+09'])('skips the product number %s', (barcodeCodes) => {
  expect(parseCells({ barcodeCodes }).skippedRows[0].reason).toContain('is in scientific notation');
});

test('reads a deletion from its id alone', () => {
  expect(parseLines('id,delete', 'combi-30,yes').deletions).toEqual([{ lineNumber: 2, id: 'combi-30' }]);
});

test('keeps a row whose delete cell is FALSE', () => {
  expect(parseCells({ delete: 'FALSE' })).toMatchObject({ rows: [{ lineNumber: 2 }], deletions: [] });
});

test('skips the second row with an id', () => {
  const file = parseLines('id,make,model', 'a,Testmake,Combi 24', 'a,Testmake,Combi 30');

  expect(file.skippedRows).toEqual([{ lineNumber: 3, reason: 'id "a" is already used on line 2' }]);
});

test('lists skipped rows in line order', () => {
  const file = parseLines('id,make,model', 'a,Testmake,', 'b,Testmake,Combi,30');

  expect(file.skippedRows.map((row) => row.lineNumber)).toEqual([2, 3]);
});

test('returns only valid models, whatever a cell holds', () => {
  const factsSchema = boilerModelSchema.omit({ source: true, updatedAt: true });
  const cell = fc.oneof(fc.string(), fc.double().map(String), fc.integer().map(String));

  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(factsSchema.shape)), cell, (column, value) => {
      const { rows } = parseCells({ [column]: value });
      expect(rows.filter((row) => !factsSchema.safeParse(row.boilerModel).success)).toEqual([]);
    }),
    { numRuns: 500 },
  );
});
