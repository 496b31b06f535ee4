import fc from 'fast-check';
import { parseMeterText } from '@/utils/gas-rate/parse-meter-text';

function buildLine(text, left, top, height = 40) {
  const right = left + (text.length * height) / 2;
  const bottom = top + height;
  return {
    text,
    corners: [
      { x: left, y: top },
      { x: right, y: top },
      { x: right, y: bottom },
      { x: left, y: bottom },
    ],
  };
}

test.each([
  ['00048.104', '00048.104'],
  ['00048,104 m³', '00048.104'],
  ['0 0 0 4 8 1 0 4', '00048104'],
  ['00048104m3', '00048104'],
  ['OOO48.1O4', '00048.104'],
  ['102946202', '02946202'],
])('reads "%s" as %s', (text, expectedReading) => {
  expect(parseMeterText([buildLine(text, 0, 0)], null)).toBe(expectedReading);
});

test.each(['Qmin 0.04 m3/h', 'No. 62109046', '2005', '19134', '1.2.3456'])('finds no reading in "%s"', (text) => {
  expect(parseMeterText([buildLine(text, 0, 0)], null)).toBeNull();
});

test('joins one box per drum, in any order', () => {
  const drums = Array.from('03293918', (digit, index) => buildLine(digit, index * 50, 0));

  fc.assert(
    fc.property(fc.shuffledSubarray(drums, { minLength: 8 }), (lines) => parseMeterText(lines, null) === '03293918'),
  );
});

test('does not join across a gap that hides a digit', () => {
  expect(parseMeterText([buildLine('0297', 0, 0), buildLine('185', 140, 0)], null)).toBeNull();
});

test("prefers the register to the meter's smaller serial number", () => {
  expect(parseMeterText([buildLine('62109046', 0, 0, 20), buildLine('02118117', 0, 100)], null)).toBe('02118117');
});

test('prefers the number that follows on from the start reading', () => {
  expect(parseMeterText([buildLine('62109046', 0, 0, 60), buildLine('02118117', 0, 100)], '2118.070')).toBe('02118117');
});

test('returns null or digits for any text', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...'0123456789., m') }));
  const lines = fc.array(fc.tuple(text, fc.nat(500), fc.nat(500)).map((values) => buildLine(...values)));

  fc.assert(fc.property(lines, (textLines) => /^\d+(\.\d+)?$/.test(parseMeterText(textLines, '48.104') ?? '0')));
});

test.each(['1', '1 ', '1.', 'm³'])('finds no reading in a megabyte of %p', (text) => {
  expect(parseMeterText([buildLine(text.repeat(500_000), 0, 0)], null)).toBeNull();
});
