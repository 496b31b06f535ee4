import fc from 'fast-check';
import { createCatalogueDatabase } from '@/tests/support/create-catalogue-database';
import { matchBoiler } from '@/utils/match/match-boiler';
import { parseBarcodePayload } from '@/utils/scan/parse-barcode-payload';

test('reads the make from a Worcester serial number', () => {
  expect(parseBarcodePayload('5140-860-002553-7700000001')).toEqual({
    manufacturer: 'Worcester Bosch',
    model: null,
    gcNumber: null,
    serial: '5140-860-002553-7700000001',
    fdCode: null,
    rawText: '5140-860-002553-7700000001',
  });
});

test.each([
  ['21100800100027251300000001N3', '21100800100027251300000001N3'],
  ['XYZ150603772AP\r\n', 'XYZ150603772AP'],
  ['YJA 247979 183093631', 'YJA 247979 183093631'],
  ['7078124800128500', '7078124800128500'],
  ['01408600025537700000001', '01408600025537700000001'],
  ['https://example.com/register?lang=en&sn=AB123456&x=1', 'AB123456'],
  ['https://example.com/p/21100800100027251300000001N3', '21100800100027251300000001N3'],
  ['https://example.com/?q=5140%2D860%2D002553%2D7700000001', '5140-860-002553-7700000001'],
  ['Model: Combi 30\nSerial No: AB123456', 'AB123456'],
  ['{"serial":"AB123456"}', 'AB123456'],
  ['(01)05012345678900(11)240131(21)AB123456', 'AB123456'],
  [']C1010501234567890010LOT7\x1d21AB123456', 'AB123456'],
  ['https://example.com/01/05012345678900/21/AB123456?11=240131', 'AB123456'],
])('reads the serial number in %j', (payload, expectedSerial) => {
  expect(parseBarcodePayload(payload).serial).toBe(expectedSerial);
});

test.each([
  '5012345678900',
  '7700000001',
  '47-311-92',
  'GC 4731192',
  'https://example.com/serial-number-checker',
  'Call 01632 960123 for service',
  '',
])('reads no serial number in %j', (payload) => {
  expect(parseBarcodePayload(payload).serial).toBeNull();
});

test.each([
  '47-311-92',
  '4731192',
  '47 311 92',
  'GC4731192',
  'G.C. No. 47.311.92',
  'GC:47-311-92;SN:AB123456',
  'https://example.com/boiler?gc=4731192&sn=AB123456',
  'https://example.com/boiler?gc=47%20311%2092',
  'https://example.com/gc/47-311-92',
])('reads the GC number in %j', (payload) => {
  expect(parseBarcodePayload(payload).gcNumber).toBe('47-311-92');
});

test.each([
  'AB4731192CD',
  '12-47-311-92',
  'https://example.com/?sn=4731192',
  '(01)05012345678900(21)4731192',
  '(01)05012345678900(10)4731192',
])('reads no GC number in %j', (payload) => {
  expect(parseBarcodePayload(payload).gcNumber).toBeNull();
});

test('never takes a GC number out of a longer run of digits', () => {
  const digits = fc.stringMatching(/^\d{0,15}$/);
  fc.assert(
    fc.property(digits, digits, (prefix, suffix) => {
      fc.pre(prefix + suffix !== '');
      expect(parseBarcodePayload(`${prefix}4731192${suffix}`).gcNumber).toBeNull();
    }),
  );
});

test.each([
  ['https://glow-worm.example/register', 'Glow-worm'],
  ['Baxi;47-075-24', 'Baxi'],
  ['https://example.com/main/register', null],
])('reads the make in %j as %j', (payload, expectedManufacturer) => {
  expect(parseBarcodePayload(payload).manufacturer).toBe(expectedManufacturer);
});

test('returns any payload unchanged as rawText', () => {
  const fragment = fc.constantFrom('https://', '(01)', '(21)', '/01/', '%', '%E0', '\x1d', 'sn=', '05012345678900');
  fc.assert(
    fc.property(fc.array(fc.oneof(fragment, fc.string({ unit: 'binary' }))), (fragments) => {
      expect(parseBarcodePayload(fragments.join('')).rawText).toBe(fragments.join(''));
    }),
  );
});

describe('with matchBoiler', () => {
  let database;

  beforeAll(async () => {
    database = await createCatalogueDatabase([
      {
        id: 'worcester',
        manufacturer: 'Worcester Bosch',
        model: 'Greenstar 30Si',
        gcNumber: '47-311-92',
        barcodeCodes: ['7700000001'],
      },
      { id: 'vaillant', manufacturer: 'Vaillant', barcodeCodes: ['0010002725'] },
      { id: 'ean', barcodeCodes: ['5012345678900', '0012345678905'] },
      { id: 'operator', barcodeCodes: ['TM-COMBI-30', '3.033117'] },
    ]);
  });

  test.each([
    ['47-311-92', 'worcester'],
    ['Worcester Greenstar 30Si GC 47-311-92 S/N 12345678', 'worcester'],
    ['7700000001', 'worcester'],
    ['7 700 000 001', 'worcester'],
    ['51408600025537700000001', 'worcester'],
    ['https://example.com/register?sn=5140-860-002553-7700000001', 'worcester'],
    ['https://example.com/greenstar/7700000001.html', 'worcester'],
    ['(01)04000000000006(240)7700000001', 'worcester'],
    ['21100800100027251300000001N3', 'vaillant'],
    ['(21)21100800100027251300000001N3', 'vaillant'],
    ['5012345678900', 'ean'],
    ['0012345678905', 'ean'],
    ['012345678905', 'ean'],
    ['(01)05012345678900(21)AB123456', 'ean'],
    ['01050123456789001124013121AB123456', 'ean'],
    ['0105012345678900310300045021AB123456', 'ean'],
    ['https://example.com/01/05012345678900/21/AB123456', 'ean'],
    ['tm-combi-30', 'operator'],
    ['3033117', 'operator'],
  ])('%j identifies the model %s', async (payload, expectedId) => {
    const match = await matchBoiler(database, parseBarcodePayload(payload));

    expect(match).toMatchObject({ kind: 'EXACT', boilerModel: { id: expectedId } });
  });

  test.each(['9977000000019', 'XYZ150603772AP', 'WIFI:S:Home;T:WPA;P:example;;'])(
    '%j matches nothing',
    async (payload) => {
      expect(await matchBoiler(database, parseBarcodePayload(payload))).toEqual({ kind: 'NONE' });
    },
  );
});

test.each(['1', 'a-', 'sn ', '%41', '(01)'])('finds no GC number in 100,000 repeats of %p', (text) => {
  expect(parseBarcodePayload(text.repeat(100_000)).gcNumber).toBeNull();
});
