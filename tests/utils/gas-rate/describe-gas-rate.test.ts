import { listGasRateFlags } from '@/utils/gas-rate/describe-gas-rate';

test.each([
  [-10.01, 'warning', 'More than 10 % below the expected rate'],
  [-10, 'success', 'In tolerance'],
  [5, 'success', 'In tolerance'],
  [5.01, 'neutral', "More than 5 % high – check the manual's limit"],
  [10, 'neutral', "More than 5 % high – check the manual's limit"],
  [10.01, 'warning', 'More than 10 % above the expected rate'],
])('flags a deviation of %d as %s: %s', (deviationPct, tone, message) => {
  expect(listGasRateFlags({ grossKw: 30, deviationPct, isExpectedRateConfirmed: true })).toEqual([{ tone, message }]);
});

test('never says "In tolerance" against an unconfirmed catalogue figure', () => {
  expect(listGasRateFlags({ grossKw: 30, deviationPct: 0, isExpectedRateConfirmed: false })).toEqual([
    { tone: 'neutral', message: 'Compared with the catalogue figure – check it against the badge' },
  ]);
});

test('asks for the decimal point to be checked above 200 kW', () => {
  expect(listGasRateFlags({ grossKw: 200.01, deviationPct: null })).toEqual([
    { tone: 'warning', message: 'Check the readings and the decimal point' },
  ]);
});
