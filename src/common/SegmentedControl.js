import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing, tones } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const SegmentedControl = ({
  label,
  options,
  value,
  onChange,
  onDark = false,
  style,
}) => {
  const unselectedColor = onDark ? colors.onPrimary : tones.neutral.text;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, onDark && styles.darkTrack, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            repeatable
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                align="center"
                color={isSelected ? colors.text : unselectedColor}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.fieldFill,
  },
  darkTrack: { backgroundColor: colors.onDarkFill },
  target: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - spacing.xs,
  },
  selected: { backgroundColor: colors.surface, ...shadows.card },
});

export default SegmentedControl;
