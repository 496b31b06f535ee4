import fc from 'fast-check';
import { findGcNumbers, parseGcNumber } from '@/utils/catalogue/gc-number';

test.each([
  '47-311-92',
  '47–311—92',
  '47 311 92',
  '47.311.92',
  '47/311/92',
  '4731192',
  '47- 311-92',
  '47-311-92A',
  'G.C. No. 47 311 92',
  'GCNo4731192',
  'Greenstar 25 47-311-92',
])('parses %s', (text) => expect(parseGcNumber(text)).toBe('47-311-92'));

test('parses nothing from a field with two GC numbers', () => {
  expect(parseGcNumber('47-311-37 47-311-38')).toBeNull();
});

test.each([
  'GC NUMBERS N.G. 47 311 37 L.P.G. 47 311 38',
  '47 311 37 47 311 38',
  '47-311-37/47-311-38',
  '4731137\n4731138',
])('finds both numbers in %j', (text) => expect(findGcNumbers(text)).toEqual(['47-311-37', '47-311-38']));

test.each([
  ['another kind of appliance', '32-689-33'],
  ['eight digits', '41011161'],
  ['an article number', 'Art. No. 4712345'],
  ['part of an article number', '7 47 123 45 6'],
  ['a CE number', 'PIN 0085AU4712345'],
  ['a phone number', '0113 4712345'],
  ['an international phone number', '+44 113 49 60123'],
  ['a date', 'Date 41/201/19'],
  ['digits on two lines', '47\n31192'],
])('finds nothing in %s', (_description, text) => {
  expect(findGcNumbers(text)).toEqual([]);
});

test('returns only well-formed numbers for any text', () => {
  const text = fc.string({ unit: fc.constantFrom('47', '311', '92', '4', '-', ' ', '\n', 'GC', 'é') });

  fc.assert(
    fc.property(text, (value) => findGcNumbers(value).every((gcNumber) => /^4[147]-\d{3}-\d{2}$/.test(gcNumber))),
  );
});

test('finds the number in a megabyte of repetitions', () => {
  expect(findGcNumbers('47 311 92 '.repeat(100_000))).toEqual(['47-311-92']);
});
