import { readFile } from 'node:fs/promises';
import { prepareZXingModule, readBarcodes, type ReaderOptions } from 'zxing-wasm/reader';
import { cropImage, type GrayscaleImage } from './grayscale-image';
import type { Rectangle } from './rectangle';

const LINEAR_FORMATS = ['Code128', 'Code39', 'ITF'] as const;
const MATRIX_FORMATS = ['QRCode', 'DataMatrix'] as const;
/** Bars need the full resolution only across their width. */
const LINEAR_HEIGHT_SCALE = 0.65;

/** Without this, the library fetches its WebAssembly module from a CDN. */
export async function loadBarcodeReader(): Promise<void> {
  const wasmFile = await readFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  await prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmFile).buffer }, fireImmediately: true });
}

/** A linear code is found only when a row of pixels crosses all its bars, so the levelled text region is tried too. */
export async function readBarcodePayloads(image: GrayscaleImage, textRegion: Rectangle): Promise<string[]> {
  const payloads = await scanImage(image, { formats: [...LINEAR_FORMATS, ...MATRIX_FORMATS] });
  if (payloads.length > 0) return payloads;
  const levelImage = cropImage(
    image,
    textRegion,
    Math.ceil(textRegion.width),
    Math.ceil(textRegion.height * LINEAR_HEIGHT_SCALE),
  );
  return scanImage(levelImage, { formats: [...LINEAR_FORMATS], tryRotate: false });
}

async function scanImage({ pixels, width, height }: GrayscaleImage, options: ReaderOptions): Promise<string[]> {
  const pgmFile = Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), pixels]);
  const barcodes = await readBarcodes(pgmFile, { tryInvert: false, tryDownscale: false, ...options });
  return barcodes.map((barcode) => barcode.text);
}
