import { INPUT_SIZE } from './modelFormat';

/** Flips the model's interleaved RGB `input` from left to right. */
export const mirrorInput = input => {
  const rowLength = INPUT_SIZE * 3;
  const mirrored = new Float32Array(input.length);
  for (let start = 0; start < input.length; start += rowLength) {
    for (let offset = 0; offset < rowLength; offset += 3) {
      const source = start + rowLength - 3 - offset;
      mirrored[start + offset] = input[source];
      mirrored[start + offset + 1] = input[source + 1];
      mirrored[start + offset + 2] = input[source + 2];
    }
  }
  return mirrored;
};

/** Averages the planar `output` with `mirroredOutput`, flipped back. */
export const averageWithMirror = (output, mirroredOutput) => {
  const rowLength = INPUT_SIZE;
  const average = new Float32Array(output.length);
  for (let start = 0; start < output.length; start += rowLength) {
    const last = start + rowLength - 1;
    for (let offset = 0; offset < rowLength; offset++) {
      average[start + offset] =
        (output[start + offset] + mirroredOutput[last - offset]) / 2;
    }
  }
  return average;
};
