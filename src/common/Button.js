import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { fill: colors.primary, text: colors.onPrimary },
  secondary: tones.primary,
  neutral: { fill: colors.fieldFill, text: colors.text },
  light: { fill: colors.surface, text: colors.primaryText },
  text: { fill: colors.transparent, text: colors.primaryText },
  danger: { fill: colors.danger, text: colors.onPrimary },
  dangerText: { fill: colors.transparent, text: colors.danger },
};

const Button = ({
  label,
  variant = 'primary',
  compact = false,
  icon,
  trailingIcon,
  busy = false,
  style,
  ...touchableProps
}) => {
  const { fill, text } = VARIANTS[variant];

  return (
    <Touchable
      busy={busy}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: fill },
        style,
      ]}
      {...touchableProps}
    >
      {busy && <ActivityIndicator aria-hidden color={text} />}
      {!busy && icon ? <Icon name={icon} size={20} color={text} /> : null}
      <AppText
        variant="bodyStrong"
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon ? (
        <Icon name={trailingIcon} size={20} color={text} />
      ) : null}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});

export default Button;
