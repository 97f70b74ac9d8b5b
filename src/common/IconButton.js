import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, tones } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  tint: tones.primary,
  primary: { fill: colors.primary, text: colors.onPrimary },
  light: { fill: colors.surface, text: colors.primaryText },
  plain: { fill: colors.transparent, text: colors.textSecondary },
  onDark: { fill: colors.onDarkFill, text: colors.onPrimary },
};

const IconButton = ({
  icon,
  label,
  variant = 'tint',
  busy = false,
  style,
  ...touchableProps
}) => {
  const { fill, text } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      busy={busy}
      style={[styles.button, { backgroundColor: fill }, style]}
      {...touchableProps}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        <Icon name={icon} color={text} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

export default IconButton;
