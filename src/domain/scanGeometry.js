import { extent, least, min } from 'd3-array';
import { polygonContains } from 'd3-polygon';

// An outline is a list of closed polygons of {x, y}, filled with the even-odd rule. A frame is the
// photo's {left, top, width, height} in viewport points, and can extend past the viewport.

/** From back to front. */
const LAYER_ORDER = ['barrel', 'spokes', 'lip', 'face'];
const WHEEL_VIEWPORT_FRACTION = 0.82;
// Relative to the scale at which the photo covers the viewport.
const MAX_ZOOM = 3;
const TOUCH_TOLERANCE_POINTS = 14;

const clamp = (value, lower, upper) => Math.min(Math.max(value, lower), upper);

const getContainScale = (size, viewport) =>
  Math.min(viewport.width / size.width, viewport.height / size.height);

const getCoverScale = (size, viewport) =>
  Math.max(viewport.width / size.width, viewport.height / size.height);

/** Centers `focus`, in 0..1 of `length`, as far as that leaves no gap at a viewport edge. */
const calculateOffset = (length, viewportLength, focus) =>
  length <= viewportLength
    ? (viewportLength - length) / 2
    : clamp(viewportLength / 2 - focus * length, viewportLength - length, 0);

const buildFrame = (photo, viewport, scale, focus) => {
  const width = photo.width * scale;
  const height = photo.height * scale;
  return {
    left: calculateOffset(width, viewport.width, focus.x),
    top: calculateOffset(height, viewport.height, focus.y),
    width,
    height,
  };
};

/** The frame that shows all of `photo`, centered in `viewport`. */
export const fitPhoto = (photo, viewport) =>
  buildFrame(photo, viewport, getContainScale(photo, viewport), {
    x: 0.5,
    y: 0.5,
  });

/** The frame that enlarges `outlines`, in 0..1 of `photo`, and keeps all of them in `viewport`. */
export const fitOutlines = (photo, viewport, outlines) => {
  const points = outlines.flat(2);
  if (points.length === 0) {
    return fitPhoto(photo, viewport);
  }
  const [left, right] = extent(points, ({ x }) => x);
  const [top, bottom] = extent(points, ({ y }) => y);
  const wheelSize = {
    width: (right - left) * photo.width,
    height: (bottom - top) * photo.height,
  };
  const edgeToEdgeScale = getContainScale(wheelSize, viewport);
  // The margin around the wheel shrinks if that lets the photo cover the viewport.
  const preferredScale = clamp(
    getCoverScale(photo, viewport),
    edgeToEdgeScale * WHEEL_VIEWPORT_FRACTION,
    edgeToEdgeScale,
  );
  const maxScale = getCoverScale(photo, viewport) * MAX_ZOOM;
  return buildFrame(photo, viewport, Math.min(preferredScale, maxScale), {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
  });
};

const projectOutline = (outline, frame) =>
  outline.map(polygon =>
    polygon.map(({ x, y }) => ({
      x: frame.left + x * frame.width,
      y: frame.top + y * frame.height,
    })),
  );

/** The `choices` that have an outline, from back to front, with the outline in viewport points. */
export const buildOutlineLayers = (choices, frame) =>
  LAYER_ORDER.flatMap(name => choices.filter(({ section }) => section === name))
    .filter(({ outline }) => outline.length > 0)
    .map(choice => ({
      ...choice,
      outline: projectOutline(choice.outline, frame),
    }));

const formatPoint = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

export const buildOutlinePath = outline =>
  outline.map(polygon => `M${polygon.map(formatPoint).join('L')}Z`).join('');

const toPair = ({ x, y }) => [x, y];

const isInsideOutline = (outline, point) => {
  const enclosingPolygons = outline.filter(polygon =>
    polygonContains(polygon.map(toPair), toPair(point)),
  );
  return enclosingPolygons.length % 2 === 1;
};

const measureSegmentDistance = (start, end, point) => {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const dotProduct =
    (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction =
    squaredLength === 0 ? 0 : clamp(dotProduct / squaredLength, 0, 1);
  return Math.hypot(
    start.x + fraction * deltaX - point.x,
    start.y + fraction * deltaY - point.y,
  );
};

const measureOutlineDistance = (outline, point) => {
  if (isInsideOutline(outline, point)) {
    return 0;
  }
  return min(outline, polygon =>
    min(polygon, (start, index) => {
      const end = polygon[(index + 1) % polygon.length];
      return measureSegmentDistance(start, end, point);
    }),
  );
};

/**
 * The section of the frontmost layer at `point`. A lip is thinner than a fingertip, so a point
 * outside every layer gives the nearest section within the touch tolerance, or null.
 */
export const findOutlinedSection = (layers, point) => {
  const candidates = layers
    .map(({ section, outline }) => ({
      section,
      distance: measureOutlineDistance(outline, point),
    }))
    .filter(({ distance }) => distance <= TOUCH_TOLERANCE_POINTS)
    .reverse();
  return least(candidates, ({ distance }) => distance)?.section ?? null;
};
