import fc from 'fast-check';
import { decodeFdCode } from '@/utils/manufacture-date/decode-fd-code';
import { WORCESTER_FD_RULE } from '@/utils/manufacture-date/worcester-fd-rule';

const JUNE_2026_MS = new Date(2026, 5, 15).getTime();

function decodeInJune2026(code, productionYears = null) {
  return decodeFdCode(code, WORCESTER_FD_RULE, productionYears, JUNE_2026_MS);
}

test.each([
  ['503', 2025, 3, 'MONTH_DIGITS'],
  ['606', 2026, 6, 'MONTH_DIGITS'],
  ['607', 2016, 7, 'MONTH_DIGITS'],
  ['872', 1998, 12, 'FACTORY_CODE_TABLE'],
  ['583', 2005, 3, 'FACTORY_CODE_TABLE'],
  ['620', 2016, 4, 'FACTORY_CODE_TABLE'],
  ['957', 2019, 9, 'FACTORY_CODE_TABLE'],
  ['073', 2020, 5, 'FACTORY_CODE_TABLE'],
])('decodes %s as %d-%d by %s', (code, year, month, basis) => {
  expect(decodeInJune2026(code).dates).toEqual([{ year, month, basis }]);
});

test("gives both dates for 103, the month digits' first", () => {
  expect(decodeInJune2026('103').dates).toMatchObject([
    { year: 2021, month: 3 },
    { year: 2011, month: 3 },
  ]);
});

test('gives one date when the production years make both rules agree', () => {
  expect(decodeInJune2026('103', { yearFrom: 2007, yearTo: 2015 }).dates).toEqual([
    { year: 2011, month: 3, basis: 'MONTH_DIGITS' },
  ]);
});

test('drops a date before the first production year', () => {
  expect(decodeInJune2026('103', { yearFrom: 2015, yearTo: null }).dates).toMatchObject([{ year: 2021 }]);
});

test('gives the dates as without a model when none is in its production years', () => {
  expect(decodeInJune2026('957', { yearFrom: 2005, yearTo: 2007 })).toMatchObject({
    dates: [{ year: 2019 }],
    isOutsideProductionYears: true,
  });
});

test.each(['500', '513', '514', '550', '599'])('returns INVALID_CODE for %s, which neither rule knows', (code) => {
  expect(decodeInJune2026(code)).toEqual({ kind: 'INVALID_CODE' });
});

test('returns INVALID_CODE when the only date is in the future', () => {
  expect(decodeInJune2026('680')).toEqual({ kind: 'INVALID_CODE' });
});

test('returns INVALID_CODE for a code from the 1980s', () => {
  expect(decodeInJune2026('543')).toEqual({ kind: 'INVALID_CODE' });
});

test.each(['', '50', '5033', '5O3', '5 3', '-03'])(
  'returns INVALID_CODE for "%s", which is not three digits',
  (code) => {
    expect(decodeInJune2026(code)).toEqual({ kind: 'INVALID_CODE' });
  },
);

test("follows the rule's own code table", () => {
  const monthCodes = [21, 22, 23, 24, 25, 26, 27, 28, 29, 30, 31, 32];
  const rule = { ...WORCESTER_FD_RULE, factoryCodeTable: [{ yearFrom: 2020, yearTo: 2029, monthCodes }] };

  expect(decodeFdCode('425', rule, null, JUNE_2026_MS).dates).toMatchObject([{ year: 2024, month: 5 }]);
});

describe('for any code', () => {
  const anyCode = fc.nat(999).map((number) => String(number).padStart(3, '0'));
  const anyNow = fc.date({ min: new Date(2020, 0), max: new Date(2045, 0), noInvalidDate: true });
  const listDates = (code, now) => decodeFdCode(code, WORCESTER_FD_RULE, null, now.getTime()).dates ?? [];

  test('no date is in the future', () => {
    fc.assert(
      fc.property(anyCode, anyNow, (code, now) =>
        listDates(code, now).every(({ year, month }) => new Date(year, month - 1) <= now),
      ),
    );
  });

  test("each year ends in the code's first digit", () => {
    fc.assert(
      fc.property(anyCode, anyNow, (code, now) =>
        listDates(code, now).every(({ year }) => year % 10 === Number(code[0])),
      ),
    );
  });
});
