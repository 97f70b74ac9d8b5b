import { Animated, StyleSheet, View } from 'react-native';

import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { colors, radii, sizes, spacing } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const THUMB_TRAVEL = 20;

/** The whole row is the switch, so it is one touch target and one screen reader element. */
const SwitchRow = ({ label, hint, value, onValueChange, disabled, style }) => {
  const translateX = useAnimatedNumber(value ? THUMB_TRAVEL : 0);

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={Boolean(value)}
      accessibilityHint={hint}
      repeatable
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={[styles.row, style]}
    >
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {hint ? <AppText variant="secondary">{hint}</AppText> : null}
      </View>
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View
          style={[styles.thumb, { transform: [{ translateX }] }]}
        />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.iconMuted,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});

export default SwitchRow;
