const fs = require('node:fs/promises');

const {
  openFirstPreview,
  seedDocument,
  shareDocument,
} = require('../support/browser/documentDriver');
const { test, expect } = require('./fixtures');

const PNG_WIDTH_OFFSET = 16;
// The first and last text of each block that must stay on one page.
const BLOCK_BOUNDARIES = [
  ['two-tone', '240.00'],
  ['Valve cover', 'Blast prep'],
  ['<raw>', '45.00'],
  ['Subtotal', 'Total'],
];

const countOccurrences = (text, part) => text.split(part).length - 1;

const shareSeededDocument = async (
  { page, phone },
  { format, settings, ...seedArgument },
) => {
  await phone.open({ seed: seedDocument, seedArgument, settings });
  await openFirstPreview(page);
  const file = await shareDocument({ page, phone }, format);
  await fs.writeFile(test.info().outputPath(file.fileName), file.bytes);
  return file;
};

test('a one-line quote prints on one page', async ({ page, phone }) => {
  const { pageCount } = await shareSeededDocument(
    { page, phone },
    { format: 'PDF', lineCount: 1 },
  );

  expect(pageCount).toBe(1);
});

for (const [paper, locale] of [
  ['Letter', 'en-US'],
  ['A4', 'en-GB'],
]) {
  test(`25 lines and 8 photos split no row or totals on ${paper}`, async ({
    page,
    phone,
  }) => {
    const { pageTexts } = await shareSeededDocument(
      { page, phone },
      { format: 'PDF', lineCount: 25, photoCount: 8, settings: { locale } },
    );

    expect(pageTexts.length).toBeGreaterThan(1);
    for (const [firstText, lastText] of BLOCK_BOUNDARIES) {
      expect(pageTexts.join()).toContain(firstText);
      expect(pageTexts.map(text => countOccurrences(text, lastText))).toEqual(
        pageTexts.map(text => countOccurrences(text, firstText)),
      );
    }
  });
}

test('the shared image is 1080 px wide', async ({ page, phone }) => {
  const { bytes } = await shareSeededDocument(
    { page, phone },
    { format: 'image', photoCount: 2 },
  );

  expect(bytes.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1080);
});
