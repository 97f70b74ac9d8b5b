import { screen } from '@testing-library/react-native';

import { press } from './editorDriver';

export const findHeading = name => screen.findByRole('heading', { name });

export const getSection = sectionName =>
  screen.getByRole('checkbox', { name: new RegExp(`^${sectionName}`) });

/** Opens Photo Scan from the quote or wheel editor, picks a photo and waits for `expectedHeading`. */
export const scanGalleryPhoto = async (
  user,
  expectedHeading = '2 sections found',
) => {
  await press(user, 'Scan wheel');
  await press(user, 'Choose from gallery');
  await findHeading(expectedHeading);
};

/** Leaves the next detection pending. Returns the function that resolves it. */
export const deferNextDetection = ({ sectionDetector }) => {
  let resolveDetection;
  const detection = new Promise(resolve => {
    resolveDetection = resolve;
  });
  jest.spyOn(sectionDetector, 'detect').mockReturnValueOnce(detection);
  return resolveDetection;
};
