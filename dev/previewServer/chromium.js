const which = require('which');

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () =>
  process.env.CHROMIUM_PATH ||
  COMMAND_NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);

/** Playwright's launch options for the Chromium that is installed on this machine. */
const getChromiumLaunchOptions = () => {
  const executablePath = findChromium();
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
};

module.exports = { getChromiumLaunchOptions };
