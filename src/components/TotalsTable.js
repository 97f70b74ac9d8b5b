import { StyleSheet, View } from 'react-native';

import AppText from '../common/AppText';
import Row from '../common/Row';
import { colors, spacing } from '../theme';

const TotalsTable = ({ rows, compact = false, style }) => {
  const labelVariant = compact ? 'secondary' : 'body';
  const valueVariant = compact ? 'label' : 'bodyStrong';

  return (
    <View style={[!compact && styles.spaced, style]}>
      {rows.map(({ label, value, emphasized }, index) => (
        <Row key={index} accessible align="flex-start" gap={spacing.md}>
          <AppText
            variant={emphasized ? 'header' : labelVariant}
            color={emphasized ? colors.text : colors.textSecondary}
            numberOfLines={compact ? 1 : undefined}
            style={styles.label}
          >
            {label}
          </AppText>
          <AppText variant={emphasized ? 'header' : valueVariant} tabular>
            {value}
          </AppText>
        </Row>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  spaced: { gap: spacing.xs },
  label: { flex: 1 },
});

export default TotalsTable;
