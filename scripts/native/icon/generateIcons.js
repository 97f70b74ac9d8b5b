// Renders wheel.svg to the app icons and launch images of both native projects.
const fs = require('fs');
const path = require('path');

const { Resvg } = require('@resvg/resvg-js');
const { PNG } = require('pngjs');

const {
  ANDROID_RESOURCES,
  IOS_ASSETS,
  resolvePath,
} = require('../projectFiles');

const WHEEL_SVG = fs.readFileSync(path.join(__dirname, 'wheel.svg'), 'utf8');

const BACKGROUND_SVG = `
  <linearGradient id="background" x1="0" y1="0" x2="1" y2="1">
    <stop offset="0" stop-color="#2B1710"/>
    <stop offset="1" stop-color="#6B2810"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#background)"/>`;

// Android tints a themed icon by its alpha channel. Deriving alpha from red
// keeps the lip and spokes and drops the dark barrel.
const MONOCHROME_FILTER_SVG = `
  <filter id="monochrome" color-interpolation-filters="sRGB">
    <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  4 0 0 0 -1.4"/>
    <feComposite operator="in" in2="SourceAlpha"/>
  </filter>`;

const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const ADAPTIVE_ICON_DP = 108;
const SPLASH_ICON_DP = 288;
const LAUNCH_WHEEL_POINTS = 144;

// The wheel's diameter as a percentage of the image. A launcher shows only the
// central 72 dp of an adaptive icon.
const IOS_WHEEL_PERCENT = 78;
const ADAPTIVE_WHEEL_PERCENT = 52;

const drawWheel = percent => {
  const offset = (100 - percent) / 2;
  const frame = `x="${offset}" y="${offset}" width="${percent}" height="${percent}"`;
  return WHEEL_SVG.replace('<svg ', `<svg ${frame} `);
};

const writePng = (filePath, content, sizePx, { hasAlpha = true } = {}) => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>`;
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: sizePx },
    font: { loadSystemFonts: false },
  });
  const image = PNG.sync.read(renderer.render().asPng());
  const outputPath = resolvePath(filePath);
  fs.mkdirSync(path.dirname(outputPath), { recursive: true });
  fs.writeFileSync(
    outputPath,
    PNG.sync.write(image, { colorType: hasAlpha ? 6 : 2 }),
  );
};

const listCatalogImages = directory =>
  require(resolvePath(`${directory}/Contents.json`)).images;

const writeIosImages = () => {
  const iconDirectory = `${IOS_ASSETS}/AppIcon.appiconset`;
  for (const { filename, size, scale } of listCatalogImages(iconDirectory)) {
    writePng(
      `${iconDirectory}/${filename}`,
      BACKGROUND_SVG + drawWheel(IOS_WHEEL_PERCENT),
      parseFloat(size) * parseFloat(scale),
      // The App Store rejects an icon with an alpha channel.
      { hasAlpha: false },
    );
  }

  const launchDirectory = `${IOS_ASSETS}/LaunchWheel.imageset`;
  for (const { filename, scale } of listCatalogImages(launchDirectory)) {
    const sizePx = LAUNCH_WHEEL_POINTS * parseFloat(scale);
    writePng(`${launchDirectory}/${filename}`, drawWheel(100), sizePx);
  }
};

const writeAndroidImages = () => {
  const foreground = drawWheel(ADAPTIVE_WHEEL_PERCENT);
  const monochrome = `${MONOCHROME_FILTER_SVG}<g filter="url(#monochrome)">${foreground}</g>`;
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const directory = `${ANDROID_RESOURCES}/mipmap-${density}`;
    const sizePx = ADAPTIVE_ICON_DP * scale;
    writePng(`${directory}/ic_launcher_foreground.png`, foreground, sizePx);
    writePng(`${directory}/ic_launcher_monochrome.png`, monochrome, sizePx);
  }

  writePng(
    `${ANDROID_RESOURCES}/drawable-xxhdpi/launch_wheel.png`,
    drawWheel((100 * LAUNCH_WHEEL_POINTS) / SPLASH_ICON_DP),
    SPLASH_ICON_DP * ANDROID_DENSITIES.xxhdpi,
  );
};

writeIosImages();
writeAndroidImages();
