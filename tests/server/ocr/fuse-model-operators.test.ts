import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

// ONNX Runtime rejects the typed arrays of Jest's sandbox, so the models run in a process of their own.
async function compareModels(modelName) {
  const scriptPath = path.join(__dirname, 'compare-fused-model.ts');
  const { stdout } = await promisify(execFile)(process.execPath, ['--require', 'tsx/cjs', scriptPath, modelName]);
  return JSON.parse(stdout);
}

test.each(['detection', 'recognition'])(
  'the fused %s model gives the output of the published one',
  async (modelName) => {
    expect(await compareModels(modelName)).toEqual({
      maxOutput: expect.closeTo(1, 1),
      maxDifference: expect.closeTo(0, 2),
    });
  },
);
