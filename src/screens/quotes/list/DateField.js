import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../common/AppText';
import Touchable from '../../../common/Touchable';
import { useFormatters } from '../../../hooks/useFormatters';
import { colors, radii, spacing } from '../../../theme';

const DateField = ({ label, date, isActive, onPress }) => {
  const { t } = useTranslation('quotes');
  const { formatDate } = useFormatters();
  const value = date ? formatDate(date) : t('any_date');

  return (
    <Touchable
      aria-label={t('common:labeled_value', { label, value })}
      aria-expanded={isActive}
      onPress={onPress}
      style={[styles.field, isActive && styles.active]}
    >
      <AppText variant="caption">{label}</AppText>
      <AppText
        variant={date ? 'bodyStrong' : 'body'}
        color={date ? colors.text : colors.textSecondary}
      >
        {value}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  field: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  active: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});

export default DateField;
