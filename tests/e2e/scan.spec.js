const path = require('node:path');
const sharp = require('sharp');

const labels = require('../detection/fixtures/labels.json');
const { press, startQuote } = require('../support/browser/editorDriver');
const {
  SAMPLE_PATHS,
  scanFile,
  waitForHeading,
} = require('../support/browser/scanDriver');
const { expect, test } = require('./fixtures');

const LABEL = labels.find(({ file }) => file === 'wheel-on-car.jpg');
const LABELED_PHOTO_PATH = path.join(
  __dirname,
  '../detection/fixtures/images',
  LABEL.file,
);
const EXIF_ROTATE_90_CLOCKWISE = 6;
// A fraction of the photo's width or height.
const MAX_EDGE_ERROR = 0.04;

const getSection = (page, sectionName) =>
  page.getByRole('checkbox', { name: new RegExp(`^${sectionName}`) });

const getButton = (page, name) => page.getByRole('button', { name });

const measureLip = page => page.getByTestId('outline-lip').boundingBox();

/** The drawn lip as [left, top, right, bottom] in 0..1 of the displayed photo. */
const measureLipInPhoto = async page => {
  const lip = await measureLip(page);
  const image = page.getByTestId('scan-photo').locator('img');
  const photo = await image.boundingBox();
  return [
    (lip.x - photo.x) / photo.width,
    (lip.y - photo.y) / photo.height,
    (lip.x + lip.width - photo.x) / photo.width,
    (lip.y + lip.height - photo.y) / photo.height,
  ];
};

/** The labeled photo as a camera stores it: sideways pixels and an EXIF orientation. */
const createSidewaysPhoto = async () => ({
  name: 'sideways.jpg',
  mimeType: 'image/jpeg',
  buffer: await sharp(LABELED_PHOTO_PATH)
    .rotate(-90)
    .withMetadata({ orientation: EXIF_ROTATE_90_CLOCKWISE })
    .jpeg({ quality: 95 })
    .toBuffer(),
});

const openScan = async (page, phone, settings) => {
  await phone.open({
    settings: { detector: 'real', cameraPermission: 'granted', ...settings },
  });
  await startQuote(page);
  await press(page, 'Scan wheel');
};

// Without the zoom animation, an outline's first position is its final one.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('check 5: the real detector fills in the sections of a new wheel line', async ({
  page,
  phone,
}) => {
  await openScan(page, phone);
  await scanFile({ page, phone }, SAMPLE_PATHS.mountedWheel);

  await press(page, /^Use \d sections$/);

  await expect(getButton(page, /^Spokes color: .* Detected/)).toBeVisible();
  await expect(getButton(page, /^Lip color: .* Detected/)).toBeVisible();
  await expect(getButton(page, 'Photo 1, Uploaded')).toBeVisible();
});

test('check 6: a refused permission prompt leads to the gallery and Settings', async ({
  page,
  phone,
}) => {
  await openScan(page, phone, { cameraPermission: 'undetermined' });

  await press(page, /^Don.t allow$/);

  await expect(getButton(page, 'Open Settings')).toBeEnabled();
  await expect(getButton(page, 'Choose from gallery')).toBeEnabled();
});

test('the lip outline lies on the lip of a photo with an EXIF rotation', async ({
  page,
  phone,
}) => {
  await openScan(page, phone);

  await scanFile({ page, phone }, await createSidewaysPhoto());

  await expect(async () => {
    const edgeErrors = (await measureLipInPhoto(page)).map((edge, index) =>
      Math.abs(edge - LABEL.lip_bounding_box[index]),
    );
    expect(Math.max(...edgeErrors)).toBeLessThan(MAX_EDGE_ERROR);
  }).toPass();
});

test('a tap on the lip outline unchecks the lip', async ({ page, phone }) => {
  await openScan(page, phone, { detector: 'fixed' });
  await scanFile({ page, phone }, SAMPLE_PATHS.portraitWheel);
  await expect(getSection(page, 'Lip')).toBeChecked();
  const lip = await measureLip(page);

  await page.mouse.click(lip.x + lip.width / 2, lip.y);

  await expect(getSection(page, 'Lip')).not.toBeChecked();
});

test('a photo without a wheel is kept', async ({ page, phone }) => {
  await openScan(page, phone);
  await scanFile({ page, phone }, SAMPLE_PATHS.spring);
  await waitForHeading(page, 'No sections found — add them manually');

  await press(page, 'One color all over');

  await expect(getButton(page, 'Photo 1, Uploaded')).toBeVisible();
});
