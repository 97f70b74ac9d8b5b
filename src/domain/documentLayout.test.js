import { calculateImageSize, fitImage, getPageLayout } from './documentLayout';

it('fits a 4000 × 3000 logo in proportion', () => {
  expect(
    fitImage({ width: 4000, height: 3000 }, { width: 170, height: 60 }),
  ).toEqual({ width: 80, height: 60 });
});

it.each([
  ['US', 612],
  ['CA', 612],
  ['GB', 595],
  ['DE', 595],
])('uses the paper of %s, %i points wide', (country, pageWidth) => {
  expect(getPageLayout(country)).toMatchObject({ pageWidth });
});

it('scales the image to 1080 px wide in proportion', () => {
  expect(calculateImageSize({ width: 360, height: 500 })).toEqual({
    width: 1080,
    height: 1500,
  });
});
