const path = require('node:path');

const { press } = require('./editorDriver');

const SAMPLE_DIRECTORY = path.join(__dirname, '../../../dev/scan/samples');

const SAMPLE_PATHS = {
  portraitWheel: path.join(SAMPLE_DIRECTORY, 'machined-wheel.jpg'),
  mountedWheel: path.join(SAMPLE_DIRECTORY, 'mounted-wheel.jpg'),
  spring: path.join(SAMPLE_DIRECTORY, 'spring.jpg'),
};

const waitForHeading = (page, name) =>
  page.getByRole('heading', { name, exact: true }).waitFor();

/** Picks `file`, a path or a Playwright file payload, from Photo Scan's camera step. */
const scanFile = async ({ page, phone }, file) => {
  await press(page, 'Choose from gallery');
  await phone.pickFile(file);
};

module.exports = { SAMPLE_PATHS, scanFile, waitForHeading };
