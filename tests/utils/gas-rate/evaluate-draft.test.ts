import fc from 'fast-check';
import { buildGasRateDraft } from '@/tests/support/build-gas-rate-draft';
import { listGasRateFacts } from '@/utils/gas-rate/describe-gas-rate';
import { evaluateDraft } from '@/utils/gas-rate/evaluate-draft';

const READINGS = { startReading: '100.000', endReading: '100.030' };
const NOT_A_NUMBER = 'Enter a number of 0 or more, with one decimal point at most';

test('reads a decimal comma and leading zeros as the same reading', () => {
  const { result } = evaluateDraft(buildGasRateDraft({ startReading: '00048,104', endReading: '48.134' }));

  expect(result).toMatchObject({ startReading: '48.104', grossKw: 19.38 });
});

test.each([
  ['startReading', '', 'Enter the start reading'],
  ['startReading', '1e3', NOT_A_NUMBER],
  ['startReading', '-1', NOT_A_NUMBER],
  ['endReading', '1.2.3', NOT_A_NUMBER],
  ['endReading', '', 'Enter the end reading'],
  ['endReading', '99.999', 'End reading must exceed start'],
  ['endReading', '100', 'No gas flow recorded'],
  ['durationSec', '', 'Enter the duration, or time the test'],
  ['durationSec', '0', 'Duration must be between 0.1 and 3600 seconds'],
  ['durationSec', '3601', 'Duration must be between 0.1 and 3600 seconds'],
  ['durationSec', '60.25', 'Enter seconds to one decimal place, such as 61.5'],
])('gives a message and no result when %s is "%s"', (fieldName, text, expectedMessage) => {
  const draft = buildGasRateDraft({ ...READINGS, [fieldName]: text });

  expect(evaluateDraft(draft)).toEqual({ result: null, errors: { [fieldName]: expectedMessage } });
});

test.each([
  [{ cvMJ: '29.99' }, { cvMJ: 'Calorific value must be between 30 and 45' }],
  [{ cvMJ: '45.01' }, { cvMJ: 'Calorific value must be between 30 and 45' }],
  [{ gasType: 'LPG', cvMJ: '38.76' }, { cvMJ: 'Calorific value must be between 85 and 105' }],
  [{ gasType: null }, { gasType: 'Choose the gas type' }],
  [{ expectedKw: '0' }, { expectedKw: 'Expected rate must be 0.1 kW or more' }],
  [{ meterType: 'imperial', isTestDial: true }, { dialVolumeFt3: 'Choose the test dial size' }],
])('gives a message and no result for %j', (overrides, expectedErrors) => {
  expect(evaluateDraft(buildGasRateDraft(READINGS, overrides))).toEqual({ result: null, errors: expectedErrors });
});

test('a test dial result has no readings', () => {
  const draft = buildGasRateDraft(READINGS, { meterType: 'imperial', isTestDial: true, dialVolumeFt3: 2 });

  expect(evaluateDraft(draft).result).toMatchObject({
    startReading: null,
    endReading: null,
    dialVolumeFt3: 2,
    grossKw: 36.59,
  });
});

test('no typed text gives NaN or Infinity', () => {
  const text = fc.string({ unit: fc.constantFrom(...'000123456789.,'), maxLength: 4 });

  fc.assert(
    fc.property(text, text, text, text, (startReading, endReading, durationSec, expectedKw) => {
      const { result } = evaluateDraft(buildGasRateDraft({ startReading, endReading, durationSec }, { expectedKw }));

      expect(JSON.stringify(result && listGasRateFacts(result))).not.toMatch(/NaN|Infinity/);
    }),
    { numRuns: 2000 },
  );
});
