import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../common/AppText';
import Row from '../../../common/Row';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { colors, spacing } from '../../../theme';

/** A labeled value, with `previousValue` struck through beside it when that differs. */
const ValueChangeRow = ({
  label,
  value,
  previousValue = value,
  maxLabelLineCount,
}) => {
  const { t } = useTranslation('settings');
  const isNarrow = useIsNarrowLayout();
  const isChanged = previousValue !== value;

  return (
    <Row
      accessible
      role="group"
      aria-label={t(isChanged ? 'changed_value' : 'common:labeled_value', {
        label,
        value,
        previousValue,
      })}
    >
      <AppText
        variant={isNarrow ? 'secondary' : 'body'}
        color={colors.textSecondary}
        numberOfLines={maxLabelLineCount}
        style={styles.label}
      >
        {label}
      </AppText>
      <Row wrap gap={0} style={styles.values}>
        {isChanged && (
          <AppText variant="secondary" tabular style={styles.previousValue}>
            {previousValue}
          </AppText>
        )}
        <AppText variant="bodyStrong" tabular style={styles.value}>
          {value}
        </AppText>
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  label: { flex: 1 },
  values: {
    maxWidth: '60%',
    justifyContent: 'flex-end',
  },
  value: { marginLeft: spacing.sm },
  previousValue: { textDecorationLine: 'line-through' },
});

export default ValueChangeRow;
