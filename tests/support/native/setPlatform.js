import { Platform } from 'react-native';

/** Sets Platform.OS for each test of the enclosing describe block. */
export const setPlatform = platform => {
  let replacement;
  beforeEach(() => {
    replacement = jest.replaceProperty(Platform, 'OS', platform);
  });
  afterEach(() => replacement.restore());
};
