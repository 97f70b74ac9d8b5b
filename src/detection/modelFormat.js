// training/wheel_training/ declares the same values: network.py has the size and
// channel order, augmentation.py the padding value and crop scale.
export const INPUT_SIZE = 192;
export const OUTPUT_CHANNELS = ['spokes', 'lip', 'face', 'barrel', 'disc'];
export const PADDING_VALUE = 0.5;
export const CROP_SCALE = 1.2;

export const CELL_COUNT = INPUT_SIZE * INPUT_SIZE;

/**
 * Returns the model's output as row-major probability maps, keyed by channel.
 * `disc` covers everything inside the outer edge of a lip.
 */
export const splitOutput = output => {
  const expectedLength = OUTPUT_CHANNELS.length * CELL_COUNT;
  if (output.length !== expectedLength) {
    throw new Error(
      `Model output has length ${output.length}, expected ${expectedLength}`,
    );
  }
  return Object.fromEntries(
    OUTPUT_CHANNELS.map((channel, index) => [
      channel,
      output.subarray(index * CELL_COUNT, (index + 1) * CELL_COUNT),
    ]),
  );
};
