// Redraws the sample badge photos and records their text: npx tsx dev/samples/draw-badge-samples.ts
import { pickOtherGasGcNumber, SEED_BOILERS, UPLOAD_CAMERA } from '@/benchmarks/badges/render-badge-photo';
import { createBadgeContent, type BadgeBoiler } from '@/benchmarks/badges/renderer/badge-content';
import { drawBadge, type BadgeLayout } from '@/benchmarks/badges/renderer/badge-layout';
import { pickPhotoConditions } from '@/benchmarks/badges/renderer/photo-conditions';
import { photographBadge } from '@/benchmarks/badges/renderer/photograph-badge';
import type { PlateStyle } from '@/benchmarks/badges/renderer/plate';
import { TUNING_LAYOUTS } from '@/benchmarks/badges/renderer/tuning-layouts';
import { createRandom } from '@/benchmarks/support/random';
import { writeSamples } from './write-samples';

const PLATE_STYLE: PlateStyle = { fontFamily: 'arimo', backgroundColor: '#f1f1ec', inkColor: '#17181a' };
const NOTICE_HEIGHT = 36;

const FICTITIOUS_BOILER: BadgeBoiler = {
  manufacturer: 'Thermwick',
  model: 'Ember 28 Combi',
  gcNumber: '47-999-01',
  fuel: 'natural gas',
  barcodeCodes: [],
  maxKw: 24,
  expectedNetKw: 28.4,
  yearFrom: 2019,
  yearTo: null,
};

const BARCODE_ONLY_LAYOUT: BadgeLayout = {
  height: 700,
  barcode: { format: 'QRCode', frame: [280, 130, 440, 440] },
  drawContent: () => {},
};

function getSeedBoiler(gcNumber: string): BadgeBoiler {
  const boiler = SEED_BOILERS.find((seedBoiler) => seedBoiler.gcNumber === gcNumber);
  if (!boiler) throw new Error(`The seed catalogue has no model with gcNumber ${gcNumber}`);
  return boiler;
}

const SAMPLES: [fileName: string, boiler: BadgeBoiler, layout: BadgeLayout][] = [
  ['badge-worcester.jpg', getSeedBoiler('47-406-62'), TUNING_LAYOUTS.labelsAboveValues],
  ['badge-vaillant.jpg', getSeedBoiler('47-044-41'), TUNING_LAYOUTS.ruledTable],
  ['badge-baxi-two-gases.jpg', getSeedBoiler('47-077-28'), TUNING_LAYOUTS.twoGasColumns],
  ['badge-unknown-make.jpg', FICTITIOUS_BOILER, TUNING_LAYOUTS.labelsAboveValues],
  ['barcode-worcester.jpg', getSeedBoiler('47-406-62'), BARCODE_ONLY_LAYOUT],
];

async function drawSample(boiler: BadgeBoiler, layout: BadgeLayout): Promise<Buffer> {
  const random = createRandom(boiler.gcNumber);
  const content = createBadgeContent(boiler, pickOtherGasGcNumber(boiler, random), random);
  const extendedLayout = { ...layout, height: layout.height + NOTICE_HEIGHT };
  const plate = await drawBadge(
    extendedLayout,
    { ...content, logo: boiler.manufacturer, model: boiler.model },
    PLATE_STYLE,
    1400,
  );
  plate.drawBox(0, layout.height, 1000, NOTICE_HEIGHT);
  plate.drawText('SAMPLE drawn for Flueprint', 500, layout.height + 25, 21, { align: 'center', isInverted: true });
  return photographBadge(plate.canvas, pickPhotoConditions('clean', random), UPLOAD_CAMERA, random);
}

async function drawSamples(): Promise<void> {
  const jpegByFileName: Record<string, Buffer> = {};
  for (const [fileName, boiler, layout] of SAMPLES) jpegByFileName[fileName] = await drawSample(boiler, layout);
  await writeSamples('recorded-badge-lines.json', jpegByFileName);
}

void drawSamples();
