import type { TextLine } from '@/utils/ocr/text-line';
import type { Services } from '@/utils/services';

const RETRY_ROTATIONS_DEGREES = [90, 270, 180];

/**
 * ML Kit is given the file's orientation, not the text's, so this rotates the photo until `hasParsableText` accepts its lines.
 * If no rotation is accepted, it returns the unrotated photo's lines.
 */
export async function recognizeInAnyOrientation(
  { imageProcessor, textRecognizer }: Pick<Services, 'imageProcessor' | 'textRecognizer'>,
  photoUri: string,
  hasParsableText: (lines: TextLine[]) => boolean,
): Promise<TextLine[]> {
  // A failure counts as no text: the engineer is told that nothing was read, and can type from the photo.
  const recognizeLines = (uri: string): Promise<TextLine[]> => textRecognizer.recognizeLines(uri).catch(() => []);

  const lines = await recognizeLines(photoUri);
  if (hasParsableText(lines)) return lines;

  for (const rotationDegrees of RETRY_ROTATIONS_DEGREES) {
    const rotatedPhoto = await imageProcessor.transformPhoto(photoUri, () => ({ rotationDegrees, jpegQuality: 1 }));
    const rotatedLines = await recognizeLines(rotatedPhoto.uri);
    imageProcessor.deletePhoto(rotatedPhoto.uri);
    if (hasParsableText(rotatedLines)) return rotatedLines;
  }
  return lines;
}
