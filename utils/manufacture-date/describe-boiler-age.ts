import type { BoilerAge } from './get-boiler-age';
import { formatAge, formatManufactureMonth } from './manufacture-month';

export interface BoilerAgeDescription {
  /** Two entries have equal weight. Example: `{ madeIn: 'March 2025', age: '1 year 3 months' }`. */
  dates: { madeIn: string; age: string }[];
  /** How the date was obtained, when that limits how far it can be trusted. */
  note: string | null;
  warning: string | null;
}

type DecodedAge = Extract<BoilerAge, { kind: 'DECODED' }>;

/** The wording that the screens and the job record share. */
export function describeBoilerAge(
  { dates, isOutsideProductionYears }: DecodedAge,
  nowMs: number,
): BoilerAgeDescription {
  const evidenceName = dates[0]?.basis === 'SERIAL_NUMBER' ? 'serial number' : 'code';
  return {
    dates: dates.map((date) => ({
      madeIn: formatManufactureMonth(date) + (date.basis === 'SERIAL_NUMBER' ? ` (week ${date.week})` : ''),
      age: formatAge(date, nowMs),
    })),
    note: getNote(dates),
    warning: isOutsideProductionYears ? `Outside this model's production years – check the ${evidenceName}` : null,
  };
}

function getNote(dates: DecodedAge['dates']): string | null {
  if (dates.length > 1) return 'This code can mean either date';
  if (dates[0]?.basis === 'FACTORY_CODE_TABLE') return "Estimated from Bosch's factory code table";
  if (dates[0]?.basis === 'SERIAL_NUMBER') return 'Estimated from the serial number';
  return null;
}
