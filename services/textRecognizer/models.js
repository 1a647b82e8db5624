import { once } from '../../utils/once';
import { alphabetOf } from '../../utils/text/reading';
import { readAsset } from '../assets/readAsset';
import { loadRuntime } from './runtime';

/** A function from RGBA pixels to the model's outputs, each a typed array. */
async function openModel(asset) {
  const { InferenceSession, Tensor } = await loadRuntime();
  const session = await InferenceSession.create(await readAsset(asset));
  return async ({ width, height, data }) => {
    const outputs = await session.run({ pixels: new Tensor('uint8', data, [1, height, width, 4]) });
    return Object.fromEntries(Object.entries(outputs).map(([name, tensor]) => [name, tensor.data]));
  };
}

/** The models that scripts/textModels/ prepares at install. They stay loaded once used. */
export const loadModels = once(async () => {
  const { alphabets } = require('../../generated/textModels.json');
  return {
    detect: await openModel(require('../../generated/detector.onnx')),
    profile: await openModel(require('../../generated/rowProfiler.onnx')),
    quick: {
      run: await openModel(require('../../generated/latinReader.onnx')),
      alphabet: alphabetOf(alphabets.latinReader),
    },
    robust: {
      run: await openModel(require('../../generated/robustReader.onnx')),
      alphabet: alphabetOf(alphabets.robustReader),
    },
  };
});
