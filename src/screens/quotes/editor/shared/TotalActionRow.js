import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../../common/AppText';
import Row from '../../../../common/Row';
import { colors } from '../../../../theme';

/** A live total under `caption`, beside the main action. The action wraps below a long total. */
const TotalActionRow = ({ label, caption, total, isInvalid, children }) => {
  const { t } = useTranslation();

  return (
    <Row wrap>
      <View style={styles.total}>
        {caption}
        <View
          accessible
          role="status"
          aria-label={t('labeled_value', { label, value: total })}
          style={styles.amount}
        >
          <AppText
            variant="title"
            tabular
            color={isInvalid ? colors.danger : colors.text}
          >
            {total}
          </AppText>
        </View>
      </View>
      <View style={styles.action}>{children}</View>
    </Row>
  );
};

const styles = StyleSheet.create({
  total: { flexGrow: 1, flexShrink: 1, minWidth: 128 },
  // The caption's touch target overhangs the amount.
  amount: { pointerEvents: 'none' },
  action: { flexGrow: 1, minWidth: 104 },
});

export default TotalActionRow;
