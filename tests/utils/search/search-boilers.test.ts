import { range } from 'es-toolkit';
import { buildBoilerModel } from '@/tests/support/build-boiler-model';
import { createCatalogueDatabase } from '@/tests/support/create-catalogue-database';
import { upsertBoilerModels } from '@/utils/catalogue/catalogue-repository';
import { searchBoilers } from '@/utils/search/search-boilers';

/** Each of `models` is a name, which is also its id, or a model's fields. */
async function searchIds(models, query, manufacturer = null) {
  const database = await createCatalogueDatabase(
    models.map((model) => (typeof model === 'string' ? { model } : model)),
  );
  const { boilerModels } = await searchBoilers(database, { query, manufacturer });
  return boilerModels.map((boilerModel) => boilerModel.id);
}

describe('matching', () => {
  test('requires every token', async () => {
    expect(await searchIds(['Nova 24', 'Nova 30', 'Vega 30'], 'nova 30')).toEqual(['Nova 30']);
  });

  test('matches the start of a word and not its middle', async () => {
    expect(await searchIds(['Starlight', 'Northstar'], 'star')).toEqual(['Starlight']);
  });

  test('matches the part of a word after a change of case', async () => {
    expect(await searchIds(['novaTEC 24'], 'tec')).toEqual(['novaTEC 24']);
  });

  test('ignores accents in the name', async () => {
    expect(await searchIds(['Thélia 23'], 'thelia')).toEqual(['Thélia 23']);
  });

  test('matches a boiler type that the name does not state', async () => {
    const models = [
      { model: 'Nova 24i', boilerType: 'combi' },
      { model: 'Nova 24Ri', boilerType: 'regular' },
    ];

    expect(await searchIds(models, 'nova heat only boiler')).toEqual(['Nova 24Ri']);
  });

  test('matches "lpg" with LPG models, then those of unknown fuel', async () => {
    const models = [
      { id: 'natural gas', fuel: 'natural gas' },
      { id: 'unknown', fuel: null },
      { id: 'LPG', fuel: 'LPG' },
    ];

    expect(await searchIds(models, 'lpg')).toEqual(['LPG', 'unknown']);
  });

  test('keeps its rows while "lpg" is half typed', async () => {
    expect(await searchIds(['Nova 24'], 'nova 24 lp')).toEqual(['Nova 24']);
  });

  test('ignores "ErP" when no name has it', async () => {
    expect(await searchIds(['Nova 24'], 'nova 24 erp')).toEqual(['Nova 24']);
  });

  test('requires "ErP" when a name has it', async () => {
    expect(await searchIds(['Nova 24', 'Nova 24 ErP'], 'nova 24 erp')).toEqual(['Nova 24 ErP']);
  });

  test('keeps to the chosen manufacturer', async () => {
    const models = [
      { id: 'baxi', manufacturer: 'Baxi' },
      { id: 'main', manufacturer: 'Main' },
    ];

    expect(await searchIds(models, '30', 'Main')).toEqual(['main']);
  });

  test('does not find a model by the name that it had before an update', async () => {
    const database = await createCatalogueDatabase([{ id: 'a', model: 'Nova 24' }]);

    await upsertBoilerModels(database, [buildBoilerModel({ id: 'a', model: 'Orion 24' })]);

    expect((await searchBoilers(database, { query: 'nova', manufacturer: null })).totalCount).toBe(0);
  });

  test.each(['%', '_', `'"`, '锅炉', 'constructor'])('treats %j as text', async (query) => {
    expect(await searchIds(['Nova 24'], query)).toEqual([]);
  });

  test('finds nothing for a query over 300 characters', async () => {
    expect(await searchIds(['Nova 24'], 'nova '.repeat(100_000))).toEqual([]);
  });
});

describe('ordering', () => {
  test('lists whole-token matches before prefix matches', async () => {
    expect(await searchIds(['A 240', 'Nova 24'], '24')).toEqual(['Nova 24', 'A 240']);
  });

  test('lists a size before the GC numbers that start with the same digits', async () => {
    const models = [{ model: 'Alto 24', gcNumber: '41-819-01' }, 'Nova 418'];

    expect(await searchIds(models, '418')).toEqual(['Nova 418', 'Alto 24']);
  });

  test('lists seed rows before PCDB rows', async () => {
    const models = [
      { model: 'Nova 12', source: 'pcdb' },
      { model: 'Nova 24', source: 'seed' },
    ];

    expect(await searchIds(models, 'nova')).toEqual(['Nova 24', 'Nova 12']);
  });

  test('lists sizes by value', async () => {
    expect(await searchIds(['Nova 100', 'Nova 9', 'Nova 24'], 'nova')).toEqual(['Nova 9', 'Nova 24', 'Nova 100']);
  });

  test('lists the shortest name first when the query has a size', async () => {
    expect(await searchIds(['Nova Max C24', 'Nova S24'], 'nova 24')).toEqual(['Nova S24', 'Nova Max C24']);
  });

  test('lists the common makes first for an empty query', async () => {
    const models = ['Alde', 'Baxi', 'Vaillant'].map((manufacturer) => ({ id: manufacturer, manufacturer }));

    expect(await searchIds(models, ' ')).toEqual(['Vaillant', 'Baxi', 'Alde']);
  });
});

test('returns 50 rows and counts all 87', async () => {
  const database = await createCatalogueDatabase(range(87).map((size) => ({ model: `Nova Novella ${size}` })));

  const { boilerModels, totalCount } = await searchBoilers(database, { query: 'nov', manufacturer: null });

  expect([boilerModels.length, totalCount]).toEqual([50, 87]);
});

test('suggests nothing when the correction finds nothing under the chosen manufacturer', async () => {
  const database = await createCatalogueDatabase([{ id: 'a', manufacturer: 'Vaillant' }]);

  expect((await searchBoilers(database, { query: 'valiant', manufacturer: 'Baxi' })).suggestedQuery).toBeNull();
});
