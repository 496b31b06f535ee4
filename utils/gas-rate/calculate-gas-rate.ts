import Big from 'big.js';
import type { GasType } from '@/utils/catalogue/boiler-model';
import { GAS_PROPERTIES } from './gas-properties';
import type { GasRateResult, MeterType } from './gas-rate-test';

const CUBIC_METRES_PER_UNIT: Record<MeterType, string> = { metric: '1', imperial: '0.0283168' };
const SECONDS_PER_HOUR = 3600;
const MJ_PER_KWH = '3.6';

/** Its only inexact operation is division, which rounds half up to two decimal places. */
const Decimal = Big();
Decimal.DP = 2;
Decimal.RM = Big.roundHalfUp;

export interface GasRateInput {
  meterType: MeterType;
  /** In the meter's unit. */
  volume: Big.BigSource;
  /** Greater than 0. */
  durationSec: Big.BigSource;
  gasType: GasType;
  cvMJ: Big.BigSource;
  /** The badge's maximum heat input; `kw` is greater than 0. */
  expectedRate: { kw: Big.BigSource; isGross: boolean } | null;
}

export type GasRateFigures = Pick<GasRateResult, 'm3PerHour' | 'grossKw' | 'netKw' | 'expectedNetKw' | 'deviationPct'>;

/**
 * m³/h = m³ × 3600 / seconds; gross kW = m³/h × CV / 3.6; net kW = gross kW / divisor.
 * Each figure is one division of two exact products, so it is rounded once.
 */
export function calculateGasRate(input: GasRateInput): GasRateFigures {
  const { meterType, volume, durationSec, gasType, cvMJ, expectedRate } = input;
  const { grossToNetDivisor } = GAS_PROPERTIES[gasType];

  const flowNumerator = Decimal(volume).times(CUBIC_METRES_PER_UNIT[meterType]).times(SECONDS_PER_HOUR);
  const kwNumerator = flowNumerator.times(cvMJ);
  const grossDenominator = Decimal(durationSec).times(MJ_PER_KWH);
  const netDenominator = grossDenominator.times(grossToNetDivisor);
  const rates = {
    m3PerHour: flowNumerator.div(durationSec).toNumber(),
    grossKw: kwNumerator.div(grossDenominator).toNumber(),
    netKw: kwNumerator.div(netDenominator).toNumber(),
  };
  if (!expectedRate) return { ...rates, expectedNetKw: null, deviationPct: null };

  const expectedNumerator = (expectedRate.isGross ? grossDenominator : netDenominator).times(expectedRate.kw);
  const deviation = kwNumerator.minus(expectedNumerator).times(100).div(expectedNumerator);
  return {
    ...rates,
    expectedNetKw: Decimal(expectedRate.kw)
      .div(expectedRate.isGross ? grossToNetDivisor : 1)
      .toNumber(),
    // A small negative deviation rounds to negative zero.
    deviationPct: deviation.eq(0) ? 0 : deviation.toNumber(),
  };
}
