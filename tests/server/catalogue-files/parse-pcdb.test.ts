import fc from 'fast-check';
import { isPcdbFile, parsePcdb } from '@/server/catalogue-files/parse-pcdb';
import { buildPcdbLine } from '@/tests/support/build-pcdb-file';

function parseLines(...lines) {
  return parsePcdb(Buffer.from(lines.join('\r\n'), 'latin1'));
}

function parseTable(...boilerLines) {
  return parseLines('$001,1,2020,01,01', '$105,210,7', ...boilerLines, '$999');
}

function parseModel(fields) {
  return parseTable(buildPcdbLine(fields)).rows[0].boilerModel;
}

test('reads a boiler row', () => {
  expect(parseTable('# A comment', buildPcdbLine()).rows).toEqual([
    {
      lineNumber: 4,
      boilerModel: {
        id: 'pcdb-000123',
        manufacturer: 'Testmake',
        model: 'Combi 30',
        gcNumber: '47-999-01',
        fuel: 'natural gas',
        boilerType: 'combi',
        minKw: null,
        maxKw: 24,
        expectedNetKw: null,
        yearFrom: 2015,
        yearTo: 2019,
        barcodeCodes: [],
        fdRuleId: null,
      },
    },
  ]);
});

test('decodes Latin-1', () => {
  expect(parseModel({ modelName: 'Combi²' }).model).toBe('Combi² 30');
});

test('splits at a bare LF in a CRLF file', () => {
  expect(
    parseTable(`${buildPcdbLine({ productIndex: '1' })}\n${buildPcdbLine({ productIndex: '2' })}`).rows,
  ).toHaveLength(2);
});

test('reads both boiler tables and no table between them', () => {
  const [first, second, third] = ['1', '2', '3'].map((productIndex) => buildPcdbLine({ productIndex }));

  const file = parseLines('$105,210', first, '$122,224', second, '$105,210', third, '$999');

  expect(file.rows.map((row) => row.boilerModel.id)).toEqual(['pcdb-1', 'pcdb-3']);
});

test.each(['4799901', 'GC No. 47 999 01', '47.999.01', '47/999/01', '47- 999-01', '47-999-01A', '47-999-01 47-999-02'])(
  'reads the boiler ID "%s" as a GC number',
  (boilerId) => {
    expect(parseModel({ boilerId }).gcNumber).toBe('47-999-01');
  },
);

test.each(['', '3399901', '41999011', '41-99-01', '41-999-001', '44 O99 01A'])(
  'reads no GC number from the boiler ID "%s"',
  (boilerId) => {
    expect(parseModel({ boilerId }).gcNumber).toBeNull();
  },
);

test.each([
  [{ fuel: '2' }, { fuel: 'LPG' }],
  [{ mainType: '1' }, { boilerType: 'regular or system' }],
  [{ years: '2015,current' }, { yearFrom: 2015, yearTo: null }],
  [{ years: ',obsolete' }, { yearFrom: null, yearTo: null }],
  [{ years: '2019,2015' }, { yearFrom: null, yearTo: null }],
  [{ outputs: '8.8,11.7' }, { minKw: 8.8, maxKw: 11.7 }],
  [{ outputs: '0,0' }, { minKw: null, maxKw: null }],
  [{ outputs: ',>70kW' }, { minKw: null, maxKw: null }],
  [{ brand: 'Worcester' }, { manufacturer: 'Worcester Bosch', fdRuleId: 'worcester-bosch' }],
  [{ brand: 'Optia' }, { manufacturer: 'Ideal', model: 'Optia Combi 30' }],
])('reads %j as %j', (fields, expectedFacts) => {
  expect(parseModel(fields)).toMatchObject(expectedFacts);
});

test.each([
  ['HE 19', 'HE19', 'HE 19'],
  ['Combi', 'Combi 30', 'Combi 30'],
  ['Classic 240', '24', 'Classic 240 24'],
  ['Testmake Combi', '', 'Combi'],
])('joins the name "%s" and the qualifier "%s" as "%s"', (modelName, qualifier, expectedModel) => {
  expect(parseModel({ modelName, qualifier }).model).toBe(expectedModel);
});

test("takes the make from the model name under a parent company's brand", () => {
  expect(parseModel({ brand: 'Baxi Potterton', modelName: 'Potterton Combi' })).toMatchObject({
    manufacturer: 'Potterton',
    model: 'Combi 30',
  });
});

test.each([
  [{ status: '1' }, 'illustrative or invalid entry'],
  [{ status: '3' }, 'illustrative or invalid entry'],
  [{ fuel: '4' }, 'not a natural gas or LPG boiler'],
  [{ productIndex: '' }, 'the product index is not a number'],
  [{ brand: '' }, 'the brand or the model name is empty'],
  [{ modelName: 'Combi, large' }, 'expected 61 fields, found 62'],
])('skips a row with %j', (fields, expectedReason) => {
  expect(parseTable(buildPcdbLine(fields)).skippedRows).toEqual([{ lineNumber: 3, reason: expectedReason }]);
});

test('refuses an unknown format of the boiler table', () => {
  expect(parseLines('$105,211', buildPcdbLine(), '$999').reason).toBe(
    'the boiler table on line 1 has format "211"; only 210 (SAP 2012) is supported',
  );
});

test('refuses a truncated file', () => {
  expect(parseLines('$105,210', buildPcdbLine()).reason).toBe(
    'the file is truncated: its end marker ($999) is missing',
  );
});

test('refuses a file without a boiler table', () => {
  expect(parseLines('<html>Sign in</html>').reason).toBe('the file has no boiler table ($105)');
});

test('reads or skips a row, whatever its names hold', () => {
  fc.assert(
    fc.property(fc.record({ brand: fc.string(), modelName: fc.string(), qualifier: fc.string() }), (fields) => {
      const file = parseTable(buildPcdbLine(fields));
      expect(file.rows.length + file.skippedRows.length).toBe(1);
    }),
  );
});

test('recognises a PCDB file by its revision line', () => {
  expect(isPcdbFile(Buffer.from('# Title\r\n$001,502,2022,07,13\r\n'))).toBe(true);
});

test('does not take a CSV file for a PCDB file', () => {
  expect(isPcdbFile(Buffer.from('id,manufacturer,model\n'))).toBe(false);
});
