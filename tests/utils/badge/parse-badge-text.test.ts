import fc from 'fast-check';
import { parseBadgeText } from '@/utils/badge/parse-badge-text';
import { layOutLines } from './lay-out-lines';

const parseRows = (...rows) => parseBadgeText(layOutLines(...rows));
const transformLines = (lines, transformPoint) =>
  lines.map(({ text, corners }) => ({ text, corners: corners.map(transformPoint) }));

const BADGE_LINES = layOutLines(
  'WORCESTER                     FD 655',
  'Model                         Greenstar 30i ErP',
  'Article number                4712345',
  'Gas Council No.               4740662',
  'Serial number                 48643460',
);
const EXPECTED_FIELDS = {
  manufacturer: 'Worcester Bosch',
  model: 'Greenstar 30i ErP',
  gcNumber: '47-406-62',
  serial: '48643460',
  fdCode: '655',
};

describe('geometry', () => {
  test('reads every field of an upright badge', () => {
    expect(parseBadgeText(BADGE_LINES)).toMatchObject(EXPECTED_FIELDS);
  });

  test('returns rawText as rows in reading order', () => {
    expect(parseBadgeText(layOutLines('one     two', 'three').reverse()).rawText).toBe('one  two\nthree');
  });

  test('gives the same reading for any order of lines', () => {
    const shuffledLines = fc.shuffledSubarray(BADGE_LINES, { minLength: BADGE_LINES.length });

    fc.assert(
      fc.property(shuffledLines, (lines) => expect(parseBadgeText(lines)).toEqual(parseBadgeText(BADGE_LINES))),
    );
  });

  test('gives the same reading at any angle', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 359 }), (degrees) => {
        const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
        const lines = transformLines(BADGE_LINES, ({ x, y }) => ({ x: x * cos - y * sin, y: x * sin + y * cos }));

        expect(parseBadgeText(lines)).toEqual(parseBadgeText(BADGE_LINES));
      }),
    );
  });

  test('gives the same reading when perspective fans the rows out', () => {
    const lines = transformLines(BADGE_LINES, ({ x, y }) => ({ x, y: (y - 70) * (1 + x / 800) }));

    expect(parseBadgeText(lines)).toEqual(parseBadgeText(BADGE_LINES));
  });

  test('pairs a label with the next line when the engine gives no boxes', () => {
    expect(parseBadgeText(BADGE_LINES.map(({ text }) => ({ text, corners: null })))).toMatchObject(EXPECTED_FIELDS);
  });
});

describe('manufacturer', () => {
  test.each([
    [['ldeal'], 'Ideal'],
    [['VOKÈRA'], 'Vokera'],
    [['KESTON BOILERS'], 'Keston'],
    [['Vailant'], 'Vaillant'],
    [['ecoTEC plus 831'], 'Vaillant'],
    [['Baxi Heating UK Ltd', 'Potterton'], 'Potterton'],
    [['Thermwick', 'Thermwick Heating Ltd'], 'Thermwick'],
    [['Mains supply 230 V', 'Main burner'], null],
    [['MADE IN MEXICO'], null],
  ])('reads %j as %s', (rows, expectedManufacturer) => {
    expect(parseRows(...rows).manufacturer).toBe(expectedManufacturer);
  });
});

describe('model', () => {
  test.each([
    [['Model: Ember 28'], 'Ember 28'],
    [['IDEAL Logic Code Combi 26'], 'Logic Code Combi 26'],
    [['415 Heat', '', '3 bar', 'GB', 'Baxi'], '415 Heat'],
    [['ecoTEC plus', '831'], 'ecoTEC plus 831'],
    [['GREENSTAR 4000 2IKW C0MBI'], 'GREENSTAR 4000 21KW COMBI'],
    [['Greenstar 2000 GC2000iW 25 C'], 'Greenstar 2000 GC2000iW 25 C'],
    [['Hideaway 90OF'], 'Hideaway 90OF'],
    [['Type C13 C33 C53'], null],
    [['Baxi', 'Wall hung condensing boiler'], null],
  ])('reads %j as %s', (rows, expectedModel) => {
    expect(parseRows(...rows).model).toBe(expectedModel);
  });
});

describe('FD code', () => {
  test.each([
    [['Build date 04-11-06FD691'], '691'],
    [['FD 5O3'], '503'],
    [['5140-860-002553-7724446088'], '860'],
    [['FD 9238'], null],
    [['Vaillant', 'FD 503'], null],
  ])('reads %j as %s', (rows, expectedFdCode) => {
    expect(parseRows(...rows).fdCode).toBe(expectedFdCode);
  });
});

describe('arbitrary input', () => {
  test('never throws', () => {
    const word = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom(
        'GC No.',
        '47-311-92',
        'LPG',
        'Set for',
        'S/N',
        'Model',
        'Make',
        'Baxi',
        'FD',
        'constructor',
        'constructor Ltd',
      ),
    );
    const text = fc.array(word, { maxLength: 4 }).map((words) => words.join(' '));
    const coordinate = fc.oneof(fc.integer({ min: 0, max: 200 }), fc.double());
    const point = fc.record({ x: coordinate, y: coordinate });
    const line = fc.record({ text, corners: fc.option(fc.tuple(point, point, point, point)) });

    fc.assert(
      fc.property(fc.array(line), fc.array(text), (lines, payloads) =>
        expect(() => parseBadgeText(lines, payloads)).not.toThrow(),
      ),
    );
  });

  // A parser that took quadratic time on these 10 million characters would exceed Jest's timeout.
  test.each(['4', 'GC ', 'GC NG 4731192 ', 'S/N 1-', 'Model a ', 'Set for G20 '])(
    'reads at most 400 lines of repeated "%s"',
    (text) => {
      const lines = Array(1000).fill({ text: text.repeat(10_000), corners: null });

      expect(parseBadgeText(lines, [lines[0].text]).rawText.split('\n')).toHaveLength(400);
    },
  );
});
