import fc from 'fast-check';
import { createMigratedDatabase } from '@/dev/fakes/create-migrated-database';
import { applySeedCatalogue } from '@/utils/catalogue/apply-seed-catalogue';
import { getSeedCatalogue } from '@/utils/catalogue/seed-catalogue';
import { searchBoilers } from '@/utils/search/search-boilers';

let database;

beforeAll(async () => {
  database = await createMigratedDatabase();
  await applySeedCatalogue(database, getSeedCatalogue());
});

function searchSeed(query) {
  return searchBoilers(database, { query, manufacturer: null });
}

test('acceptance check 1: "47-311" lists the bundled models with that GC prefix', async () => {
  const expectedModels = getSeedCatalogue().boilerModels.filter(({ gcNumber }) => gcNumber?.startsWith('47-311'));

  const { boilerModels, totalCount } = await searchSeed('47-311');

  expect(totalCount).toBe(expectedModels.length);
  expect(new Set(boilerModels.map(({ gcNumber }) => gcNumber.slice(0, 6)))).toEqual(new Set(['47-311']));
});

test.each([
  ['ecotec 831', 'ecoTEC plus 831'],
  ['eco tec plus 831', 'ecoTEC plus 831'],
  ['831 VAILLANT', 'ecoTEC plus 831'],
  ['ecoTEC plus 831 VUW GB 316/5-5', 'ecoTEC plus 831'],
  ['logic plus c30', 'Logic+ Combi C30'],
  ['logic 24 combi', 'Logic Combi 24'],
  ['Logic Max Heat² H18', 'Logic Max Heat2 H18'],
  ['25 cdi', 'Greenstar 25CDi'],
  ['greenstar 4000 30kw', 'Greenstar 4000 30kW Combi'],
  ['GR4700iW 30 C NG', 'Greenstar 4000 30kW Combi'],
  ['worcester 30i', 'Greenstar 30i ErP'],
  ['wb green star 28i jnr', 'Greenstar 28i Junior'],
  ['duotec 28 he', 'Duo-tec Combi 28 HE'],
  ['baxi 105e', 'Combi 105e'],
  ['baxi 600 combi 24', '624 Combi'],
  ['vokèra easiheat 25', 'Easi-Heat Plus 25C'],
  ['4731192', 'Greenstar 25CDi'],
  ['GC 47-311-92', 'Greenstar 25CDi'],
  ['G.C. No. 47.311.92', 'Greenstar 25CDi'],
  ['worcester 47–311–92', 'Greenstar 25CDi'],
  ['7733600062', 'Greenstar 30i System Compact ErP'],
  ['0000-618-000002-7733600062', 'Greenstar 30i System Compact ErP'],
])('%j lists %s first', async (query, expectedName) => {
  expect((await searchSeed(query)).boilerModels[0].model).toBe(expectedName);
});

test.each([
  ['glowworm', { manufacturer: 'Glow-worm' }],
  ['47 311', { gcNumber: expect.stringMatching(/^47-311/) }],
  ['ecotec pro 28 lpg', { model: 'ecoTEC pro 28', fuel: 'LPG' }],
  ['greenstar 25si', { model: 'Greenstar 25Si', fuel: 'natural gas' }],
])('%j lists first a model with %j', async (query, expectedFields) => {
  expect((await searchSeed(query)).boilerModels[0]).toMatchObject(expectedFields);
});

test.each([
  ['valiant', 'Vaillant'],
  ['worchester', 'Worcester'],
  ['gloworm 30cxi', 'Glow-worm 30cxi'],
  ['idael logic', 'Ideal logic'],
  ['greestar 27ri', 'greenstar 27ri'],
  ['eco tech 825 fault', 'eco tec 825'],
])('%j finds nothing and suggests %j', async (query, suggestedQuery) => {
  expect(await searchSeed(query)).toEqual({ boilerModels: [], totalCount: 0, suggestedQuery });
});

test.each(['47-999-99', '41-999-30', 'worcester 47-999-30', 'dishwasher', 'dishwasher 30', 'greenstar 99si'])(
  '%j finds nothing and suggests nothing',
  async (query) => {
    expect(await searchSeed(query)).toEqual({ boilerModels: [], totalCount: 0, suggestedQuery: null });
  },
);

test('finds any model by the words of its make and name in any order', async () => {
  const modelAndWords = fc.constantFrom(...getSeedCatalogue().boilerModels).chain((boilerModel) => {
    const words = `${boilerModel.manufacturer} ${boilerModel.model}`.split(' ');
    return fc.tuple(fc.constant(boilerModel), fc.shuffledSubarray(words, { minLength: words.length }));
  });
  await fc.assert(
    fc.asyncProperty(modelAndWords, async ([boilerModel, words]) => {
      expect((await searchSeed(words.join(' '))).boilerModels).toContainEqual(boilerModel);
    }),
  );
});

test('returns at most 50 rows for any text', async () => {
  const word = fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.constantFrom('gc', '47', '30', 'lpg', 'baxy'));
  await fc.assert(
    fc.asyncProperty(fc.array(word), async (words) => {
      expect((await searchSeed(words.join(' '))).boilerModels.length).toBeLessThanOrEqual(50);
    }),
  );
});
