import { Tensor, type InferenceSession } from 'onnxruntime-node';
import type { GrayscaleImage } from './grayscale-image';
import { normalizeContrast } from './normalize-contrast';

const CHANNEL_COUNT = 3;

/** Runs a PP-OCR model on a batch of images of one size, and returns the output for each. */
export async function runModel(session: InferenceSession, images: GrayscaleImage[]): Promise<Float32Array[]> {
  const { width, height } = images[0]!;
  const input = new Float32Array(images.length * CHANNEL_COUNT * width * height);
  images.map(normalizeContrast).forEach((values, imageIndex) => {
    for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
      input.set(values, (imageIndex * CHANNEL_COUNT + channel) * values.length);
    }
  });

  const outputs = await session.run({ x: new Tensor(input, [images.length, CHANNEL_COUNT, height, width]) });
  const output = Object.values(outputs)[0]!.data as Float32Array;
  const outputLength = output.length / images.length;
  return images.map((_, imageIndex) => output.subarray(imageIndex * outputLength, (imageIndex + 1) * outputLength));
}
