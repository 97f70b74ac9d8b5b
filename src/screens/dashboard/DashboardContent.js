import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../common/Card';
import EmptyState from '../../common/EmptyState';
import Notice from '../../common/Notice';
import { useFormatters } from '../../hooks/useFormatters';
import FollowUpSection from './FollowUpSection';
import StatusCounts from './StatusCounts';
import WeeklyChartCard from './WeeklyChartCard';

const DashboardContent = ({ dashboard, period, onNewQuote }) => {
  const { counts, fromDate, toDate, otherCurrencies } = dashboard;
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const { formatWholeAmount } = useFormatters();
  // The chart is slow to load and draw, so the figures and buttons paint before it.
  const hasPainted = useDeferredValue(true, false);

  if (!dashboard.hasAnyQuote) {
    return (
      <EmptyState
        title={t('empty_title')}
        message={t('empty_message')}
        actionLabel={t('empty_action')}
        onAction={onNewQuote}
      />
    );
  }

  const isPeriodEmpty = Object.values(counts).every(count => count === 0);
  const openQuotes = filters => navigation.navigate('Quotes', { filters });

  if (isPeriodEmpty) {
    return (
      <>
        <Card>
          <EmptyState
            compact
            illustration="quotes"
            title={t(`empty_${period}`)}
            message={t('empty_period_message')}
            actionLabel={t('empty_period_action')}
            onAction={() => openQuotes({})}
          />
        </Card>
        <FollowUpSection followUps={dashboard.followUps} />
      </>
    );
  }

  return (
    <>
      <StatusCounts
        counts={counts}
        onPressStatus={status => openQuotes({ status, fromDate, toDate })}
      />
      {otherCurrencies.map(({ currency, acceptedCents, sentCents }) => (
        <Notice
          key={currency}
          tone="neutral"
          icon="cash-multiple"
          message={t('other_currency', {
            currency,
            accepted: formatWholeAmount(acceptedCents, currency),
            sent: formatWholeAmount(sentCents, currency),
          })}
        />
      ))}
      {hasPainted && (
        <>
          <WeeklyChartCard dashboard={dashboard} />
          <FollowUpSection followUps={dashboard.followUps} />
        </>
      )}
    </>
  );
};

export default DashboardContent;
