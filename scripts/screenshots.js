const { spawnSync } = require('node:child_process');
const path = require('node:path');
const { parseArgs } = require('node:util');

const USAGE =
  'Usage: npm run screenshots -- OUTPUT_DIRECTORY [NAME_FILTER] [--wide] [--large-text] [--axe]';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    wide: { type: 'boolean', default: false },
    'large-text': { type: 'boolean', default: false },
    axe: { type: 'boolean', default: false },
  },
});
const [outputDirectory, nameFilter = ''] = positionals;

if (!outputDirectory) {
  console.error(USAGE);
  process.exit(2);
}

const screenshotOptions = {
  outputDirectory: path.resolve(outputDirectory),
  nameFilter,
  widths: values.wide ? [390, 320, 430] : [390, 320],
  hasLargeText: values['large-text'],
  checksAccessibility: values.axe,
};

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    '--config=tests/screenshots',
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      SCREENSHOT_OPTIONS: JSON.stringify(screenshotOptions),
    },
  },
);
process.exit(status ?? 1);
