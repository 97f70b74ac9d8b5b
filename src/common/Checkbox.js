import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const Checkbox = ({
  label,
  checked,
  onChange,
  leading,
  detail,
  disabled,
  style,
}) => (
  <Touchable
    role="checkbox"
    aria-label={label}
    aria-checked={checked}
    accessibilityHint={detail}
    repeatable
    disabled={disabled}
    onPress={() => onChange(!checked)}
    style={[styles.row, style]}
  >
    {leading}
    <AppText variant="bodyStrong" style={styles.label}>
      {label}
    </AppText>
    {detail ? <AppText variant="secondary">{detail}</AppText> : null}
    <Icon
      name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={26}
      color={checked ? colors.primary : colors.iconMuted}
    />
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1 },
});

export default Checkbox;
