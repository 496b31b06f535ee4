import { readFile } from 'node:fs/promises';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { fuseModelOperators } from './fuse-model-operators';
import type { GrayscaleImage } from './grayscale-image';
import { normalizeContrast } from './normalize-contrast';

const CHANNEL_COUNT = 3;

export async function loadModel(modelPath: string, threadCount: number): Promise<InferenceSession> {
  return InferenceSession.create(fuseModelOperators(await readFile(modelPath)), {
    intraOpNumThreads: threadCount,
    // Input sizes never repeat.
    enableMemPattern: false,
    // Idle threads would otherwise spin on the cores that the other model needs.
    extra: { session: { force_spinning_stop: '1' } },
  });
}

export async function runModel(session: InferenceSession, image: GrayscaleImage): Promise<Float32Array> {
  const values = normalizeContrast(image);
  const input = new Float32Array(CHANNEL_COUNT * values.length);
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) input.set(values, channel * values.length);

  const outputs = await session.run({ x: new Tensor(input, [1, CHANNEL_COUNT, image.height, image.width]) });
  return Object.values(outputs)[0]!.data as Float32Array;
}
