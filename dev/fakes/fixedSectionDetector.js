const SPOKE_COUNT = 5;
const CIRCLE_POINT_COUNT = 48;

// `turn` is the angle as a fraction of a full circle, clockwise from the top.
const getPoint = (radius, turn) => ({
  x: 0.5 + radius * Math.sin(2 * Math.PI * turn),
  y: 0.5 - radius * Math.cos(2 * Math.PI * turn),
});

const buildCircle = radius =>
  Array.from({ length: CIRCLE_POINT_COUNT }, (_, index) =>
    getPoint(radius, index / CIRCLE_POINT_COUNT),
  );

const buildSpoke = turn => [
  getPoint(0.08, turn - 0.06),
  getPoint(0.31, turn - 0.018),
  getPoint(0.31, turn + 0.018),
  getPoint(0.08, turn + 0.06),
];

export const FIXED_SECTIONS = [
  {
    section: 'spokes',
    confidence: 0.94,
    outline: Array.from({ length: SPOKE_COUNT }, (_, index) =>
      buildSpoke(index / SPOKE_COUNT),
    ),
  },
  {
    section: 'lip',
    confidence: 0.91,
    outline: [buildCircle(0.36), buildCircle(0.31)],
  },
];

/** A SectionDetector that ignores the photo's content. `mode` is 'fixed', 'empty', 'error' or 'pending'. */
export const createFixedSectionDetector = ({ files, mode = 'fixed' }) => {
  let currentMode = mode;
  let sections = FIXED_SECTIONS;

  return {
    async detect(photoUri) {
      // Like the real detector, this rejects a missing file.
      await files.readBytes(photoUri);
      if (currentMode === 'error') {
        throw new Error('The segmentation model failed to run');
      }
      if (currentMode === 'pending') {
        await new Promise(() => {});
      }
      return currentMode === 'empty' ? [] : sections;
    },
    setMode(value) {
      currentMode = value;
    },
    setSections(value) {
      sections = value;
    },
  };
};
