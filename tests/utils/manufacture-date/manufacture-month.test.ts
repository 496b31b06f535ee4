import { formatAge } from '@/utils/manufacture-date/manufacture-month';

test.each([
  [2026, 6, 'Under 1 month'],
  [2026, 5, '1 month'],
  [2025, 6, '1 year'],
  [2025, 3, '1 year 3 months'],
  [2005, 7, '20 years 11 months'],
])('gives the age of %d-%d in June 2026 as "%s"', (year, month, expectedAge) => {
  expect(formatAge({ year, month }, new Date(2026, 5, 1).getTime())).toBe(expectedAge);
});
