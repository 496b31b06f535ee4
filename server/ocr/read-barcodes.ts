import { readFile } from 'node:fs/promises';
import { prepareZXingModule, readBarcodes, type ReaderOptions } from 'zxing-wasm/reader';
import type { GrayscaleImage } from './grayscale-image';

const READER_OPTIONS: ReaderOptions = {
  formats: ['Code128', 'Code39', 'ITF', 'QRCode', 'DataMatrix'],
  tryInvert: false,
};

/** Without this, the library fetches its WebAssembly module from a CDN. */
export async function loadBarcodeReader(): Promise<void> {
  const wasmFile = await readFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  await prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmFile).buffer }, fireImmediately: true });
}

export async function readBarcodePayloads({ pixels, width, height }: GrayscaleImage): Promise<string[]> {
  const pgmFile = Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), pixels]);
  const barcodes = await readBarcodes(pgmFile, READER_OPTIONS);
  return barcodes.map((barcode) => barcode.text);
}
