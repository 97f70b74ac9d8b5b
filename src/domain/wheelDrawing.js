// The wheel drawing as SVG path data, shared by WheelDiagram and the PDF's HTML.

export const WHEEL_VIEW_SIZE = 200;

const CENTER = WHEEL_VIEW_SIZE / 2;
const RADII = {
  rim: 99,
  lip: 85,
  barrel: 69,
  face: 24,
  lugCircle: 16.5,
  cap: 9,
  lug: 3.1,
};
const SPOKE_ANGLES = [0, 1, 2, 3, 4].map(index => (index * 2 * Math.PI) / 5);
const BARE_METAL_HEX = {
  spokes: '#B9B6B3',
  face: '#B9B6B3',
  lip: '#C9C6C3',
  barrel: '#B3AEAA',
};
const HEX_COLOR_PATTERN = /^#[0-9a-f]{6}$/i;

// One Y-shaped spoke as [lateral offset, distance from the center] pairs.
const SPOKE_OUTLINE = [
  [-9.5, 20],
  [-6.2, 36],
  [-7, 50],
  [-25.5, 82.5],
  [-16.5, 85],
  [0, 58],
  [16.5, 85],
  [25.5, 82.5],
  [7, 50],
  [6.2, 36],
  [9.5, 20],
];
const SPOKE_RIDGES = [
  [
    [0, 26],
    [0, 51],
    [-20.5, 82],
  ],
  [
    [0, 51],
    [20.5, 82],
  ],
];
const SPOKE_FORK_DISTANCE = 51;
const SPOKE_BRANCH_SLOPE = 20.5 / 31;
const SPOKE_HIT_HALF_WIDTH = 10;
const HIT_MARGIN = 4;

/** Stops of the diagonal gloss gradient that fills WHEEL_SHEEN_PATH. */
export const WHEEL_SHEEN_STOPS = [
  { offset: 0.1, stopColor: '#FFFFFF', stopOpacity: 0.34 },
  { offset: 0.48, stopColor: '#FFFFFF', stopOpacity: 0 },
  { offset: 0.52, stopColor: '#000000', stopOpacity: 0 },
  { offset: 0.9, stopColor: '#000000', stopOpacity: 0.16 },
];

const getPoint = (angle, [offset, distance]) => ({
  x: CENTER + offset * Math.cos(angle) + distance * Math.sin(angle),
  y: CENTER + offset * Math.sin(angle) - distance * Math.cos(angle),
});

const formatPoint = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

const buildCirclePath = (radius, { x, y } = { x: CENTER, y: CENTER }) =>
  `M${formatPoint({ x: x - radius, y })}` +
  `a${radius} ${radius} 0 1 0 ${radius * 2} 0` +
  `a${radius} ${radius} 0 1 0 ${-radius * 2} 0Z`;

const buildRingPath = (outerRadius, innerRadius) =>
  buildCirclePath(outerRadius) + buildCirclePath(innerRadius);

const buildPolylinePath = (angle, points) =>
  `M${points.map(point => formatPoint(getPoint(angle, point))).join('L')}`;

const repeatPerSpoke = buildPath => SPOKE_ANGLES.map(buildPath).join('');

export const WHEEL_SECTION_PATHS = {
  barrel: buildRingPath(RADII.lip + 1, RADII.barrel),
  spokes: repeatPerSpoke(
    angle => `${buildPolylinePath(angle, SPOKE_OUTLINE)}Z`,
  ),
  lip: buildRingPath(RADII.rim, RADII.lip),
  face: buildCirclePath(RADII.face),
};

export const WHEEL_SHEEN_PATH = buildRingPath(RADII.rim, RADII.barrel);

const DETAIL_PATHS = {
  lipShadow: buildRingPath(RADII.lip, RADII.lip - 4),
  lipBead: buildCirclePath(RADII.rim - 5),
  spokeRidges: repeatPerSpoke(angle =>
    SPOKE_RIDGES.map(ridge => buildPolylinePath(angle, ridge)).join(''),
  ),
  lugs: repeatPerSpoke(angle =>
    buildCirclePath(RADII.lug, getPoint(angle, [0, -RADII.lugCircle])),
  ),
  cap: buildCirclePath(RADII.cap),
};

// The edge keeps a white wheel visible on a white card.
const EDGE = { stroke: '#000000', strokeOpacity: 0.24, strokeWidth: 0.9 };
const SHADE = { fill: '#000000', fillOpacity: 0.16 };
const HIGHLIGHT = {
  fill: 'none',
  stroke: '#FFFFFF',
  strokeOpacity: 0.4,
  strokeWidth: 1.2,
};

