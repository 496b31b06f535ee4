import fc from 'fast-check';
import { parseDecimal } from '@/utils/text/parse-decimal';

test.each([
  ['48.104', '48.104'],
  ['00048,104', '48.104'],
  [' 100.030 ', '100.030'],
  ['.5', '0.5'],
  ['48.', '48'],
  ['000', '0'],
])('reads "%s" as %s', (text, expectedText) => {
  expect(parseDecimal(text)).toBe(expectedText);
});

test.each(['', ' ', '.', '1e3', '-1', '+1', '1.2.3', '1,234.5', '48 104', '0x10', 'NaN', 'Infinity', '1'.repeat(17)])(
  'returns null for "%s"',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test('returns null or plain decimal text for any input', () => {
  const typedText = fc.oneof(fc.string(), fc.string({ unit: fc.constantFrom(...'0123456789.,e- ') }));

  fc.assert(fc.property(typedText, (text) => /^(0|[1-9]\d*)(\.\d+)?$/.test(parseDecimal(text) ?? '0')));
});
