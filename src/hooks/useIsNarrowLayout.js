import { useWindowDimensions } from 'react-native';

/** True when the window, divided by the font scale, is under `minWidth` points wide. */
export const useIsNarrowLayout = (minWidth = 360) => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
};
