import { bindUnits } from '@/utils/guides/bind-units';

test('replaces only the space between a figure and its unit', () => {
  expect(bindUnits('7 to 10 mbar')).toBe('7 to 10\u00a0mbar');
});
