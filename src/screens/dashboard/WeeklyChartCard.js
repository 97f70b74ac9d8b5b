import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../common/AppText';
import Card from '../../common/Card';
import { getWeekStart } from '../../domain/calendar';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme';
import WeeklyBars from './WeeklyBars';

const HORIZONTAL_INSET = 2 * (spacing.page + spacing.lg);
const INLINE_HEADER_MIN_WIDTH = 385;

const WeeklyChartCard = ({ dashboard }) => {
  const { currency, fromDate, toDate, sentCents, otherCurrencies } = dashboard;
  const { t } = useTranslation('dashboard');
  const { formatDate, formatWholeAmount } = useFormatters();
  const { width } = useWindowDimensions();
  const isNarrow = useIsNarrowLayout(INLINE_HEADER_MIN_WIDTH);
  const [selectedStartDate, setSelectedStartDate] = useState(null);

  // The first bar counts only the days inside the period, so it is labeled from there.
  const weeks = dashboard.weeks.map(week =>
    week.startDate < fromDate ? { ...week, startDate: fromDate } : week,
  );
  const currentWeek = weeks[weeks.length - 1];
  const selectedWeek =
    weeks.find(week => week.startDate === selectedStartDate) ?? currentWeek;

  const isCurrentWeekPartial = currentWeek.startDate !== getWeekStart(toDate);
  const currentWeekKey = isCurrentWeekPartial ? 'since_date' : 'this_week';
  const selectedLabel = t(
    selectedWeek === currentWeek ? currentWeekKey : 'week_of',
    {
      date: formatDate(selectedWeek.startDate, 'short'),
      amount: formatWholeAmount(selectedWeek.valueCents, currency),
    },
  );

  return (
    <Card style={styles.card}>
      <View style={!isNarrow && styles.inlineHeader}>
        <AppText variant="section" role="heading">
          {t('chart_title')}
        </AppText>
        <AppText
          variant="secondary"
          align={isNarrow ? 'left' : 'right'}
          style={styles.selection}
        >
          {selectedLabel}
        </AppText>
      </View>
      <WeeklyBars
        weeks={weeks}
        currency={currency}
        width={width - HORIZONTAL_INSET}
        selectedIndex={weeks.indexOf(selectedWeek)}
        selectedLabel={selectedLabel}
        onSelectIndex={index => setSelectedStartDate(weeks[index].startDate)}
      />
      {sentCents === 0 && (
        <AppText variant="secondary" align="center">
          {otherCurrencies.length > 0
            ? t('chart_empty_in_currency', { currency })
            : t('chart_empty')}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  inlineHeader: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  selection: { flexShrink: 1 },
});

export default WeeklyChartCard;
