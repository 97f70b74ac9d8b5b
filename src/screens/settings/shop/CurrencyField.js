import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import AppText from '../../../common/AppText';
import BottomSheet from '../../../common/BottomSheet';
import Icon from '../../../common/Icon';
import Touchable from '../../../common/Touchable';
import { findCurrency } from '../../../domain/currencies';
import { joinDetails } from '../../../domain/lineItemText';
import { useSheet } from '../../../hooks/useSheet';
import { colors, fonts, radii, spacing } from '../../../theme';
import CurrencyList from './CurrencyList';

/** `changedHint` shows while the value differs from the saved currency. */
const CurrencyField = ({ control, changedHint }) => {
  const { t } = useTranslation('settings');
  const sheet = useSheet();
  const { field, fieldState } = useController({ control, name: 'currency' });
  const label = t('currency');
  const value = joinDetails([field.value, findCurrency(field.value)?.name]);

  const handleSelect = code => {
    Keyboard.dismiss();
    field.onChange(code);
    sheet.close();
  };

  return (
    <View style={styles.container}>
      <AppText variant="secondary" style={styles.label}>
        {label}
      </AppText>
      <Touchable
        aria-label={t('common:labeled_value', { label, value })}
        onPress={sheet.open}
        style={styles.frame}
      >
        <AppText numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
        <Icon name="chevron-down" color={colors.textSecondary} />
      </Touchable>
      {changedHint && fieldState.isDirty ? (
        <AppText variant="caption">{changedHint}</AppText>
      ) : null}
      <BottomSheet title={label} scrollable={false} fullHeight {...sheet.props}>
        <CurrencyList selectedCode={field.value} onSelect={handleSelect} />
      </BottomSheet>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  label: { fontFamily: fonts.semiBold },
  frame: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  value: { flex: 1, fontFamily: fonts.semiBold },
});

export default CurrencyField;
