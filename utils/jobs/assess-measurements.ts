import Big from 'big.js';
import { compact } from 'es-toolkit/array';
import { parseDecimal } from '@/utils/text/parse-decimal';
import { hasValue, type ChecklistMeasurement } from './checklist-entry';

const PPM_PER_PERCENT = 10_000;
const CO_LIMIT_PPM = 350;
/** Highest first. */
const RATIO_LIMITS = [
  { ratio: '0.008', flag: 'Above 0.008 – do not leave in use without checking' },
  { ratio: '0.004', flag: 'Above 0.004 – investigate' },
];

/** A measurement in the wording that the screens and the job record share. */
export interface MeasurementDescription {
  label: string;
  /** With its unit. */
  value: string;
  flag: string | null;
}

/** No analyser shows ppm to three decimal places, so "1,200" is 1200. */
function parseMeasurement({ value, unit }: ChecklistMeasurement): string | null {
  return parseDecimal(unit === 'ppm' ? value.trim().replace(/^([1-9]\d?)[,. ](\d{3})$/, '$1$2') : value);
}

export function isInvalidMeasurement(measurement: ChecklistMeasurement): boolean {
  return hasValue(measurement) && parseMeasurement(measurement) === null;
}

/** Null for a measurement with no general limit, which is not a pass: the boiler's manual has the limit. */
export function getLimitFlag(measurement: ChecklistMeasurement): string | null {
  const { id } = measurement;
  const decimal = Big(parseMeasurement(measurement) ?? 0);
  if (id === 'co' && decimal.gt(CO_LIMIT_PPM)) return `Above ${CO_LIMIT_PPM} ppm`;
  if (id === 'tightnessDrop' && decimal.gt(0)) return 'Check the permitted drop for this installation';
  return null;
}

/** CO ppm / (CO₂ % × 10,000), flagged before rounding. Null unless `measurements` has both as numbers. */
export function calculateCombustionRatio(measurements: ChecklistMeasurement[]): MeasurementDescription | null {
  const findDecimal = (id: string): string | null => {
    const measurement = measurements.find((candidate) => candidate.id === id);
    return measurement ? parseMeasurement(measurement) : null;
  };
  const coPpm = findDecimal('co');
  const co2Percent = findDecimal('co2');
  if (coPpm === null || co2Percent === null) return null;

  const label = 'CO/CO₂ ratio';
  if (Big(co2Percent).eq(0)) return { label, value: 'unknown', flag: 'CO₂ is 0 – check the reading' };

  const ratio = Big(coPpm).div(Big(co2Percent).times(PPM_PER_PERCENT));
  const exceededLimit = RATIO_LIMITS.find((limit) => ratio.gt(limit.ratio));
  // A fifth place keeps 0.00401 from reading as "0.0040, above 0.004".
  const isRoundedToLimit = exceededLimit && ratio.round(4).eq(exceededLimit.ratio);
  const value = isRoundedToLimit ? ratio.toFixed(5, Big.roundUp) : ratio.toFixed(4);
  return { label, value, flag: exceededLimit?.flag ?? null };
}

function describeMeasurement(measurement: ChecklistMeasurement): MeasurementDescription {
  const { label, value, unit } = measurement;
  const decimal = parseMeasurement(measurement);
  if (decimal === null) return { label, value, flag: 'Not a number' };
  return { label, value: `${decimal} ${unit}`, flag: getLimitFlag(measurement) };
}

/** The measurements that were filled in, then the calculated ratio. */
export function listReadings(measurements: ChecklistMeasurement[]): MeasurementDescription[] {
  return compact([...measurements.filter(hasValue).map(describeMeasurement), calculateCombustionRatio(measurements)]);
}
