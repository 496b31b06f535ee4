import fc from 'fast-check';
import { createCatalogueDatabase } from '@/tests/support/create-catalogue-database';
import { hideBoilerModels } from '@/utils/catalogue/catalogue-repository';
import { getSeedCatalogue } from '@/utils/catalogue/seed-catalogue';
import { matchBoiler } from '@/utils/match/match-boiler';
import { EMPTY_BADGE_READING } from '@/utils/scan/scan-record';

const WORCESTER = { manufacturer: 'Worcester Bosch' };
const VAILLANT = { manufacturer: 'Vaillant', model: 'ecoTEC plus 824' };
/** Real names with fictitious codes and years. */
const MODELS = [
  { ...WORCESTER, id: '25si', model: 'Greenstar 25Si', gcNumber: '47-901-11', barcodeCodes: ['7700000025'] },
  { ...WORCESTER, id: '30si', model: 'Greenstar 30Si', gcNumber: '47-901-12', barcodeCodes: ['7700000030'] },
  { ...WORCESTER, id: '25si-lpg', model: 'Greenstar 25Si', gcNumber: '47-901-21', fuel: 'LPG' },
  { ...VAILLANT, id: '824-early', gcNumber: '47-902-31', yearFrom: 2005, yearTo: 2011 },
  { ...VAILLANT, id: '824-late', gcNumber: '47-902-40', yearFrom: 2012, barcodeCodes: ['0010000824'] },
  { id: 'logic-30', manufacturer: 'Ideal', model: 'Logic Combi 30', gcNumber: '47-903-57' },
  { id: 'logic-c30', manufacturer: 'Ideal', model: 'Logic Combi C30', gcNumber: '47-904-63' },
  { id: 'logic-plus-30', manufacturer: 'Ideal', model: 'Logic+ Combi 30', gcNumber: '47-905-76' },
  { id: 'gold-24', manufacturer: 'Potterton', model: 'Gold 24', gcNumber: '47-906-88' },
  { id: 'gold-24-erp', manufacturer: 'Potterton', model: 'Gold 24 ErP', gcNumber: '47-906-88' },
  { id: 'puma', manufacturer: 'Potterton', model: 'Puma 80', gcNumber: '47-907-99' },
];

let database;

beforeAll(async () => {
  database = await createCatalogueDatabase(MODELS);
});

function matchFields(fields) {
  return matchBoiler(database, { ...EMPTY_BADGE_READING, ...fields });
}

/** Returns undefined unless the result is a pick list. */
async function listCandidates(fields) {
  return (await matchFields(fields)).candidates?.map(({ boilerModel, reason }) => `${boilerModel.id} ${reason}`);
}

test.each([
  ['a GC number alone', { gcNumber: '47 901 11' }, '25si'],
  ['a GC number with the name spelt differently', { model: 'GREENSTAR25 SI', gcNumber: '4790111' }, '25si'],
  ['a GC number with a misspelt make', { manufacturer: 'worchester', gcNumber: '47-901-11' }, '25si'],
  ['a GC number with the initials of the make', { manufacturer: 'WB', gcNumber: '47-901-11' }, '25si'],
  ["a GC number with the make's owner", { manufacturer: 'Baxi Heating UK', gcNumber: '47-907-99' }, 'puma'],
  ['a GC number with only a type code as the name', { model: 'VUW GB 246/5-5', gcNumber: '47-902-40' }, '824-late'],
  ['a GC number with an unknown product code', { gcNumber: '47-901-11', serial: '5140-860-002553-7799999999' }, '25si'],
  [
    'a GC field that picks one of two in rawText',
    { gcNumber: '47-901-21', rawText: '47-901-11\n47-901-21' },
    '25si-lpg',
  ],
  ['a GC field that corrects rawText', { gcNumber: '47-901-12', rawText: 'Greenstar 25Si\nGC 47-901-11' }, '30si'],
  [
    'a GC number with zeros for the letter O in the name',
    { model: 'L0GIC C0MBI 30', gcNumber: '47-903-57' },
    'logic-30',
  ],
  ['a GC number in rawText that the name confirms', { model: 'Puma 80', rawText: 'Puma 80\n4790799' }, 'puma'],
  ['a Worcester serial number', { serial: '5140 860 002553 7700000030' }, '30si'],
  ['a Vaillant serial number', { serial: '21150800100008241300000001N3' }, '824-late'],
  ['a product number in rawText', { rawText: 'Worcester\nProduct No  7 700 000 030\n230 V' }, '30si'],
])('returns EXACT for %s', async (_description, fields, expectedId) => {
  expect(await matchFields(fields)).toMatchObject({ kind: 'EXACT', boilerModel: { id: expectedId } });
});

