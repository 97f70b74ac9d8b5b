import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A chip with a boolean `selected` is one choice of several; without it, a button. */
const Chip = ({
  label,
  selected,
  role = selected === undefined ? 'button' : 'radio',
  icon,
  trailingIcon,
  leading,
  style,
  ...touchableProps
}) => {
  const textColor = selected ? colors.onPrimary : tones.neutral.text;
  const isButton = role === 'button';

  return (
    <Touchable
      role={role}
      aria-checked={isButton ? undefined : selected}
      repeatable={!isButton}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon ? <Icon name={icon} size={16} color={textColor} /> : leading}
        <AppText
          variant="label"
          color={textColor}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon ? (
          <Icon name={trailingIcon} size={16} color={textColor} />
        ) : null}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.fieldFill,
  },
  selected: { backgroundColor: colors.inverseSurface },
  label: { flexShrink: 1 },
});

export default Chip;
