import fc from 'fast-check';
import { buildCombustionMeasurements } from '@/tests/support/job-builders';
import { calculateCombustionRatio, getLimitFlag, listReadings } from '@/utils/jobs/assess-measurements';

test.each([
  ['co', '350', null],
  ['co', '350.1', 'Above 350 ppm'],
  ['tightnessDrop', '0', null],
  ['tightnessDrop', '0,25', 'Check the permitted drop for this installation'],
  ['inletPressure', '9999', null],
])('the flag for %s = %s is %p', (id, value, expectedFlag) => {
  expect(getLimitFlag({ id, value })).toBe(expectedFlag);
});

test.each([
  ['40', '8', '0.0005', null],
  ['45', '10', '0.0005', null],
  ['364', '9,1', '0.0040', null],
  ['365', '9.1', '0.00402', 'Above 0.004 – investigate'],
  ['728', '9.1', '0.0080', 'Above 0.004 – investigate'],
  ['812', '9.1', '0.0089', 'Above 0.008 – do not leave in use without checking'],
])('the ratio for CO %s and CO₂ %s is %s with flag %p', (co, co2, value, flag) => {
  expect(calculateCombustionRatio(buildCombustionMeasurements(co, co2))).toMatchObject({ value, flag });
});

test('calculates no ratio while CO₂ is blank', () => {
  expect(calculateCombustionRatio(buildCombustionMeasurements('40', ''))).toBeNull();
});

test('flags a CO₂ of 0 instead of dividing by it', () => {
  expect(calculateCombustionRatio(buildCombustionMeasurements('40', '0')).flag).toBe('CO₂ is 0 – check the reading');
});

test('lists a value that is not a number as typed, with a flag', () => {
  expect(listReadings(buildCombustionMeasurements('4o', ''))).toEqual([
    { label: 'CO', value: '4o', flag: 'Not a number' },
  ]);
});

test('listReadings never throws', () => {
  const typedText = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d.,]{0,17}$/));
  fc.assert(
    fc.property(typedText, typedText, (co, co2) => {
      expect(() => listReadings(buildCombustionMeasurements(co, co2))).not.toThrow();
    }),
  );
});

test.each(['1,200', '1 200', '1.200'])('reads CO typed as %s as 1200 ppm', (co) => {
  expect(listReadings(buildCombustionMeasurements(co, ''))).toEqual([
    { label: 'CO', value: '1200 ppm', flag: 'Above 350 ppm' },
  ]);
});
