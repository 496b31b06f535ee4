import fc from 'fast-check';
import { decodeSerialDate } from '@/utils/manufacture-date/decode-serial-date';

const JUNE_2026_MS = new Date(2026, 5, 15).getTime();

test.each([
  ['Vaillant', '21100800100027251300000001N3', 2010, 8, 2],
  ['Vaillant', '21 10 08 0010002725 1300 000001 n3', 2010, 8, 2],
  ['Glow-worm', '21150100100156003100000002N6', 2015, 1, 1],
  ['Protherm', '21145300100088631610000006N4', 2014, 53, 12],
  ['Baxi', 'XYZ150603772AP', 2015, 6, 2],
])('dates the %s serial %s to %d, week %d', (manufacturer, serial, year, week, month) => {
  expect(decodeSerialDate(serial, manufacturer, JUNE_2026_MS)).toEqual({ basis: 'SERIAL_NUMBER', year, week, month });
});

test.each([
  ['a make with no rule', 'Potterton', 'XYZ150603772AP'],
  ["another make's layout", 'Vaillant', 'XYZ150603772AP'],
  ['a missing character', 'Vaillant', '2110080010002725130000001N3'],
  ['week 0', 'Baxi', 'XYZ150003772AP'],
  ['week 54', 'Baxi', 'XYZ155403772AP'],
  ['a future week', 'Baxi', 'XYZ263003772AP'],
  ['a year before the layout', 'Baxi', 'XYZ010603772AP'],
])('returns null for %s', (_reason, manufacturer, serial) => {
  expect(decodeSerialDate(serial, manufacturer, JUNE_2026_MS)).toBeNull();
});

test('returns the year and week that any past Vaillant serial holds', () => {
  const padNumber = (number) => String(number).padStart(2, '0');

  fc.assert(
    fc.property(fc.nat(25), fc.integer({ min: 1, max: 52 }), (shortYear, week) => {
      const serial = `21${padNumber(shortYear)}${padNumber(week)}00100027251300000001N3`;

      expect(decodeSerialDate(serial, 'Vaillant', JUNE_2026_MS)).toMatchObject({ year: 2000 + shortYear, week });
    }),
  );
});
