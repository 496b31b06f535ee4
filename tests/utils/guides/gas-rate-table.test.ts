import { buildGasRateTable, METER_TESTS } from '@/utils/guides/gas-rate-table';

const NATURAL_GAS = { gasType: 'natural gas', cvMJ: 38.76 };
const LPG = { gasType: 'LPG', cvMJ: 95.65 };

test.each([
  [{ durationSec: 60 }, NATURAL_GAS, ['0.030', '1.80', '19.38', '17.46']],
  [{ durationSec: 120 }, NATURAL_GAS, ['0.060', '1.80', '19.38', '17.46']],
  [{ durationSec: 60 }, { gasType: 'natural gas', cvMJ: 40 }, ['0.030', '1.80', '20.00', '18.02']],
  [{ durationSec: 60 }, LPG, ['0.012', '0.72', '19.13', '17.55']],
  [{ dialVolumeFt3: 1 }, NATURAL_GAS, ['40 s', '2.55', '27.44', '24.72']],
])('the table for %j and %j has the row %j', (meterTest, gas, expectedRow) => {
  expect(buildGasRateTable(meterTest, gas).rows).toContainEqual(expectedRow);
});

describe.each([NATURAL_GAS, LPG])('on $gasType', (gas) => {
  test.each(METER_TESTS)('"$label" covers 8 to 41 kW net', (meterTest) => {
    const netKws = buildGasRateTable(meterTest, gas).rows.map((cells) => Number(cells.at(-1)));

    expect(Math.min(...netKws)).toBeLessThan(8);
    expect(Math.max(...netKws)).toBeGreaterThan(41);
  });
});
