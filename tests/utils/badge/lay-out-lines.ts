const CHARACTER_WIDTH = 12;
const LINE_HEIGHT = 20;
const ROW_PITCH = 30;

/** Returns the lines that OCR would give for a badge typed in a fixed-width font: two spaces separate boxes. */
export function layOutLines(...rows) {
  return rows.flatMap((row, rowIndex) =>
    Array.from(row.matchAll(/\S+(?: \S+)*/g), ({ 0: text, index }) => {
      const [left, right] = [index * CHARACTER_WIDTH, (index + text.length) * CHARACTER_WIDTH];
      const [top, bottom] = [rowIndex * ROW_PITCH, rowIndex * ROW_PITCH + LINE_HEIGHT];
      return {
        text,
        corners: [
          { x: left, y: top },
          { x: right, y: top },
          { x: right, y: bottom },
          { x: left, y: bottom },
        ],
      };
    }),
  );
}
