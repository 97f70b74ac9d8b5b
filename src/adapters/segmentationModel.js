import { Mutex } from 'async-mutex';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import { resolveAssetUri } from './files';

// An empty list selects the CPU, which runs every operator on every phone.
const DELEGATES = [];

// A model imported with require() does not load in an Android release build.
const loadModel = async () => {
  const url = await resolveAssetUri('models', 'wheel_sections.tflite');
  return loadTensorflowModel({ url }, DELEGATES);
};

// The interpreter ignores an input of the wrong size and reuses the previous one.
const assertInputLength = (model, input) => {
  const [{ shape }] = model.inputs;
  const expectedLength = shape.reduce((product, size) => product * size, 1);
  if (input.length !== expectedLength) {
    throw new Error(
      `input.length must be ${expectedLength}, received ${input.length}`,
    );
  }
};

export const createSegmentationModel = () => {
  // The interpreter has one input buffer and one output buffer for all runs.
  const mutex = new Mutex();
  let model = null;

  const runInference = async input => {
    model = model ?? (await loadModel());
    assertInputLength(model, input);
    // slice() gives a view of a larger buffer a buffer of its own.
    const [outputBuffer] = await model.run([input.slice().buffer]);
    return new Float32Array(outputBuffer).slice();
  };

  return { run: input => mutex.runExclusive(() => runInference(input)) };
};
