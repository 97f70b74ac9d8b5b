import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Row from '../common/Row';
import { countDaysBetween } from '../domain/calendar';
import { joinDetails, summarizeLineItems } from '../domain/lineItemText';
import { formatCompactDate } from '../domain/quoteListDates';
import { formatQuoteNumber } from '../domain/quoteNumber';
import { isQuoteExpired } from '../domain/quoteStatus';
import { useFormatters } from '../hooks/useFormatters';
import { useToday } from '../hooks/useToday';
import { colors, spacing } from '../theme';
import LineItemThumbnail from './LineItemThumbnail';
import StatusChip from './StatusChip';

// With less room than this for the text, the total or the chips wrap to their own line.
const MIN_TEXT_WIDTH = 110;

/**
 * `showExpiry` replaces the quote's date with the days left until it expires.
 * `hideCustomer` titles the card with its items, for a list of one customer's quotes.
 */
const QuoteCard = ({
  quote,
  showExpiry = false,
  hideCustomer = false,
  style,
  ...cardProps
}) => {
  const { t } = useTranslation('quotes');
  const { locale, formatAmount, formatTime } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const today = useToday();

  const itemSummary = summarizeLineItems(quote, locale);
  const title = hideCustomer ? itemSummary : quote.customerName;

  const getDateText = () => {
    if (showExpiry) {
      return t('expires', { count: countDaysBetween(today, quote.validUntil) });
    }
    return quote.quotedOn === today
      ? formatTime(quote.quotedAt)
      : formatCompactDate(quote.quotedOn, today, locale);
  };

  return (
    <Card padded={false} style={[styles.card, style]} {...cardProps}>
      <LineItemThumbnail lineItem={quote.firstLineItem} />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <AppText
            variant="bodyStrong"
            color={title ? colors.text : colors.textSecondary}
            numberOfLines={2}
            style={[styles.grow, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
          >
            {title ?? t('no_customer')}
          </AppText>
          <AppText variant="bodyStrong" tabular>
            {formatAmount(quote.totalCents, quote.currency)}
          </AppText>
        </View>
        {!hideCustomer && (
          <AppText variant="secondary" numberOfLines={1}>
            {itemSummary}
          </AppText>
        )}
        <Row wrap gap={spacing.xs}>
          <AppText
            variant="caption"
            style={[styles.grow, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
          >
            {joinDetails([formatQuoteNumber(quote.number), getDateText()])}
          </AppText>
          <Row gap={spacing.xs}>
            {isQuoteExpired(quote, today) && (
              <Badge label={t('expired')} tone="warning" />
            )}
            <StatusChip status={quote.status} />
          </Row>
        </Row>
        {quote.hasDuplicateNumber && (
          <Badge
            label={t('duplicate_number')}
            tone="warning"
            icon="alert-outline"
          />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  body: { flex: 1, gap: spacing.xxs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  grow: { flexGrow: 1 },
});

export default memo(QuoteCard);
