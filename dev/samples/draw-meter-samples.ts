// Redraws the sample meter photos and records their text: npx tsx dev/samples/draw-meter-samples.ts
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { writeSamples } from './write-samples';

const DIGIT_WIDTH = 92;
const REGISTER_LEFT = 150;
const REGISTER_TOP = 625;

function drawMeter(reading: string, isPointVisible: boolean): Buffer {
  const canvas = createCanvas(1120, 1400);
  const context = canvas.getContext('2d');
  const fillRectangle = (color: string, ...rectangle: [number, number, number, number]): void => {
    context.fillStyle = color;
    context.fillRect(...rectangle);
  };
  const drawText = (text: string, x: number, y: number, sizePx: number, color: string): void => {
    Object.assign(context, { font: `${sizePx}px arimo`, fillStyle: color });
    context.fillText(text, x, y);
  };

  fillRectangle('#e4e2da', 0, 0, canvas.width, canvas.height);
  fillRectangle('#141414', REGISTER_LEFT, REGISTER_TOP, 5 * DIGIT_WIDTH, 150);
  fillRectangle('#a31c1c', REGISTER_LEFT + 5 * DIGIT_WIDTH, REGISTER_TOP, 3 * DIGIT_WIDTH, 150);
  Array.from(reading.replace('.', '')).forEach((digit, index) =>
    drawText(digit, REGISTER_LEFT + 12 + index * DIGIT_WIDTH, REGISTER_TOP + 118, 124, '#ffffff'),
  );
  if (isPointVisible) drawText('.', REGISTER_LEFT - 17 + 5 * DIGIT_WIDTH, REGISTER_TOP + 118, 124, '#ffffff');
  drawText('m³', 940, REGISTER_TOP + 100, 64, '#141414');
  drawText('Qmax 6 m³/h   Qmin 0.04 m³/h   Pmax 75 mbar', REGISTER_LEFT, REGISTER_TOP - 60, 34, '#141414');
  drawText('SAMPLE drawn for Flueprint', REGISTER_LEFT, REGISTER_TOP + 230, 34, '#141414');
  return canvas.toBuffer('image/jpeg', 80);
}

GlobalFonts.registerFromPath(require.resolve('@fontsource/arimo/files/arimo-latin-400-normal.woff2'), 'arimo');
void writeSamples('recorded-meter-lines.json', {
  'meter-start.jpg': drawMeter('00048.104', true),
  'meter-end.jpg': drawMeter('00048.156', false),
});
