import type { BoilerType, GasType } from './boiler-model';

export const FUEL_BY_WORD = new Map<string, GasType>([
  ['lpg', 'LPG'],
  ['propane', 'LPG'],
  ['ng', 'natural gas'],
  ['nat', 'natural gas'],
  ['natural', 'natural gas'],
]);

/** The catalogue types that each word can describe. */
export const BOILER_TYPES_BY_WORD = new Map<string, BoilerType[]>([
  ['combi', ['combi', 'cpsu']],
  ['combination', ['combi', 'cpsu']],
  ['system', ['system', 'regular or system']],
  ['regular', ['regular', 'regular or system']],
  ['conventional', ['regular', 'regular or system']],
  ['heat', ['regular', 'regular or system']],
]);

/** Words that never distinguish two models. */
export const FILLER_WORDS = new Set('kw gas boiler only model type condensing wall hung mounted fired'.split(' '));

/** Marks that one source prints and another omits for the same boiler. */
export const OPTIONAL_MARKS = new Set('a erp erpd he rsf uk gb vu vuw vui ov ovz'.split(' '));
