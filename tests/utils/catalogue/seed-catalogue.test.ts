import { readdirSync, readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { boilerModelSchema } from '@/utils/catalogue/boiler-model';
import { COMMON_MANUFACTURERS } from '@/utils/catalogue/manufacturers';
import { getSeedCatalogue } from '@/utils/catalogue/seed-catalogue';

const CREDITED_SOURCES = ['manual', 'pcdb', 'boilermanuals', 'gas-rate-calc'];
const GC_PREFIX_BY_BOILER_TYPE = { combi: '47', system: '41', regular: '41', 'back boiler': '44' };

const { boilerModels, fdRules } = getSeedCatalogue();
const csvRows = readdirSync('assets/catalogue')
  .filter((fileName) => fileName.endsWith('.csv'))
  .flatMap((fileName) => parse(readFileSync(`assets/catalogue/${fileName}`), { bom: true, columns: true }));
const sourcesById = new Map(csvRows.map((row) => [row.id, row.sources.split(' ')]));

function findIds(predicate) {
  return boilerModels.filter(predicate).map((boilerModel) => boilerModel.id);
}

/** In a three-digit number, as in "ecoTEC plus 831", the first digit is the series. */
function getKwSizes(model) {
  return model.match(/\d+/g).map((digits) => Number(digits) % 100);
}

test('has at least 700 models', () => {
  expect(boilerModels.length).toBeGreaterThanOrEqual(700);
});

test('has exactly the common manufacturers', () => {
  expect(new Set(boilerModels.map((boilerModel) => boilerModel.manufacturer))).toEqual(new Set(COMMON_MANUFACTURERS));
});

test('every row is a valid BoilerModel', () => {
  expect(findIds((boilerModel) => !boilerModelSchema.safeParse(boilerModel).success)).toEqual([]);
});

test('every row names credited sources', () => {
  expect(findIds(({ id }) => sourcesById.get(id).some((source) => !CREDITED_SOURCES.includes(source)))).toEqual([]);
});

test('no two rows share a GC number and a fuel', () => {
  const keys = boilerModels.filter(({ gcNumber }) => gcNumber).map(({ gcNumber, fuel }) => `${gcNumber} ${fuel}`);

  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('every GC number has the usual prefix for its boiler type', () => {
  expect(
    findIds(({ gcNumber, boilerType }) => gcNumber && !gcNumber.startsWith(GC_PREFIX_BY_BOILER_TYPE[boilerType])),
  ).toEqual([]);
});

test('no model name contains its make or fuel', () => {
  expect(findIds(({ manufacturer, model }) => model.includes(manufacturer) || /\b(LPG|NG)\b/.test(model))).toEqual([]);
});

test('every expectedNetKw is from a manual or within -3 % to +6 % of the size in the name', () => {
  const ids = findIds(
    ({ id, model, expectedNetKw }) =>
      expectedNetKw !== null &&
      !sourcesById.get(id).includes('manual') &&
      !getKwSizes(model).some((sizeKw) => expectedNetKw >= sizeKw * 0.97 && expectedNetKw <= sizeKw * 1.06),
  );

  expect(ids).toEqual([]);
});

test('every expectedNetKw exceeds the heating output', () => {
  expect(findIds(({ expectedNetKw, maxKw }) => expectedNetKw !== null && expectedNetKw <= maxKw)).toEqual([]);
});

test('every fdRuleId names a bundled FD rule', () => {
  expect(findIds(({ fdRuleId }) => fdRuleId !== null && !fdRules.some((rule) => rule.id === fdRuleId))).toEqual([]);
});

test.each([
  ['47-044-41', { model: 'ecoTEC plus 831' }],
  ['47-349-16', { model: 'Logic+ Combi C30' }],
  ['47-311-92', { model: 'Greenstar 25CDi' }],
  ['47-800-32', { model: 'Greenstar 4000 30kW Combi' }],
  ['47-406-60', { barcodeCodes: ['7733600012'] }],
])('lists %s with %j', (gcNumber, expectedFacts) => {
  expect(boilerModels.find((boilerModel) => boilerModel.gcNumber === gcNumber)).toMatchObject(expectedFacts);
});
