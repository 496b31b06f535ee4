// Renders assets/icons/mark.svg to every PNG beside it. Run with `npm run icons` after changing the mark.
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

interface IconSpecification {
  fileName: string;
  sizePx: number;
  /** The mark's share of the icon's width. Android masks adaptive and splash icons to a circle. */
  markScale: number;
  background?: string;
  isMonochrome?: boolean;
}

const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', sizePx: 1024, markScale: 0.64, background: '#0A2A5E' },
  { fileName: 'adaptive-icon.png', sizePx: 1024, markScale: 0.44 },
  { fileName: 'monochrome-icon.png', sizePx: 1024, markScale: 0.44, isMonochrome: true },
  { fileName: 'notification-icon.png', sizePx: 96, markScale: 0.92, isMonochrome: true },
  { fileName: 'splash-icon.png', sizePx: 1024, markScale: 0.62 },
  { fileName: 'mark.png', sizePx: 160, markScale: 1 },
];

async function renderIcon({ fileName, sizePx, markScale, background, isMonochrome }: IconSpecification): Promise<void> {
  const colorSvg = await readFile('assets/icons/mark.svg', 'utf8');
  const svg = isMonochrome ? colorSvg.replaceAll(/#[0-9A-F]{6}/g, '#FFFFFF') : colorSvg;
  const marginPx = Math.round((sizePx * (1 - markScale)) / 2);
  const margins = { top: marginPx, right: marginPx, bottom: marginPx, left: marginPx };
  await sharp(Buffer.from(svg))
    .resize(sizePx - 2 * marginPx)
    .flatten(background ? { background } : false)
    .extend({ ...margins, background: background ?? 'transparent' })
    .toFile(`assets/icons/${fileName}`);
}

void Promise.all(ICONS.map(renderIcon));
