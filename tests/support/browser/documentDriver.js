/** Runs in the page: seeds a branded shop and a draft with `lineCount` lines and `photoCount` photos. */
const seedDocument = async (
  session,
  { lineCount = 2, photoCount = 0, shop, quote } = {},
) => {
  const { services, buildWheelLine, buildPartLine, buildFixedLine } = session;
  await services.shopService.saveShop({
    logo: await session.importSampleLogo(),
    phone: '(555) 010-0100',
    email: 'shop@example.com',
    taxRatePct: 8,
    terms:
      'Tires must be removed before drop-off.\nColors shown are a guide; ask to see a sample.\nPayment is due at pickup.',
    ...shop,
  });
  const lineBuilders = [
    () =>
      buildWheelLine({
        stripping: true,
        sectionColors: {
          spokes: 'Gloss Black',
          lip: 'Candy Red',
          face: 'Gloss Black',
        },
      }),
    () => buildPartLine({ coats: 2, blast: true }),
    () =>
      buildFixedLine({
        description: 'B&M 18" lip <raw> Łukasz Иван ₹',
        qty: 2,
      }),
  ];
  const photos = [];
  for (let index = 0; index < photoCount; index += 1) {
    photos.push(await session.importSamplePhoto(index % 3));
  }
  return session.seedQuote(services, {
    customer: { name: 'Harbor Auto Body', phone: '(555) 010-0142' },
    lineItems: Array.from({ length: lineCount }, (_, index) =>
      lineBuilders[index % lineBuilders.length](),
    ),
    photos,
    ...quote,
  });
};

const openQuoteDetail = async (page, number = 'Q-0001') => {
  await page.getByRole('tab', { name: 'Quotes' }).click();
  await page.getByText(number).click();
};

const openFirstPreview = async page => {
  await openQuoteDetail(page);
  await page.getByRole('button', { name: /^(Preview|Share again)/ }).click();
  await page.getByText('Prepared for').waitFor();
};

const shareDocument = async ({ page, phone }, format) => {
  await page.getByRole('button', { name: `Share as ${format}` }).click();
  return phone.readSharedFile();
};

module.exports = {
  seedDocument,
  openQuoteDetail,
  openFirstPreview,
  shareDocument,
};
