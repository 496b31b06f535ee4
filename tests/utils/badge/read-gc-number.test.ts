import { parseBadgeText } from '@/utils/badge/parse-badge-text';
import { layOutLines } from './lay-out-lines';

const readGcNumber = (...rows) => parseBadgeText(layOutLines(...rows)).gcNumber;

describe('one GC number', () => {
  test.each([
    'G.C. No. 4731192',
    'GCNo:4731192',
    'GCN04731192',
    'G.C.Ne 4731192',
    'Gas CounciNo 4731192',
    'G.C. Appliance No. 4731192',
  ])('reads the number in %s', (text) => expect(readGcNumber(text)).toBe('47-311-92'));

  test('pairs a label with the value to its right', () => {
    expect(readGcNumber('Art. No.      4712345', 'GC No.        4731192')).toBe('47-311-92');
  });

  test('pairs a label with the value below it', () => {
    expect(readGcNumber('Drawing    GC No.', '4712345    4731192')).toBe('47-311-92');
  });

  test('takes only the first number after the label', () => {
    expect(readGcNumber('GC No. 4731192 drawing 4712345')).toBe('47-311-92');
  });

  test('repairs letters that were read for digits', () => {
    expect(readGcNumber('GC No. 47-O7S-I8')).toBe('47-075-18');
  });

  test('does not repair a letter suffix into an eighth digit', () => {
    expect(readGcNumber('GC No. 47-047-06B')).toBe('47-047-06');
  });

  test('reads an unlabelled number that is grouped 2-3-2', () => {
    expect(readGcNumber('47-311-92')).toBe('47-311-92');
  });

  test("reads seven unlabelled digits that begin as the make's numbers do", () => {
    expect(readGcNumber('Worcester', '4731192')).toBe('47-311-92');
  });

  test('ignores other unlabelled digits', () => {
    expect(readGcNumber('Worcester', '4712345')).toBeNull();
  });

  test('ignores a grouped number whose label is in another box', () => {
    expect(readGcNumber('Part No.      47-123-45')).toBeNull();
  });
});

describe('a GC number for each gas', () => {
  const BOTH_NUMBERS = 'GC NUMBERS N.G. 47 311 37 L.P.G. 47 311 38';

  test.each([
    ['Set for NG 2H G20 20 mbar', '47-311-37'],
    ['SetforG3137mbar', '47-311-38'],
    ['Gas type:     Propane', '47-311-38'],
    ['Adjusted for 631 37 mbar', '47-311-38'],
    ['2H G20 20 mbar', '47-311-37'],
  ])('follows the setting "%s"', (setting, expectedGcNumber) => {
    expect(readGcNumber(BOTH_NUMBERS, setting)).toBe(expectedGcNumber);
  });

  test('reads gas names that follow their numbers', () => {
    expect(readGcNumber('GC No.  47-311-37  (NG)  47-311-38  (LPG)', 'Set for LPG')).toBe('47-311-38');
  });

  test('reads gas names from the headings of a table', () => {
    const rows = ['           G31        G20', 'Input      24 kW      24 kW', 'GC No.     4731138    4731137'];

    expect(readGcNumber(...rows, 'Set for G20')).toBe('47-311-37');
  });

  test('returns null when no setting is printed', () => {
    expect(readGcNumber(BOTH_NUMBERS)).toBeNull();
  });

  test('returns null when the gas row lists both gases', () => {
    expect(readGcNumber('Gas type   G20        G31', 'GC No.     4731137    4731138')).toBeNull();
  });

  test('returns null when a conversion sticker contradicts the setting', () => {
    expect(readGcNumber(BOTH_NUMBERS, 'Set for G20', 'Converted to LPG')).toBeNull();
  });

  test('ignores a note that conversion is possible', () => {
    expect(readGcNumber(BOTH_NUMBERS, 'Set for G20', 'Can be converted to LPG')).toBe('47-311-37');
  });

  test("returns null when only the other gas's number is legible", () => {
    expect(readGcNumber('GC No. NG 47-311-37', 'GC No. LPG 47-3', 'Set for LPG')).toBeNull();
  });
});
