import { placeDecimalPoint, placeEndDecimalPoint } from '@/utils/gas-rate/decimal-point';

test.each([
  ['00048104', 3, '00048.104'],
  ['48.104', 2, '481.04'],
  ['48104', 0, '48104'],
  ['7', 3, '0.007'],
])('places the point in %s with %d decimal places as %s', (reading, decimalPlaceCount, expectedReading) => {
  expect(placeDecimalPoint(reading, decimalPlaceCount)).toBe(expectedReading);
});

test.each([
  ['00048156', '48.104', '00048.156'],
  ['00048156', '48.1', '00048.156'],
  ['0004815', '48.104', null],
  ['00100020', '99.990', '00100.020'],
  ['00047156', '48.104', null],
  ['62109046', '48.104', null],
])('places the point in end digits %s after start %s as %s', (endDigits, startReading, expectedReading) => {
  expect(placeEndDecimalPoint(endDigits, startReading)).toBe(expectedReading);
});
