import fc from 'fast-check';
import { calculateGasRate } from '@/utils/gas-rate/calculate-gas-rate';

const METRIC_INPUT = {
  meterType: 'metric',
  volume: '0.030',
  durationSec: 60,
  gasType: 'natural gas',
  cvMJ: '38.76',
  expectedRate: null,
};

// Published at ianbgas.co.uk, measured on a Worcester 24i.
test('gives 27.94 kW gross and 25.17 kW net for 0.088 m³ in 122 s at 38.736 MJ/m³', () => {
  const figures = calculateGasRate({ ...METRIC_INPUT, volume: '0.088', durationSec: 122, cvMJ: '38.736' });

  expect(figures).toMatchObject({ m3PerHour: 2.6, grossKw: 27.94, netKw: 25.17 });
});

// Published at myboiler.com, as a row of its imperial chart.
test('gives 33.25 kW gross and 29.96 kW net for 1 ft³ in 33 s at 1040 Btu/ft³', () => {
  const figures = calculateGasRate({
    ...METRIC_INPUT,
    meterType: 'imperial',
    volume: 1,
    durationSec: 33,
    cvMJ: '38.750976',
  });

  expect(figures).toMatchObject({ grossKw: 33.25, netKw: 29.96 });
});

test('rounds the exact tie 66.215 up', () => {
  expect(calculateGasRate({ ...METRIC_INPUT, volume: '0.205', durationSec: 120 }).grossKw).toBe(66.22);
});

test('derives net from the unrounded gross', () => {
  // Gross is 0.646. Its rounded value, 0.65, would give 0.59.
  expect(calculateGasRate({ ...METRIC_INPUT, volume: '0.001' }).netKw).toBe(0.58);
});

test('divides LPG by 1.09', () => {
  const figures = calculateGasRate({ ...METRIC_INPUT, volume: '0.020', gasType: 'LPG', cvMJ: '95.65' });

  expect(figures).toMatchObject({ grossKw: 31.88, netKw: 29.25 });
});

test('gives the deviation from a net expected rate', () => {
  const figures = calculateGasRate({ ...METRIC_INPUT, expectedRate: { kw: 20, isGross: false } });

  expect(figures).toMatchObject({ expectedNetKw: 20, deviationPct: -12.7 });
});

test('converts a gross expected rate to net', () => {
  const figures = calculateGasRate({ ...METRIC_INPUT, expectedRate: { kw: '16.85', isGross: true } });

  expect(figures).toMatchObject({ expectedNetKw: 15.18, deviationPct: 15.01 });
});

test('gives a tiny negative deviation as 0, not negative zero', () => {
  expect(calculateGasRate({ ...METRIC_INPUT, expectedRate: { kw: '17.46', isGross: false } }).deviationPct).toBe(0);
});

describe('for any metric test', () => {
  const metricTest = fc.record({
    litres: fc.integer({ min: 1, max: 5000 }),
    tenthsOfSecond: fc.integer({ min: 1, max: 36_000 }),
    cvHundredths: fc.integer({ min: 3000, max: 4500 }),
  });
  const toInput = ({ litres, tenthsOfSecond, cvHundredths }) => ({
    ...METRIC_INPUT,
    volume: `${litres}e-3`,
    durationSec: `${tenthsOfSecond}e-1`,
    cvMJ: `${cvHundredths}e-2`,
  });

  test('net kW equals the same formula in integer arithmetic', () => {
    fc.assert(
      fc.property(metricTest, (values) => {
        const numerator = BigInt(values.litres) * BigInt(values.cvHundredths) * 1000n;
        const denominator = BigInt(values.tenthsOfSecond) * 111n;
        const expectedHundredths = (2n * numerator + denominator) / (2n * denominator);

        expect(calculateGasRate(toInput(values)).netKw).toBe(Number(expectedHundredths) / 100);
      }),
    );
  });

  test('twice the volume in twice the time gives the same figures', () => {
    fc.assert(
      fc.property(metricTest, (values) => {
        const doubledValues = { ...values, litres: 2 * values.litres, tenthsOfSecond: 2 * values.tenthsOfSecond };

        expect(calculateGasRate(toInput(doubledValues))).toEqual(calculateGasRate(toInput(values)));
      }),
    );
  });
});
