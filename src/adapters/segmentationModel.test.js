import { fileURLToPath } from 'url';

import { loadTensorflowModel } from 'react-native-fast-tflite';

import { disk } from '../../tests/support/native/reactNativeFs';
import { setPlatform } from '../../tests/support/native/setPlatform';
import { createSegmentationModel } from './segmentationModel';

jest.mock('react-native-fs', () =>
  require('../../tests/support/native/reactNativeFs'),
);
jest.mock('react-native-fast-tflite', () => ({
  loadTensorflowModel: jest.fn(),
}));

const ASSET_PATH = 'models/wheel_sections.tflite';
const INPUT = Float32Array.of(1, 2);

// Like the native interpreter: copies its input at once, computes later, and
// returns the same output buffer every time.
const createDoublingInterpreter = () => {
  const inputTensor = new Float32Array(2);
  const outputTensor = new Float32Array(2);
  return {
    inputs: [{ name: 'image', dataType: 'float32', shape: [1, 2] }],
    async run([buffer]) {
      inputTensor.set(new Float32Array(buffer));
      await new Promise(setImmediate);
      outputTensor.set(inputTensor.map(value => value * 2));
      return [outputTensor.buffer];
    },
  };
};

const readLoadedFile = () => {
  const [{ url }] = loadTensorflowModel.mock.lastCall;
  return disk.readText(fileURLToPath(url));
};

describe.each(['ios', 'android'])('segmentationModel on %s', platform => {
  let model;

  setPlatform(platform);
  beforeEach(() => {
    disk.clear();
    disk.addAsset(ASSET_PATH, 'version 1');
    loadTensorflowModel
      .mockReset()
      .mockResolvedValue(createDoublingInterpreter());
    model = createSegmentationModel();
  });

  it('loads nothing before the first run', async () => {
    await new Promise(setImmediate);

    expect(loadTensorflowModel).not.toHaveBeenCalled();
  });

  it('loads the bundled model from a file URL', async () => {
    await model.run(INPUT);

    expect(readLoadedFile()).toBe('version 1');
  });

  it('loads the new model after an app update', async () => {
    await model.run(INPUT);
    disk.addAsset(ASSET_PATH, 'version 2');

    await createSegmentationModel().run(INPUT);

    expect(readLoadedFile()).toBe('version 2');
  });

  it('loads the model once', async () => {
    await Promise.all([model.run(INPUT), model.run(INPUT)]);

    expect(loadTensorflowModel).toHaveBeenCalledTimes(1);
  });

  it('loads again after a failed load', async () => {
    loadTensorflowModel.mockRejectedValueOnce(
      new Error('Failed to create TFLite interpreter!'),
    );
    await expect(model.run(INPUT)).rejects.toThrow('TFLite interpreter');

    expect(await model.run(INPUT)).toEqual(Float32Array.of(2, 4));
  });

  it('gives each of two overlapping runs its own output', async () => {
    const outputs = await Promise.all([
      model.run(INPUT),
      model.run(Float32Array.of(3, 4)),
    ]);

    expect(outputs).toEqual([Float32Array.of(2, 4), Float32Array.of(6, 8)]);
  });

  it('accepts a view of a larger buffer', async () => {
    const view = Float32Array.of(9, 1, 2, 9).subarray(1, 3);

    expect(await model.run(view)).toEqual(Float32Array.of(2, 4));
  });

  it('rejects an input of the wrong length', async () => {
    await expect(model.run(new Float32Array(3))).rejects.toThrow(
      'input.length must be 2, received 3',
    );
  });
});
