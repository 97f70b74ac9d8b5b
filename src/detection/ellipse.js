// An ellipse is {center, xx, xy, yy}: the points whose offset (x, y) from the
// center satisfies xx·x² + xy·x·y + yy·y² = 1.
import { least, mean, sum } from 'd3-array';
import { Matrix, QrDecomposition } from 'ml-matrix';

const POLYGON_POINT_COUNT = 72;
const MIN_FIT_POINT_COUNT = 8;
const MAX_FIT_POINT_COUNT = 40;
const ARC_COUNT = 8;
const OUTLIER_DISTANCE = 3.5;

const evaluateQuadratic = ({ xx, xy, yy }, x, y) =>
  xx * x * x + xy * x * y + yy * y * y;

/** Returns 0 at the center of `ellipse`, 1 on it and more than 1 outside. */
export const getRelativeRadius = (ellipse, { x, y }) =>
  Math.sqrt(
    evaluateQuadratic(ellipse, x - ellipse.center.x, y - ellipse.center.y),
  );

export const getEllipseArea = ({ xx, xy, yy }) =>
  (2 * Math.PI) / Math.sqrt(4 * xx * yy - xy * xy);

export const scaleEllipse = ({ center, xx, xy, yy }, scale) => ({
  center,
  xx: xx / scale ** 2,
  xy: xy / scale ** 2,
  yy: yy / scale ** 2,
});

/** Returns the x range that `ellipse` covers at `y`, or null if it covers none. */
export const getRowSpan = ({ center, xx, xy, yy }, y) => {
  const offset = y - center.y;
  const discriminant = (xy * offset) ** 2 - 4 * xx * (yy * offset ** 2 - 1);
  if (discriminant < 0) {
    return null;
  }
  const middle = center.x - (xy * offset) / (2 * xx);
  const halfWidth = Math.sqrt(discriminant) / (2 * xx);
  return { left: middle - halfWidth, right: middle + halfWidth };
};

export const toPolygon = ellipse =>
  Array.from({ length: POLYGON_POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / POLYGON_POINT_COUNT;
    const x = Math.cos(angle);
    const y = Math.sin(angle);
    const radius = 1 / Math.sqrt(evaluateQuadratic(ellipse, x, y));
    return {
      x: ellipse.center.x + x * radius,
      y: ellipse.center.y + y * radius,
    };
  });

/** Fits a conic by least squares. Returns null if it is not an ellipse. */
const fitLeastSquares = points => {
  if (points.length < MIN_FIT_POINT_COUNT) {
    return null;
  }
  const meanX = mean(points, point => point.x);
  const meanY = mean(points, point => point.y);
  const decomposition = new QrDecomposition(
    points.map(point => {
      const x = point.x - meanX;
      const y = point.y - meanY;
      return [x * x, x * y, y * y, x, y];
    }),
  );
  if (!decomposition.isFullRank()) {
    return null;
  }
  const [xx, xy, yy, linearX, linearY] = decomposition
    .solve(Matrix.ones(points.length, 1))
    .to1DArray();
  const determinant = 4 * xx * yy - xy * xy;
  if (!(xx > 0 && determinant > 0)) {
    return null;
  }
  const x = (xy * linearY - 2 * yy * linearX) / determinant;
  const y = (xy * linearX - 2 * xx * linearY) / determinant;
  const conic = { center: { x: meanX + x, y: meanY + y }, xx, xy, yy };
  return scaleEllipse(conic, Math.sqrt(1 + evaluateQuadratic(conic, x, y)));
};

/** Returns each point's approximate distance, capped at OUTLIER_DISTANCE. */
const measureDistances = (ellipse, points) => {
  const meanRadius = Math.sqrt(getEllipseArea(ellipse) / Math.PI);
  return points.map(point => {
    const relativeError = Math.abs(getRelativeRadius(ellipse, point) - 1);
    return Math.min(relativeError * meanRadius, OUTLIER_DISTANCE);
  });
};

const findInliers = (ellipse, points) => {
  const distances = measureDistances(ellipse, points);
  return points.filter((_, index) => distances[index] < OUTLIER_DISTANCE);
};

const listHalfArcs = points =>
  Array.from({ length: ARC_COUNT }, (_, index) => {
    const start = Math.floor((index * points.length) / ARC_COUNT);
    return [...points, ...points].slice(start, start + points.length / 2);
  });

/**
 * Fits an ellipse to the ordered points of a contour, ignoring bulges and dents.
 * Returns {ellipse, inlierRatio}, or null if no ellipse fits.
 */
export const fitEllipse = contour => {
  const stride = Math.ceil(contour.length / MAX_FIT_POINT_COUNT);
  const points = contour.filter((_, index) => index % stride === 0);
  const overallFit = fitLeastSquares(points);
  if (overallFit && findInliers(overallFit, points).length === points.length) {
    return { ellipse: overallFit, inlierRatio: 1 };
  }

  const candidates = [overallFit, ...listHalfArcs(points).map(fitLeastSquares)];
  const bestFit = least(candidates.filter(Boolean), candidate =>
    sum(measureDistances(candidate, points)),
  );
  const ellipse = bestFit
    ? fitLeastSquares(findInliers(bestFit, points))
    : null;
  return (
    ellipse && {
      ellipse,
      inlierRatio: findInliers(ellipse, points).length / points.length,
    }
  );
};
