import { mean } from 'd3-array';
import simplify from 'simplify-js';

import {
  getEllipseArea,
  getRelativeRadius,
  scaleEllipse,
  toPolygon,
} from './ellipse';
import {
  clipMap,
  measureMap,
  readProbability,
  subsampleMap,
  traceShapes,
} from './probabilityMaps';
import { isWithinBounds, toPhotoPoint } from './regions';
import { findLargestDisc } from './wheelLocator';

// Areas and radii are fractions of those of the lip's outer ellipse.
const MIN_SPOKES_AREA = 0.08;
const MIN_BARREL_AREA = 0.1;
const MIN_WHOLE_FACE_AREA = 0.25;
const MIN_SHAPE_AREA = 0.004;
const MIN_HOLE_AREA = 0.0006;
const DEFAULT_OPENING_RADIUS = 0.9;
const MAX_OPENING_RADIUS = 0.96;
const MAX_BARREL_CONTACT_RADIUS = 1.1;

// The model also infers a barrel in dark openings, and a reported section adds to the price.
const MIN_CONFIDENCE = { spokes: 0.7, lip: 0.5, face: 0.75, barrel: 0.8 };
const COARSE_STRIDE = 2;
const SIMPLIFY_TOLERANCE_CELLS = 0.25;

const toPhotoPolygons = (polygons, { region }) =>
  polygons.map(polygon => polygon.map(point => toPhotoPoint(point, region)));

/** Drops specks and pinholes, and returns the remaining rings in photo pixels. */
const buildOutline = (shapes, pass) => {
  const discArea = getEllipseArea(pass.disc.ellipse);
  const polygons = shapes
    .filter(shape => shape.area >= MIN_SHAPE_AREA * discArea)
    .flatMap(shape => [shape, ...shape.holes])
    .filter(ring => ring.area >= MIN_HOLE_AREA * discArea)
    .map(ring => simplify(ring.points, SIMPLIFY_TOLERANCE_CELLS, true))
    .filter(points => points.length >= 3);
  return toPhotoPolygons(polygons, pass);
};

/** Returns the ellipse of the lip's inner edge. */
const findOpening = ({ maps, disc, visibleBounds }) =>
  findLargestDisc(index => maps.disc[index] - maps.lip[index], visibleBounds)
    ?.ellipse ?? scaleEllipse(disc.ellipse, DEFAULT_OPENING_RADIUS);

const interpolatePoints = (from, to, fraction) => ({
  x: from.x + (to.x - from.x) * fraction,
  y: from.y + (to.y - from.y) * fraction,
});

const traceLip = (crop, opening) => {
  const { ellipse } = crop.disc;
  const scaleRadius = (point, getRadius) => {
    const radius = getRelativeRadius(ellipse, point);
    return interpolatePoints(ellipse.center, point, getRadius(radius) / radius);
  };
  // The two ellipses are fitted separately and could otherwise cross.
  const innerEdge = toPolygon(opening).map(point =>
    scaleRadius(point, radius => Math.min(radius, MAX_OPENING_RADIUS)),
  );
  const probabilities = innerEdge
    .map(point => scaleRadius(point, radius => (radius + 1) / 2))
    .filter(point => isWithinBounds(point, crop.visibleBounds))
    .map(point => readProbability(crop.maps.lip, point));
  return {
    confidence: mean(probabilities) ?? 0,
    outline: toPhotoPolygons([toPolygon(ellipse), innerEdge], crop),
  };
};

const traceSpokes = crop => {
  const map = clipMap(crop.maps.spokes, crop.disc.ellipse);
  const { area, confidence } = measureMap(map);
  if (area < MIN_SPOKES_AREA * getEllipseArea(crop.disc.ellipse)) {
    return null;
  }
  return { confidence, outline: buildOutline(traceShapes(map), crop) };
};

const traceFace = (crop, opening) => {
  const map = clipMap(crop.maps.face, opening);
  const face = findLargestDisc(index => map[index], crop.visibleBounds);
  if (!face) {
    return null;
  }
  const polygon = face.ellipse ? toPolygon(face.ellipse) : face.points;
  const { area, confidence } = measureMap(map);
  return {
    confidence,
    outline: toPhotoPolygons([polygon], crop),
    isWholeDisc:
      area >= MIN_WHOLE_FACE_AREA * getEllipseArea(crop.disc.ellipse),
  };
};

/** The outside of a bare wheel's barrel extends past the crop. */
const traceOuterBarrel = overview => {
  const { maps, disc } = overview;
  if (!disc.ellipse) {
    return null;
  }
  const inside = clipMap(maps.barrel, disc.ellipse);
  const map = subsampleMap(
    index => maps.barrel[index] - inside[index],
    COARSE_STRIDE,
  );
  const touchesLip = point =>
    getRelativeRadius(disc.ellipse, point) < MAX_BARREL_CONTACT_RADIUS;
  const shape = traceShapes(map).find(({ points }) => points.some(touchesLip));
  if (!shape || shape.area < MIN_BARREL_AREA * getEllipseArea(disc.ellipse)) {
    return null;
  }
  return {
    confidence: measureMap(map).confidence,
    outline: buildOutline([shape], overview),
  };
};

const traceInnerBarrel = crop => {
  const inside = clipMap(crop.maps.barrel, crop.disc.ellipse);
  const map = subsampleMap(index => inside[index], COARSE_STRIDE);
  const { area, confidence } = measureMap(map);
  if (area < MIN_BARREL_AREA * getEllipseArea(crop.disc.ellipse)) {
    return null;
  }
  return { confidence, outline: buildOutline(traceShapes(map), crop) };
};

const isClearlyVisible = (section, trace) =>
  trace !== null &&
  trace.confidence >= MIN_CONFIDENCE[section] &&
  trace.outline.length > 0;

const traceBarrel = (overview, crop) => {
  const parts = [traceInnerBarrel(crop), traceOuterBarrel(overview)].filter(
    part => isClearlyVisible('barrel', part),
  );
  return {
    confidence: Math.max(0, ...parts.map(part => part.confidence)),
    outline: parts.flatMap(part => part.outline),
  };
};

/**
 * Returns the clearly visible sections of a located wheel, outlined in photo
 * pixels. A wheel has a lip and a face that spokes join or that fills the lip.
 */
export const outlineSections = ({ overview, crop }) => {
  const opening = findOpening(crop);
  const traces = {
    spokes: traceSpokes(crop),
    lip: traceLip(crop, opening),
    face: traceFace(crop, opening),
    barrel: traceBarrel(overview, crop),
  };
  const isFound = section => isClearlyVisible(section, traces[section]);
  if (!isFound('lip') || !isFound('face')) {
    return [];
  }
  if (!isFound('spokes') && !traces.face.isWholeDisc) {
    return [];
  }
  return Object.keys(traces)
    .filter(isFound)
    .map(section => {
      const { confidence, outline } = traces[section];
      return { section, confidence, outline };
    });
};
