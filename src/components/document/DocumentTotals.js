import { StyleSheet, View } from 'react-native';

import Row from '../../common/Row';
import { spacing } from '../../theme';
import DocumentText from './DocumentText';

const DocumentTotals = ({ rows, accentColor }) => (
  <View style={styles.totals}>
    {rows.map(({ key, label, amount }) => {
      const isTotal = key === 'total';
      return (
        <Row
          key={key}
          align="baseline"
          style={isTotal && [styles.totalRow, { borderTopColor: accentColor }]}
        >
          <DocumentText
            variant={isTotal ? 'heading' : 'detail'}
            style={styles.label}
          >
            {label}
          </DocumentText>
          <DocumentText
            variant={isTotal ? 'heading' : 'strong'}
            style={styles.amount}
          >
            {amount}
          </DocumentText>
        </Row>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  totals: {
    width: 210,
    alignSelf: 'flex-end',
    gap: spacing.xxs,
    marginTop: spacing.md,
  },
  totalRow: { marginVertical: spacing.xs, paddingTop: 6, borderTopWidth: 1.5 },
  label: { flex: 1 },
  amount: { fontVariant: ['tabular-nums'] },
});

export default DocumentTotals;
