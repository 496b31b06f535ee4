import { parseBadgeText } from '@/utils/badge/parse-badge-text';
import { layOutLines } from './lay-out-lines';

const readSerial = (rows, barcodePayloads) => parseBadgeText(layOutLines(...rows), barcodePayloads).serial;

describe('a printed serial', () => {
  test.each([
    ['Serial No. ABC 123456 789', 'ABC 123456 789'],
    ['S/N:      20505016', '20505016'],
    ['SER. N0. 20505016 Date 01-02-20', '20505016'],
    ['Serial No. CE123456789', 'CE123456789'],
    ['7849632612635557', '7849632612635557'],
    ['5140 860 OO2553 7724446088', '5140-860-002553-7724446088'],
    ['21111800100701323100083558NO', '21111800100701323100083558N0'],
    ['Serial-no. 5GG1935966498S', 'SGG193596649BS'],
  ])('reads "%s" as %s', (text, expectedSerial) => {
    expect(readSerial([text])).toBe(expectedSerial);
  });

  test('pairs a label with a value that is centred below it', () => {
    expect(readSerial(['SERIAL                        BATCH', '        FY099771595           4774063'])).toBe(
      'FY099771595',
    );
  });

  test("returns null when a serial in the make's format has lost digits", () => {
    expect(readSerial(['Vaillant', 'Serial No. 21111300100992543'])).toBeNull();
  });

  test('does not take a phone number', () => {
    expect(readSerial(['0306 999 0123'])).toBeNull();
  });
});

describe('a barcode in the photo', () => {
  test('replaces a misread serial', () => {
    expect(readSerial(['S/N 20585016'], ['20505016'])).toBe('20505016');
  });

  test('keeps the printed grouping when they agree', () => {
    expect(readSerial(['S/N ABC 123456'], ['ABC123456'])).toBe('ABC 123456');
  });

  test('identifies an unlabelled serial', () => {
    expect(readSerial(['VG001534938'], ['VG001534938'])).toBe('VG001534938');
  });

  test.each(['https://example.com/p?sn=AB123456', '(01)05012345678900(21)AB123456'])(
    'gives the serial field of %s',
    (payload) => {
      expect(readSerial([], [payload])).toBe('AB123456');
    },
  );

  test.each(['https://example.com/register/9876543', '1C45C2009BB6'])('is ignored when it holds %s', (payload) => {
    expect(readSerial(['S/N 20505016'], [payload])).toBe('20505016');
  });

  test('is ignored when it is an EAN code', () => {
    expect(readSerial(['5012345678900'], ['5012345678900'])).toBeNull();
  });
});
