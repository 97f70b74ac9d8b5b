import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';

/** A swatch of `hex`, or a dashed ring when `hex` is null. */
const ColorDot = ({ hex, size = 10, style }) => (
  <View
    style={[
      styles.dot,
      { width: size, height: size },
      hex ? { backgroundColor: hex } : styles.empty,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  dot: {
    borderWidth: 1,
    borderColor: colors.swatchEdge,
    borderRadius: radii.pill,
  },
  empty: { borderStyle: 'dashed', borderColor: colors.iconMuted },
});

export default ColorDot;
