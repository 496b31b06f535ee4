import type { BoilerType, GasType } from './boiler-model';

export const FUEL_BY_WORD = new Map<string, GasType>([
  ['lpg', 'LPG'],
  ['propane', 'LPG'],
  ['ng', 'natural gas'],
  ['nat', 'natural gas'],
  ['natural', 'natural gas'],
]);

const REGULAR_TYPES: BoilerType[] = ['regular', 'regular or system'];

/** The catalogue types that each word can describe. */
export const BOILER_TYPES_BY_WORD = new Map<string, BoilerType[]>([
  ['combi', ['combi', 'cpsu']],
  ['combination', ['combi', 'cpsu']],
  ['system', ['system', 'regular or system']],
  ['regular', REGULAR_TYPES],
  ['conventional', REGULAR_TYPES],
  ['heat', REGULAR_TYPES],
  ['open', REGULAR_TYPES],
  ['vent', REGULAR_TYPES],
  ['back', ['back boiler']],
  ['bbu', ['back boiler']],
]);

/** Words that state a model's fuel or type, whether or not its name has them. */
export const FACT_WORDS = new Set([...FUEL_BY_WORD.keys(), ...BOILER_TYPES_BY_WORD.keys()]);

/** Words that never distinguish two models. */
export const FILLER_WORDS = new Set('kw gas boiler only model type condensing wall hung mounted fired'.split(' '));

/** Marks that one source prints and another omits for the same boiler. */
export const OPTIONAL_MARKS = new Set('a erp erpd he rsf uk gb vu vuw vui ov ovz remastered'.split(' '));

export const WORD_BY_ABBREVIATION = new Map([
  ['wb', 'worcester'],
  ['worcs', 'worcester'],
  ['gw', 'glowworm'],
  ['jnr', 'junior'],
  ['jr', 'junior'],
]);
