import { averageWithMirror, mirrorInput } from './mirroring';
import { CELL_COUNT, INPUT_SIZE } from './modelFormat';

describe('mirrorInput', () => {
  it('moves a pixel to the other end of its row and keeps its channel order', () => {
    const input = new Float32Array(CELL_COUNT * 3);
    input.set([1, 2, 3], (CELL_COUNT - INPUT_SIZE) * 3);

    expect(Array.from(mirrorInput(input).slice(-3))).toEqual([1, 2, 3]);
  });
});

describe('averageWithMirror', () => {
  it('averages each cell with the opposite cell of the mirrored row', () => {
    const output = new Float32Array(CELL_COUNT);
    const mirroredOutput = new Float32Array(CELL_COUNT);
    output[INPUT_SIZE] = 1;
    mirroredOutput[2 * INPUT_SIZE - 1] = 0.5;

    expect(averageWithMirror(output, mirroredOutput)[INPUT_SIZE]).toBe(0.75);
  });
});
