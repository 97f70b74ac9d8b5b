import { useWindowDimensions } from 'react-native';

const MIN_HEIGHT = 700;

/** True when four full-width section rows would leave too little height for the photo. */
export const useIsShortLayout = () => {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_HEIGHT;
};
