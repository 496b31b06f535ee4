import { getLiteratureUrl } from '@/utils/catalogue/literature-urls';

test('returns the manuals page for any spelling of a make', () => {
  expect(getLiteratureUrl('ideal boilers')).toBe('https://idealheating.com/tech-hub/literature');
});

test('returns null for a make with no known page', () => {
  expect(getLiteratureUrl('Testmake')).toBeNull();
});
