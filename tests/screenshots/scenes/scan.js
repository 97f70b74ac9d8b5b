const { press, startQuote } = require('../../support/browser/editorDriver');
const {
  SAMPLE_PATHS,
  scanFile,
  waitForHeading,
} = require('../../support/browser/scanDriver');

const FOUND_HEADING = /sections found$/;
const UNREADABLE_FILE = {
  name: 'wheel.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not a JPEG'),
};

// Each seed runs in the page, so it can use only its arguments.

const seedColoredWheel = ({ services, seedQuote, buildWheelLine }) => {
  const sectionColors = {
    lip: 'Candy Red',
    barrel: 'Illusion Cherry PMB-6905 over Super Chrome with Clear Vision',
  };
  return seedQuote(services, {
    lineItems: [buildWheelLine({ color: 'Gloss Black', sectionColors })],
  });
};

const seedMaxPhotos = async ({ services, seedQuote, importSamplePhoto }) => {
  const photos = [];
  while (photos.length < 20) {
    photos.push({ ...(await importSamplePhoto()), lineItemId: null });
  }
  await seedQuote(services, { photos });
};

const createNewQuoteScene = (name, settings, run) => ({
  name,
  settings: { detector: 'real', ...settings },
  run: async context => {
    await startQuote(context.page);
    await press(context.page, 'Scan wheel');
    await run(context);
  },
});

const createResultScene = (name, settings, samplePath, expectedHeading) =>
  createNewQuoteScene(name, settings, async context => {
    await scanFile(context, samplePath);
    await waitForHeading(context.page, expectedHeading);
  });

const createRescanScene = (name, seed, run) => ({
  name,
  settings: { detector: 'real' },
  seed,
  run: async context => {
    const { page } = context;
    await press(page, 'Quotes', 'tab');
    await press(page, /Q-0001/);
    await press(page, 'Edit');
    await press(page, /^4 × 18" wheels/);
    await waitForHeading(page, 'Wheels');
    await press(page, 'Scan wheel');
    await scanFile(context, SAMPLE_PATHS.mountedWheel);
    await waitForHeading(page, FOUND_HEADING);
    await run?.(page);
  },
});

module.exports = [
  createNewQuoteScene('scan-camera', {}, ({ page }) =>
    page.getByText('Fit the wheel in the circle').waitFor(),
  ),
  createNewQuoteScene(
    'scan-permission',
    { cameraPermission: 'undetermined' },
    ({ page }) =>
      page.getByRole('button', { name: 'Allow', exact: true }).waitFor(),
  ),
  createNewQuoteScene(
    'scan-denied',
    { cameraPermission: 'denied' },
    ({ page }) => waitForHeading(page, 'Camera access is off'),
  ),
  createNewQuoteScene(
    'scan-no-camera',
    { cameraCondition: 'unavailable' },
    ({ page }) => waitForHeading(page, 'No camera found'),
  ),
  createNewQuoteScene('scan-unreadable', {}, async context => {
    await scanFile(context, UNREADABLE_FILE);
    await context.page.getByRole('alert').waitFor();
  }),
  createResultScene(
    'scan-progress',
    { detector: 'pending' },
    SAMPLE_PATHS.portraitWheel,
    'Looking for sections…',
  ),
  createResultScene(
    'scan-result',
    {},
    SAMPLE_PATHS.mountedWheel,
    FOUND_HEADING,
  ),
  createResultScene(
    'scan-empty',
    {},
    SAMPLE_PATHS.spring,
    'No sections found — add them manually',
  ),
  createResultScene(
    'scan-failed',
    { detector: 'error' },
    SAMPLE_PATHS.mountedWheel,
    'The scan didn’t finish',
  ),
  createRescanScene('scan-rescan', seedColoredWheel, page =>
    press(page, /^Spokes/, 'checkbox'),
  ),
  createRescanScene('scan-one-color', seedColoredWheel, async page => {
    await press(page, 'One color all over');
    await waitForHeading(page, 'Remove the section colors?');
  }),
  createRescanScene('scan-discard', seedColoredWheel, async page => {
    await press(page, 'Close');
    await waitForHeading(page, 'Discard this scan?');
  }),
  createRescanScene('scan-photo-limit', seedMaxPhotos),
];
