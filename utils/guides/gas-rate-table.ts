import { range } from 'es-toolkit';
import type { GasType } from '@/utils/catalogue/boiler-model';
import { calculateGasRate, type GasRateFigures } from '@/utils/gas-rate/calculate-gas-rate';
import type { GasRateDraft } from '@/utils/gas-rate/gas-rate-draft';
import { TEST_DIAL_VOLUMES_FT3 } from '@/utils/gas-rate/gas-rate-test';
import type { TimerDurationSec } from '@/utils/settings/settings';
import type { GuideTable } from './guide';

/** The tables cover this range of net heat input. */
const MIN_NET_KW = 6;
const MAX_NET_KW = 45;

/** Either step is a little over 1 kW. */
const LITRES_PER_MINUTE_STEP: Record<GasType, number> = { 'natural gas': 2, LPG: 1 };
const MAX_LITRES_PER_MINUTE = 100;

/** A second matters less as the turn gets slower, so the steps widen. */
const TURN_DURATIONS_SEC = [
  range(5, 30),
  range(30, 60, 2),
  range(60, 120, 5),
  range(120, 240, 10),
  range(240, 600, 20),
  range(600, 2101, 100),
].flat();

export type MeterTest = { label: string } & ({ durationSec: number } | { dialVolumeFt3: number });

export const METRIC_TESTS: Record<TimerDurationSec, MeterTest> = {
  60: { label: 'Metric, 1 minute', durationSec: 60 },
  120: { label: 'Metric, 2 minutes', durationSec: 120 },
};

export const METER_TESTS: MeterTest[] = [
  ...Object.values(METRIC_TESTS),
  ...TEST_DIAL_VOLUMES_FT3.map((dialVolumeFt3) => ({ label: `Imperial, ${dialVolumeFt3} ft³ dial`, dialVolumeFt3 })),
];

export function getMeterTest({ meterType, dialVolumeFt3, timerDurationSec }: GasRateDraft): MeterTest {
  const dialTest = METER_TESTS.find((test) => 'dialVolumeFt3' in test && test.dialVolumeFt3 === (dialVolumeFt3 ?? 1));
  return meterType === 'imperial' && dialTest ? dialTest : METRIC_TESTS[timerDurationSec];
}

interface Gas {
  gasType: GasType;
  cvMJ: number;
}

function buildTable(measuredColumn: string, entries: (GasRateFigures & { measured: string })[]): GuideTable {
  return {
    columns: [measuredColumn, 'm³/h', 'Gross kW', 'Net kW'],
    rows: entries
      .filter(({ netKw }) => netKw >= MIN_NET_KW && netKw <= MAX_NET_KW)
      .map(({ measured, m3PerHour, grossKw, netKw }) => [
        measured,
        ...[m3PerHour, grossKw, netKw].map((figure) => figure.toFixed(2)),
      ]),
  };
}

/** Heat input by the volume that a metric meter passes in `durationSec`, which is a whole number of minutes. */
function buildMetricTable(gas: Gas, durationSec: number): GuideTable {
  const entries = range(0, MAX_LITRES_PER_MINUTE, LITRES_PER_MINUTE_STEP[gas.gasType]).map((litresPerMinute) => {
    const volume = ((litresPerMinute / 1000) * (durationSec / 60)).toFixed(3);
    const figures = calculateGasRate({ ...gas, meterType: 'metric', volume, durationSec, expectedRate: null });
    return { measured: volume, ...figures };
  });
  return buildTable(`m³ in ${durationSec} s`, entries);
}

/** Heat input by the time that one turn of an imperial meter's test dial takes. */
function buildTestDialTable(gas: Gas, dialVolumeFt3: number): GuideTable {
  const entries = TURN_DURATIONS_SEC.map((durationSec) => ({
    measured: `${durationSec} s`,
    ...calculateGasRate({ ...gas, meterType: 'imperial', volume: dialVolumeFt3, durationSec, expectedRate: null }),
  }));
  return buildTable(`${dialVolumeFt3} ft³ turn`, entries);
}

export function buildGasRateTable(test: MeterTest, gas: Gas): GuideTable {
  return 'durationSec' in test ? buildMetricTable(gas, test.durationSec) : buildTestDialTable(gas, test.dialVolumeFt3);
}
