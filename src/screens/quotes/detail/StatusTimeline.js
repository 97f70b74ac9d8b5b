import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import Row from '../../../common/Row';
import { formatCompactDate } from '../../../domain/quoteListDates';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { colors, radii, spacing } from '../../../theme';

const getConnectorColor = step => {
  if (!step) {
    return colors.transparent;
  }
  return step.date ? colors.success : colors.divider;
};

/** Half of the line that leads to `step`. */
const Connector = ({ step }) => (
  <View
    style={[styles.connector, { backgroundColor: getConnectorColor(step) }]}
  />
);

const StatusTimeline = ({ quote }) => {
  const { t } = useTranslation('quotes');
  const { locale, formatTime, getLocalDate } = useFormatters();
  const today = useToday();

  const steps = [
    {
      label: t('timeline_created'),
      date: quote.createdOn,
      timestamp: quote.createdAt,
    },
    { label: t('status_sent'), date: quote.sentOn, timestamp: quote.sentAt },
    {
      label: t('status_accepted'),
      date: quote.acceptedAt && getLocalDate(quote.acceptedAt),
      timestamp: quote.acceptedAt,
    },
  ];

  const getDateText = ({ date, timestamp }) => {
    if (!date) {
      return t('timeline_pending');
    }
    return date === today
      ? formatTime(timestamp)
      : formatCompactDate(date, today, locale);
  };

  return (
    <Row gap={0} align="flex-start" style={styles.timeline}>
      {steps.map((step, index) => (
        <View
          key={step.label}
          accessible
          role="group"
          aria-label={t('common:labeled_value', {
            label: step.label,
            value: getDateText(step),
          })}
          style={styles.step}
        >
          <Row gap={0} style={styles.track}>
            <Connector step={index > 0 ? step : null} />
            <View style={[styles.marker, step.date && styles.completedMarker]}>
              {step.date ? (
                <Icon name="check" size={16} color={colors.onPrimary} />
              ) : null}
            </View>
            <Connector step={steps[index + 1]} />
          </Row>
          <AppText
            variant="label"
            align="center"
            color={step.date ? colors.text : colors.textSecondary}
          >
            {step.label}
          </AppText>
          <AppText variant="caption" align="center">
            {getDateText(step)}
          </AppText>
        </View>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  // Extends into the card's padding, so that three dates with a year fit a small phone.
  timeline: { marginHorizontal: -spacing.md },
  step: { flex: 1 },
  track: { marginBottom: spacing.xs },
  connector: { flex: 1, height: 2 },
  marker: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
  completedMarker: {
    borderColor: colors.success,
    backgroundColor: colors.success,
  },
});

export default StatusTimeline;
