import type { FdRule } from './fd-rule';

/**
 * The code table is Bosch's, published for its Junkers brand up to 2020 and extended here to 2029.
 * Worcester has not confirmed it. See docs/calculations.md.
 */
export const WORCESTER_FD_RULE: FdRule = {
  id: 'worcester-bosch',
  manufacturer: 'Worcester Bosch',
  digits: 3,
  yearDigitIndex: 0,
  monthDigits: [1, 2],
  factoryCodeTable: [
    { yearFrom: 1990, yearTo: 1999, monthCodes: [61, 62, 63, 64, 65, 66, 67, 68, 69, 70, 71, 72] },
    { yearFrom: 2000, yearTo: 2009, monthCodes: [81, 82, 83, 84, 85, 86, 87, 88, 89, 90, 91, 92] },
    { yearFrom: 2010, yearTo: 2013, monthCodes: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] },
    { yearFrom: 2014, yearTo: 2019, monthCodes: [17, 18, 19, 20, 53, 54, 55, 56, 57, 58, 59, 60] },
    { yearFrom: 2020, yearTo: 2029, monthCodes: [37, 38, 39, 40, 73, 74, 75, 76, 77, 78, 79, 80] },
  ],
  updatedAt: '2027-01-07T00:00:00.000Z',
};