// Only #RRGGBB values pass, because renderWheelSvg writes the result into markup unescaped.
const getSectionHex = (wheel, section) => {
  const sectionFinish = wheel?.sections?.find(
    finish => finish.section === section,
  );
  const hasOwnColor = Boolean(sectionFinish?.color || sectionFinish?.colorHex);
  const hex = hasOwnColor ? sectionFinish.colorHex : wheel?.colorHex;
  return HEX_COLOR_PATTERN.test(hex) ? hex : BARE_METAL_HEX[section];
};

const buildShape = (name, d, paint) => ({
  name,
  attributes: { d, fillRule: 'evenodd', ...paint },
});

/**
 * Returns `{ name, attributes }` paths in paint order. A section takes its own color,
 * else the whole wheel's `colorHex`. A color without a hex value is drawn as bare metal.
 */
export const buildWheelShapes = wheel => {
  const buildSectionShape = section =>
    buildShape(section, WHEEL_SECTION_PATHS[section], {
      fill: getSectionHex(wheel, section),
      ...EDGE,
    });

  return [
    buildSectionShape('barrel'),
    // A gray veil separates the barrel from spokes of the same color, light or dark.
    buildShape('barrelDepth', WHEEL_SECTION_PATHS.barrel, {
      fill: '#817B77',
      fillOpacity: 0.5,
    }),
    buildShape('lipShadow', DETAIL_PATHS.lipShadow, SHADE),
    buildSectionShape('spokes'),
    buildShape('spokeRidges', DETAIL_PATHS.spokeRidges, {
      ...HIGHLIGHT,
      strokeOpacity: 0.14,
      strokeWidth: 2,
    }),
    buildSectionShape('lip'),
    buildShape('lipBead', DETAIL_PATHS.lipBead, HIGHLIGHT),
    buildSectionShape('face'),
    buildShape('cap', DETAIL_PATHS.cap, { ...HIGHLIGHT, ...SHADE }),
    buildShape('lugs', DETAIL_PATHS.lugs, { fill: '#F2EFEC', ...EDGE }),
  ];
};

const isNearSpoke = (deltaX, deltaY, angle) => {
  const offset = deltaX * Math.cos(angle) + deltaY * Math.sin(angle);
  const distance = deltaX * Math.sin(angle) - deltaY * Math.cos(angle);
  const branchOffset =
    Math.max(0, distance - SPOKE_FORK_DISTANCE) * SPOKE_BRANCH_SLOPE;
  return (
    distance > 0 &&
    Math.abs(Math.abs(offset) - branchOffset) <= SPOKE_HIT_HALF_WIDTH
  );
};

/** Returns the section at `x`, `y` in view box units, or null outside the wheel. Thin sections are widened for a fingertip. */
export const findSectionAtPoint = (x, y) => {
  const deltaX = x - CENTER;
  const deltaY = y - CENTER;
  const radius = Math.hypot(deltaX, deltaY);

  if (radius > RADII.rim + HIT_MARGIN) {
    return null;
  }
  if (radius >= RADII.lip - HIT_MARGIN) {
    return 'lip';
  }
  if (radius <= RADII.face + HIT_MARGIN) {
    return 'face';
  }
  const isInsideBarrel = radius < RADII.barrel - HIT_MARGIN * 2;
  return isInsideBarrel ||
    SPOKE_ANGLES.some(angle => isNearSpoke(deltaX, deltaY, angle))
    ? 'spokes'
    : 'barrel';
};

const convertToKebabCase = name =>
  name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);

const renderElement = (tagName, attributes) => {
  const attributeMarkup = Object.entries(attributes).map(
    ([name, value]) => `${convertToKebabCase(name)}="${value}"`,
  );
  return `<${tagName} ${attributeMarkup.join(' ')}/>`;
};

export const renderWheelSvg = (wheel, sizePx) =>
  [
    `<svg aria-hidden="true" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${WHEEL_VIEW_SIZE} ${WHEEL_VIEW_SIZE}">`,
    '<defs><linearGradient id="wheel-sheen" x1="0" y1="0" x2="1" y2="1">',
    ...WHEEL_SHEEN_STOPS.map(stop => renderElement('stop', stop)),
    '</linearGradient></defs>',
    ...buildWheelShapes(wheel).map(shape =>
      renderElement('path', shape.attributes),
    ),
    renderElement('path', {
      d: WHEEL_SHEEN_PATH,
      fillRule: 'evenodd',
      fill: 'url(#wheel-sheen)',
    }),
    '</svg>',
  ].join('');
