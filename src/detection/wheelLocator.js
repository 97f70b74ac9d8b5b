import { fitEllipse, getEllipseArea, toPolygon } from './ellipse';
import { averageWithMirror, mirrorInput } from './mirroring';
import { CELL_COUNT, splitOutput } from './modelFormat';
import { buildModelInput } from './modelInput';
import { subsampleMap, traceShapes } from './probabilityMaps';
import {
  computeIntersectionOverUnion,
  getCropRegion,
  getOverviewRegion,
  getVisibleBounds,
  isWithinBounds,
  toPhotoPoint,
} from './regions';

const ELLIPSE_STRIDE = 3;
const MIN_DISC_AREA = 0.003 * CELL_COUNT;
const MIN_INLIER_RATIO = 0.6;
const MIN_VISIBLE_FRACTION = 0.4;
const MAX_CROP_COUNT = 3;
const SETTLED_CROP_OVERLAP = 0.88;

/**
 * Finds the largest area where `getProbability` is high. Returns its contour as
 * `points` and, if that is elliptical, its `ellipse`.
 */
export const findLargestDisc = (getProbability, visibleBounds) => {
  const [shape] = traceShapes(subsampleMap(getProbability, ELLIPSE_STRIDE));
  if (!shape || shape.area < MIN_DISC_AREA) {
    return null;
  }
  // Where the frame cuts the wheel, the contour follows the frame.
  const fit = fitEllipse(
    shape.points.filter(point =>
      isWithinBounds(point, visibleBounds, ELLIPSE_STRIDE),
    ),
  );
  const isElliptical =
    fit !== null &&
    fit.inlierRatio >= MIN_INLIER_RATIO &&
    shape.area >= MIN_VISIBLE_FRACTION * getEllipseArea(fit.ellipse);
  return { points: shape.points, ellipse: isElliptical ? fit.ellipse : null };
};

const analyzeOutput = (output, visibleBounds) => {
  const maps = splitOutput(output);
  const disc = findLargestDisc(index => maps.disc[index], visibleBounds);
  return { output, visibleBounds, maps, disc };
};

const runPass = async (segmentationModel, photo, region) => {
  const input = buildModelInput(photo, region);
  const output = await segmentationModel.run(input);
  const visibleBounds = getVisibleBounds(photo, region);
  return { region, input, ...analyzeOutput(output, visibleBounds) };
};

/** The model's errors differ on the mirror image, so averaging removes many. */
const refineWithMirror = async (segmentationModel, pass) => {
  const mirroredOutput = await segmentationModel.run(mirrorInput(pass.input));
  const output = averageWithMirror(pass.output, mirroredOutput);
  return { ...pass, ...analyzeOutput(output, pass.visibleBounds) };
};

const getNextRegion = ({ disc, region }) => {
  const points = disc.ellipse ? toPolygon(disc.ellipse) : disc.points;
  return getCropRegion(points.map(point => toPhotoPoint(point, region)));
};

/** Runs the model on the whole photo, then on crops until the crop settles. */
const runPasses = async (segmentationModel, photo) => {
  let pass = await runPass(segmentationModel, photo, getOverviewRegion(photo));
  const passes = [pass];
  while (pass.disc && passes.length <= MAX_CROP_COUNT) {
    const region = getNextRegion(pass);
    const overlap = computeIntersectionOverUnion(region, pass.region);
    if (overlap >= SETTLED_CROP_OVERLAP) {
      break;
    }
    pass = await runPass(segmentationModel, photo, region);
    passes.push(pass);
  }
  return passes;
};

/**
 * Returns the whole-photo pass as `overview` and the last pass that found an
 * elliptical disc as `crop`, or null if none found one.
 */
export const locateWheel = async (segmentationModel, photo) => {
  const passes = await runPasses(segmentationModel, photo);
  const crop = passes.filter(pass => pass.disc?.ellipse).pop();
  if (!crop) {
    return null;
  }
  const refined = await refineWithMirror(segmentationModel, crop);
  return { overview: passes[0], crop: refined.disc?.ellipse ? refined : crop };
};