test.each([
  ["a GC number misread as a sibling's", { model: 'Greenstar 30Si', gcNumber: '47-901-11' }, '30si NEAR_GC_NUMBER'],
  [
    'a name in rawText against the GC number',
    { rawText: 'Model: Greenstar 30Si\nGC 47-901-11' },
    '30si NEAR_GC_NUMBER',
  ],
  ['a GC number with one wrong digit', { gcNumber: '47-907-98' }, 'puma NEAR_GC_NUMBER'],
  ['a GC number with one digit missing', { gcNumber: '47-9?7-99' }, 'puma NEAR_GC_NUMBER'],
  ['another make', { manufacturer: 'Vaillant', gcNumber: '47-907-99' }, 'puma SAME_GC_NUMBER'],
  ['another gas', { gcNumber: '47-907-99', rawText: 'GC 47-907-99\nSet for G31 37 mbar' }, 'puma SAME_GC_NUMBER'],
  ['a size that the catalogue lacks', { model: 'Puma 100', gcNumber: '47-907-99' }, 'puma SAME_GC_NUMBER'],
  [
    'a product code with another GC number',
    { gcNumber: '41-555-55', rawText: '41-555-55\n7700000030' },
    '30si SAME_PRODUCT_CODE',
  ],
  ['two GC numbers of which one is known', { rawText: 'GC 47-907-99\nGC 41-555-55' }, 'puma SAME_GC_NUMBER'],
  ['an unlabelled number that the parser left in rawText', { rawText: 'Pump\n4790799' }, 'puma SAME_GC_NUMBER'],
  ['a name alone', { model: 'logic plus combi 30' }, 'logic-plus-30 SIMILAR_NAME'],
  ['a name without spaces', { model: 'LOGICCOMBIC30' }, 'logic-c30 SIMILAR_NAME'],
  ['a make and a size', { manufacturer: 'worc', model: '30si' }, '30si SIMILAR_NAME'],
  ['a name and a gas in rawText', { rawText: 'Greenstar 25Si\nGas type: G31' }, '25si-lpg SIMILAR_NAME'],
  [
    'a name and a serial from 2015',
    { model: 'ecoTEC plus 824', serial: '21150800199999991300000001N3' },
    '824-late SIMILAR_NAME',
  ],
  [
    'a name and a serial from 2008',
    { model: 'ecoTEC plus 824', serial: '21080800199999991300000001N3' },
    '824-early SIMILAR_NAME',
  ],
])('returns a pick list for %s', async (_description, fields, expectedFirstCandidate) => {
  expect((await listCandidates(fields))?.[0]).toBe(expectedFirstCandidate);
});

test('lists every model that shares the GC number, the best name first', async () => {
  expect(await listCandidates({ model: 'Gold 24 ErP', gcNumber: '47-906-88' })).toEqual([
    'gold-24-erp SAME_GC_NUMBER',
    'gold-24 SAME_GC_NUMBER',
  ]);
});

test('omits other sizes when a model has the name that was read', async () => {
  expect(await listCandidates({ model: 'Greenstar 30Si' })).toEqual(['30si SIMILAR_NAME']);
});

test('offers other sizes when no model has the name that was read', async () => {
  expect(await listCandidates({ model: 'Greenstar 38Si' })).toContain('30si SIMILAR_NAME');
});

