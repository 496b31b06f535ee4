import recordedBadgeLines from '@/dev/samples/recorded-badge-lines.json';
import recordedMeterLines from '@/dev/samples/recorded-meter-lines.json';
import { imageProcessor } from '@/utils/device/image-processor';
import type { TextLine } from '@/utils/ocr/text-line';
import type { ImageProcessor } from '@/utils/photos/image-processor';
import type { TextRecognizer } from '@/utils/services';

const RECORDED_LINES: Record<string, unknown> = { ...recordedBadgeLines, ...recordedMeterLines };
const photoModules = require.context('../samples', false, /(badge|meter)-.*\.jpg$/);

export const SAMPLE_PHOTOS = photoModules.keys().map((path) => ({
  fileName: path.replace('./', ''),
  uri: photoModules<{ uri: string }>(path).uri,
}));

/** The recorded lines of each sample photo, and of each copy that was made from one. */
const linesByUri = new Map(
  SAMPLE_PHOTOS.map(({ fileName, uri }) => [uri, RECORDED_LINES[fileName] as TextLine[] | undefined]),
);

export const browserImageProcessor: ImageProcessor = {
  transformPhoto: async (uri, getTransform) => {
    const photo = await imageProcessor.transformPhoto(uri, getTransform);
    linesByUri.set(photo.uri, linesByUri.get(uri));
    return photo;
  },
  openPhoto: async (uri) => (await fetch(uri)).blob(),
  deletePhoto: (uri) => URL.revokeObjectURL(uri),
  deleteAllPhotos: () => undefined,
};

/** A browser has no ML Kit. This reads the sample photos from recordings, and nothing from any other photo. */
export const recordedTextRecognizer: TextRecognizer = {
  recognizeLines: (photoUri) => Promise.resolve(linesByUri.get(photoUri) ?? []),
  recognizeBarcodes: () => Promise.resolve([]),
};
