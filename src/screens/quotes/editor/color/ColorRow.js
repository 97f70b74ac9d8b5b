import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../../common/AppText';
import ListRow from '../../../../common/ListRow';
import Row from '../../../../common/Row';
import ColorDot from '../../../../components/ColorDot';
import { colors, spacing } from '../../../../theme';

/** A row that opens the color picker. `children` is a second control at its end. */
const ColorRow = ({
  title,
  label = title,
  colorText,
  hex,
  actionLabel,
  onPress,
  children,
}) => {
  const { t } = useTranslation();

  return (
    <Row>
      <ListRow
        aria-label={t('labeled_value', { label, value: colorText })}
        title={title}
        subtitle={colorText}
        leading={<ColorDot hex={hex} size={28} />}
        trailing={
          actionLabel ? (
            <AppText variant="label" color={colors.primaryText}>
              {actionLabel}
            </AppText>
          ) : null
        }
        onPress={onPress}
        style={styles.color}
      />
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  color: { flex: 1, paddingVertical: spacing.xs },
});

export default ColorRow;
