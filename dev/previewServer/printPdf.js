const { chromium } = require('@playwright/test');

const { getChromiumLaunchOptions } = require('./chromium');

const POINTS_PER_INCH = 72;

const formatInches = points => `${points / POINTS_PER_INCH}in`;

/** Prints self-contained HTML to a PDF. Sizes are in points. */
const printPdf = async ({ html, pageWidth, pageHeight, margin }) => {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    const side = formatInches(margin);
    return await page.pdf({
      width: formatInches(pageWidth),
      height: formatInches(pageHeight),
      margin: { top: side, right: side, bottom: side, left: side },
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
};

module.exports = { printPdf };
