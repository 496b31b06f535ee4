import { mapValues } from 'es-toolkit';
import type { BoilerType, GasType } from '@/utils/catalogue/boiler-model';
import { findGcNumbers } from '@/utils/catalogue/gc-number';
import { type BoilerModelFacts, getFdRuleId, isOrdered, type ParsedRow } from './catalogue-file';
import { collapseWhitespace } from './normalize-text';
import { getPcdbNames } from './pcdb-names';

const FIELD_COUNT = 61;
const INDEX_BY_FIELD = {
  productIndex: 0,
  status: 2,
  brand: 5,
  modelName: 6,
  qualifier: 7,
  boilerId: 8,
  firstYear: 9,
  finalYear: 10,
  fuel: 11,
  mainType: 14,
  lowerOutputKw: 21,
  upperOutputKw: 22,
};
const NORMAL_STATUS = '0';

const FUEL_BY_CODE = new Map<string, GasType>([
  ['1', 'natural gas'],
  ['2', 'LPG'],
]);

const BOILER_TYPE_BY_CODE = new Map<string, BoilerType>([
  ['1', 'regular or system'],
  ['2', 'combi'],
  ['3', 'cpsu'],
]);

/** Reads one line of the PCDB's boiler table, whose fields are never quoted. */
export function parsePcdbRow(line: string): ParsedRow {
  const values = line.split(',');
  if (values.length !== FIELD_COUNT) return skipRow(`expected ${FIELD_COUNT} fields, found ${values.length}`);

  const fields = mapValues(INDEX_BY_FIELD, (index) => collapseWhitespace(values[index] ?? ''));
  const fuel = FUEL_BY_CODE.get(fields.fuel);
  if (fields.status !== NORMAL_STATUS) return skipRow('illustrative or invalid entry');
  if (!fuel) return skipRow('not a natural gas or LPG boiler');
  if (!/^\d+$/.test(fields.productIndex)) return skipRow('the product index is not a number');

  const { manufacturer, model } = getPcdbNames(fields);
  if (manufacturer === '' || model === '') return skipRow('the brand or the model name is empty');

  return {
    kind: 'MODEL',
    boilerModel: {
      id: `pcdb-${fields.productIndex}`,
      manufacturer,
      model,
      // The boiler ID is free text, and often holds an article number instead.
      gcNumber: findGcNumbers(fields.boilerId)[0] ?? null,
      fuel,
      boilerType: BOILER_TYPE_BY_CODE.get(fields.mainType) ?? null,
      ...parseOutputRange(fields.lowerOutputKw, fields.upperOutputKw),
      // The PCDB has no heat input.
      expectedNetKw: null,
      ...parseProductionYears(fields.firstYear, fields.finalYear),
      barcodeCodes: [],
      fdRuleId: getFdRuleId(manufacturer),
    },
  };
}

function skipRow(reason: string): ParsedRow {
  return { kind: 'SKIPPED', reason };
}

/** The two outputs differ only on a range-rated boiler. When they are equal, the minimum is unknown. */
function parseOutputRange(lowerField: string, upperField: string): Pick<BoilerModelFacts, 'minKw' | 'maxKw'> {
  const lowerKw = parseKw(lowerField);
  const maxKw = parseKw(upperField);
  return { minKw: lowerKw !== null && maxKw !== null && lowerKw < maxKw ? lowerKw : null, maxKw };
}

/** Returns null for "", "0" and ">70kW". */
function parseKw(field: string): number | null {
  const kw = Number(field);
  return Number.isFinite(kw) && kw > 0 ? kw : null;
}

/** When production ends before it starts, either year may be the wrong one, so both are unknown. */
function parseProductionYears(firstField: string, finalField: string): Pick<BoilerModelFacts, 'yearFrom' | 'yearTo'> {
  const yearFrom = parseYear(firstField);
  const yearTo = parseYear(finalField);
  return isOrdered(yearFrom, yearTo) ? { yearFrom, yearTo } : { yearFrom: null, yearTo: null };
}

/** Returns null for "", "obsolete" and "current"; many discontinued models are still marked "current". */
function parseYear(field: string): number | null {
  return /^\d{4}$/.test(field) ? Number(field) : null;
}