test('lists both models when the GC number and the serial number disagree', async () => {
  expect(await listCandidates({ gcNumber: '47-901-11', serial: '5140-860-002553-7700000030' })).toEqual([
    '30si SAME_PRODUCT_CODE',
    '25si SAME_GC_NUMBER',
  ]);
});

test.each([
  ['Logic Combi 30', '47-905-76', 'logic-30 SIMILAR_NAME'],
  ['Logic Combi C30', '47-903-57', 'logic-c30 SIMILAR_NAME'],
])('offers the model named exactly %j beside the similar one with GC number %s', async (model, gcNumber, expected) => {
  expect(await listCandidates({ model, gcNumber })).toContain(expected);
});

test.each([
  ['an empty reading', {}],
  ['a make alone', { manufacturer: 'Ideal' }],
  ['an unknown boiler', { manufacturer: 'Remeha', model: 'Avanta 30c', gcNumber: '47-673-02' }],
  ["a GC number near another make's", { manufacturer: 'Remeha', gcNumber: '47-907-98' }],
  ['a megabyte of text in each field', { model: 'a1 '.repeat(350_000), rawText: '12345 x'.repeat(150_000) }],
])('returns NONE for %s', async (_description, fields) => {
  expect(await matchFields(fields)).toEqual({ kind: 'NONE' });
});

test('never matches a hidden model', async () => {
  const ownDatabase = await createCatalogueDatabase([{ id: 'a', gcNumber: '47-901-11', barcodeCodes: ['7700000025'] }]);
  await hideBoilerModels(ownDatabase, ['a']);

  const result = await matchBoiler(ownDatabase, {
    ...EMPTY_BADGE_READING,
    gcNumber: '47-901-11',
    serial: '7700000025',
  });

  expect(result).toEqual({ kind: 'NONE' });
});

test('never returns EXACT for arbitrary text', async () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ size: 'large' }));
  const field = fc.option(text);
  const reading = fc.record({ manufacturer: field, model: field, gcNumber: field, serial: field, rawText: text });
  await fc.assert(fc.asyncProperty(reading, async (fields) => (await matchFields(fields)).kind !== 'EXACT'));
});

describe('with the seed catalogue', () => {
  const seedModels = getSeedCatalogue().boilerModels.filter(({ gcNumber }) => gcNumber !== null);
  let seedDatabase;

  beforeAll(async () => {
    seedDatabase = await createCatalogueDatabase(getSeedCatalogue().boilerModels);
  });

  test("returns EXACT for any model's own make, name and GC number", async () => {
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...seedModels), async ({ id, manufacturer, model, gcNumber }) => {
        const result = await matchBoiler(seedDatabase, { ...EMPTY_BADGE_READING, manufacturer, model, gcNumber });
        expect(result).toMatchObject({ kind: 'EXACT', boilerModel: { id } });
      }),
    );
  });

  test.each([null, 'Thermwick'])(
    'returns NONE when only the size and type are known, with make %j',
    async (manufacturer) => {
      const reading = { ...EMPTY_BADGE_READING, manufacturer, model: 'Ember 28 Combi', gcNumber: '47-999-01' };

      expect(await matchBoiler(seedDatabase, reading)).toEqual({ kind: 'NONE' });
    },
  );

  test('never opens a model of another name when the last GC digit is misread', async () => {
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...seedModels), fc.nat(9), async ({ model, gcNumber }, digit) => {
        const reading = { ...EMPTY_BADGE_READING, model, gcNumber: gcNumber.slice(0, -1) + digit };
        expect([undefined, model]).toContain((await matchBoiler(seedDatabase, reading)).boilerModel?.model);
      }),
    );
  });
});

test('a typed GC number gives the pick list when the badge is set for another gas', async () => {
  const fields = { gcNumber: '47-901-11', rawText: 'Greenstar 25Si\nG31 37 mbar Propane' };

  expect((await matchFields(fields)).kind).toBe('CANDIDATES');
});
