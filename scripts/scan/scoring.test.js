import { scoreDetection } from './scoring';

const WHEEL_LABEL = { has_wheel: true, lip_bounding_box: [0, 0, 1, 0.5] };

const buildLip = right => ({
  section: 'lip',
  outline: [
    [
      { x: 0, y: 0 },
      { x: right, y: 0.25 },
      { x: 0, y: 0.5 },
    ],
  ],
});

describe('scoreDetection', () => {
  it.each([
    [0.8, true],
    [0.79, false],
  ])('scores a lip IoU of %d as correct: %s', (lipIou, isCorrect) => {
    expect(scoreDetection(WHEEL_LABEL, [buildLip(lipIou)])).toEqual({
      isCorrect,
      lipIou: expect.closeTo(lipIou),
    });
  });

  it('counts a wheel without a lip as missed', () => {
    expect(scoreDetection(WHEEL_LABEL, []).isCorrect).toBe(false);
  });

  it('counts a non-wheel as rejected only when it has no sections', () => {
    const label = { has_wheel: false };

    expect(scoreDetection(label, []).isCorrect).toBe(true);
    expect(scoreDetection(label, [buildLip(1)]).isCorrect).toBe(false);
  });
});
