import type { GasType } from '@/utils/catalogue/boiler-model';
import type { Fact } from '@/utils/text/fact';
import { GAS_PROPERTIES } from './gas-properties';
import type { GasRateResult, MeterType } from './gas-rate-test';

export const METER_UNITS: Record<MeterType, string> = { metric: 'm³', imperial: 'ft³' };

const MIN_PLAUSIBLE_KW = 1;
const MAX_PLAUSIBLE_KW = 200;
const TOLERANCE_PCT = 10;
const HIGH_ADVISORY_PCT = 5;

export interface GasRateFlag {
  tone: 'success' | 'neutral' | 'warning';
  message: string;
}

export function formatKw(kw: number): string {
  return `${kw.toFixed(2)} kW`;
}

/** The verdicts on a result, in the wording that the screens and the job record share. */
export function listGasRateFlags(result: GasRateResult, boilerFuel: GasType | null | undefined): GasRateFlag[] {
  const flags: GasRateFlag[] = [];
  if (result.grossKw > MAX_PLAUSIBLE_KW) {
    flags.push({ tone: 'warning', message: 'Check the readings and the decimal point' });
  }
  if (result.grossKw < MIN_PLAUSIBLE_KW)
    flags.push({ tone: 'warning', message: 'Check the readings and the meter type' });
  if (boilerFuel && boilerFuel !== result.gasType) {
    flags.push({ tone: 'warning', message: `Rated as ${result.gasType}, but this model is listed for ${boilerFuel}` });
  }
  if (result.deviationPct !== null) flags.push(getDeviationFlag(result.deviationPct, result.isExpectedRateConfirmed));
  return flags;
}

function getDeviationFlag(deviationPct: number, isConfirmed: boolean): GasRateFlag {
  if (Math.abs(deviationPct) > TOLERANCE_PCT) {
    const direction = deviationPct > 0 ? 'above' : 'below';
    const reference = isConfirmed ? 'the expected rate' : 'the catalogue figure – check the badge';
    return { tone: 'warning', message: `More than 10 % ${direction} ${reference}` };
  }
  if (deviationPct > HIGH_ADVISORY_PCT) {
    return { tone: 'neutral', message: "More than 5 % high – check the manual's limit" };
  }
  if (isConfirmed) return { tone: 'success', message: 'In tolerance' };
  return { tone: 'neutral', message: 'Compared with the catalogue figure – check it against the badge' };
}

/** Every figure of a result except net kW, outputs first. A figure that the test lacks has a null value. */
export function listGasRateFacts(result: GasRateResult): Fact[] {
  const { startReading, endReading, dialVolumeFt3, expectedNetKw, deviationPct } = result;
  const unit = METER_UNITS[result.meterType];
  return [
    { label: 'Gross', value: formatKw(result.grossKw) },
    { label: 'Gas flow', value: `${result.m3PerHour.toFixed(2)} m³/h` },
    {
      label: result.isExpectedRateConfirmed ? 'Expected net' : 'Catalogue figure',
      value: expectedNetKw === null ? null : formatKw(expectedNetKw),
    },
    { label: 'Deviation', value: deviationPct === null ? null : formatDeviation(deviationPct) },
    { label: 'Start', value: startReading === null ? null : `${startReading} ${unit}` },
    { label: 'End', value: endReading === null ? null : `${endReading} ${unit}` },
    { label: 'Test dial', value: dialVolumeFt3 === null ? null : `${dialVolumeFt3} ${unit}` },
    { label: 'Duration', value: `${result.durationSec} s` },
    { label: GAS_PROPERTIES[result.gasType].label, value: `${result.cvMJ} MJ/m³` },
  ];
}

function formatDeviation(deviationPct: number): string {
  if (deviationPct === 0) return '0.00 %';
  return `${deviationPct > 0 ? '+' : '−'}${Math.abs(deviationPct).toFixed(2)} %`;
}
