import sharp from 'sharp';

const TILE_SIZE = 400;
const CAPTION_HEIGHT = 20;
const COLUMN_COUNT = 5;
const SECTION_COLORS = {
  spokes: '#22D3EE',
  lip: '#FB923C',
  face: '#A3E635',
  barrel: '#C084FC',
};

const drawSection = ({ section, outline }, { width, height }) => {
  const pathData = outline
    .map(polygon => polygon.map(({ x, y }) => `${x * width},${y * height}`))
    .map(points => `M${points.join('L')}Z`)
    .join('');
  const color = SECTION_COLORS[section];
  return `<path d="${pathData}" fill="${color}" fill-opacity="0.2" fill-rule="evenodd" stroke="${color}"/>`;
};

const drawCaption = ({ label, sections, isCorrect, lipIou }) => {
  const text = [
    encodeURIComponent(label.file),
    lipIou === null ? '' : `IoU ${lipIou.toFixed(2)}`,
    ...sections.map(
      ({ section, confidence }) =>
        `${section[0]}${Math.round(confidence * 100)}`,
    ),
  ].join(' ');
  const color = isCorrect ? '#FFFFFF' : '#FF5555';
  const y = TILE_SIZE + CAPTION_HEIGHT - 5;
  return `<text x="4" y="${y}" font-family="sans-serif" font-size="15" fill="${color}">${text}</text>`;
};

const buildTileLayers = async (result, index) => {
  const { data, info } = await sharp(result.label.imagePath)
    .autoOrient()
    .resize(TILE_SIZE, TILE_SIZE, { fit: 'inside' })
    .png({ compressionLevel: 0 })
    .toBuffer({ resolveWithObject: true });
  const overlay = [
    `<svg width="${TILE_SIZE}" height="${TILE_SIZE + CAPTION_HEIGHT}">`,
    ...result.sections.map(section => drawSection(section, info)).reverse(),
    drawCaption(result),
    '</svg>',
  ].join('');
  const position = {
    left: (index % COLUMN_COUNT) * TILE_SIZE,
    top: Math.floor(index / COLUMN_COUNT) * (TILE_SIZE + CAPTION_HEIGHT),
  };
  return [
    { input: data, ...position },
    { input: Buffer.from(overlay), ...position },
  ];
};

/** Writes every photo with its outlines, lip IoU and confidences. Errors are red. */
export const writeContactSheet = async (results, outputPath) => {
  const layers = await Promise.all(results.map(buildTileLayers));
  const rowCount = Math.ceil(results.length / COLUMN_COUNT);
  const create = {
    width: COLUMN_COUNT * TILE_SIZE,
    height: rowCount * (TILE_SIZE + CAPTION_HEIGHT),
    channels: 3,
    background: '#111111',
  };
  await sharp({ create })
    .composite(layers.flat())
    .jpeg({ quality: 90, chromaSubsampling: '4:4:4' })
    .toFile(outputPath);
};
