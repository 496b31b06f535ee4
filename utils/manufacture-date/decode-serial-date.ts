import { addDays } from 'date-fns/addDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { ManufactureMonth } from './manufacture-month';
import { parseSerialNumber } from './serial-number';

export interface SerialDate extends ManufactureMonth {
  basis: 'SERIAL_NUMBER';
  week: number;
}

/** The makes whose serial numbers hold the week of manufacture, and the first year of each layout. */
export const SERIAL_DATE_RULES = [
  { manufacturer: 'Vaillant', layout: 'VAILLANT_GROUP', yearFrom: 2000 },
  { manufacturer: 'Glow-worm', layout: 'VAILLANT_GROUP', yearFrom: 2000 },
  { manufacturer: 'Baxi', layout: 'BAXI', yearFrom: 2003 },
  { manufacturer: 'Saunier Duval', layout: 'VAILLANT_GROUP', yearFrom: 2000 },
  { manufacturer: 'Protherm', layout: 'VAILLANT_GROUP', yearFrom: 2000 },
] as const;

type SerialDateRule = (typeof SERIAL_DATE_RULES)[number];

function findSerialDateRule(manufacturer: string): SerialDateRule | undefined {
  return SERIAL_DATE_RULES.find((rule) => rule.manufacturer.toLowerCase() === manufacturer.toLowerCase());
}

/** Returns null unless `serial` has this make's layout and a week that has begun. */
export function decodeSerialDate(serial: string, manufacturer: string, nowMs: number): SerialDate | null {
  const rule = findSerialDateRule(manufacturer);
  const parts = parseSerialNumber(serial);
  if (!rule || !parts || parts.layout === 'WORCESTER' || parts.layout !== rule.layout) return null;

  const { year, week } = parts;
  if (year < rule.yearFrom || week < 1 || week > 53) return null;

  // ISO 8601: week 1 holds 4 January, and a week belongs to the year of its Thursday.
  const monday = addDays(startOfISOWeek(new Date(year, 0, 4)), (week - 1) * 7);
  if (monday.getTime() > nowMs) return null;
  const thursday = addDays(monday, 3);
  const month = thursday.getFullYear() === year ? thursday.getMonth() + 1 : 12;
  return { basis: 'SERIAL_NUMBER', year, week, month };
}
