import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import WheelDiagram from '../../components/WheelDiagram';
import { colors, radii, spacing } from '../../theme';

const MIN_WHEEL_SIZE = 64;
const MAX_WHEEL_SIZE = 216;
const SIDE_WHEEL_SCALE = 0.62;
const RING_WIDTH = spacing.sm;
const BOTTOM_MARGIN = spacing.lg;

const buildTwoToneWheel = (colorHex, lipColorHex) => ({
  colorHex,
  sections: [
    { section: 'lip', colorHex: lipColorHex },
    { section: 'barrel', colorHex: '#3A3433' },
  ],
});

const LEFT_WHEEL = buildTwoToneWheel('#C9A24B', '#D9DBDE');
const CENTER_WHEEL = buildTwoToneWheel('#F1EDE6', '#E8590C');
const RIGHT_WHEEL = buildTwoToneWheel('#2F6FD0', '#D9DBDE');

/** Fills the height that the form leaves, and disappears when the keyboard takes it. */
const WheelShowcase = () => {
  const [height, setHeight] = useState(0);
  const size = Math.min(
    Math.floor(height) - 2 * RING_WIDTH - BOTTOM_MARGIN,
    MAX_WHEEL_SIZE,
  );
  const sideSize = Math.round(size * SIDE_WHEEL_SCALE);

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {size >= MIN_WHEEL_SIZE && (
        <View style={[StyleSheet.absoluteFill, styles.wheels]}>
          <WheelDiagram wheel={LEFT_WHEEL} size={sideSize} hasShadow />
          <View style={styles.ring}>
            <WheelDiagram wheel={CENTER_WHEEL} size={size} hasShadow />
          </View>
          <WheelDiagram wheel={RIGHT_WHEEL} size={sideSize} hasShadow />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1, overflow: 'hidden' },
  wheels: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingBottom: BOTTOM_MARGIN,
  },
  ring: {
    padding: RING_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: colors.onDarkFill,
  },
});

export default WheelShowcase;
