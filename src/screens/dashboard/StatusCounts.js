import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../common/AppText';
import Card from '../../common/Card';
import Icon from '../../common/Icon';
import Row from '../../common/Row';
import StatusChip from '../../components/StatusChip';
import { QUOTE_STATUSES } from '../../domain/quoteStatus';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { colors, spacing } from '../../theme';

const StatusCounts = ({ counts, onPressStatus }) => {
  const { t } = useTranslation('dashboard');
  const isNarrow = useIsNarrowLayout();

  return (
    <Row align="stretch">
      {QUOTE_STATUSES.map(status => (
        <Card
          key={status}
          padded={false}
          aria-label={t('status_count', {
            status: t(`quotes:status_${status}`),
            count: counts[status],
          })}
          onPress={() => onPressStatus(status)}
          style={[styles.card, !isNarrow && styles.equalWidth]}
        >
          <StatusChip status={status} />
          <Row gap={0}>
            <AppText variant="title" tabular style={styles.count}>
              {counts[status]}
            </AppText>
            <Icon name="chevron-right" size={20} color={colors.iconMuted} />
          </Row>
        </Card>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.xs,
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  equalWidth: { flexBasis: 0 },
  count: { flexGrow: 1 },
});

export default StatusCounts;
