import { parsePageNumber } from '@/utils/documents/parse-page-number';

test.each([
  ['1', 1],
  ['68', 68],
  [' 07 ', 7],
])('reads %j as page %i of 68', (text, expectedPage) => {
  expect(parsePageNumber(text, 68)).toBe(expectedPage);
});

test.each(['', '0', '69', '-1', '1.5', '1e1', 'ten'])('returns null for %j in 68 pages', (text) => {
  expect(parsePageNumber(text, 68)).toBeNull();
});
