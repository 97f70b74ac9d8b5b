import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import Chip from '../../../common/Chip';
import IconButton from '../../../common/IconButton';
import Row from '../../../common/Row';
import SearchField from '../../../common/SearchField';
import { formatDateRange } from '../../../domain/quoteListDates';
import { QUOTE_STATUSES } from '../../../domain/quoteStatus';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { useSheet } from '../../../hooks/useSheet';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme';
import DateRangeSheet from './DateRangeSheet';

const STATUS_OPTIONS = [null, ...QUOTE_STATUSES];
const CHIP_GAP = 6;
// Below this width the status chips fill their row, so Dates moves beside the search field.
const DATES_CHIP_MIN_WIDTH = 388;
const FULL_PLACEHOLDER_MIN_WIDTH = 320;

const QuoteFilterBar = ({ filters, onChange }) => {
  const { searchText, status, fromDate, toDate } = filters;
  const { t } = useTranslation('quotes');
  const { locale } = useFormatters();
  const hasDatesChip = !useIsNarrowLayout(DATES_CHIP_MIN_WIDTH);
  const hasFullPlaceholder = !useIsNarrowLayout(FULL_PLACEHOLDER_MIN_WIDTH);
  const dateSheet = useSheet();
  const range = { fromDate, toDate };
  const rangeText = formatDateRange(range, useToday(), locale);

  const datesButtonProps = {
    icon: 'calendar-blank-outline',
    label: t('dates'),
    onPress: () => {
      Keyboard.dismiss();
      dateSheet.open();
    },
  };

  return (
    <View style={styles.bar}>
      <Row>
        <SearchField
          label={t('search_label')}
          placeholder={t(
            hasFullPlaceholder ? 'search_placeholder' : 'search_label',
          )}
          value={searchText}
          onChangeText={text => onChange({ searchText: text })}
          style={styles.search}
        />
        {!hasDatesChip && <IconButton {...datesButtonProps} />}
      </Row>
      <View style={[styles.chips, styles.filterRow]}>
        <View
          role="radiogroup"
          aria-label={t('status_filter')}
          style={styles.chips}
        >
          {STATUS_OPTIONS.map(option => (
            <Chip
              key={option}
              label={t(`status_${option ?? 'all'}`)}
              selected={option === status}
              onPress={() => onChange({ status: option })}
            />
          ))}
        </View>
        {hasDatesChip && (
          <Chip
            role="button"
            selected={Boolean(rangeText)}
            {...datesButtonProps}
          />
        )}
      </View>
      {rangeText ? (
        <Chip
          label={rangeText}
          aria-label={t('clear_dates', { range: rangeText })}
          trailingIcon="close"
          onPress={() => onChange({ fromDate: null, toDate: null })}
          style={styles.activeRange}
        />
      ) : null}
      <DateRangeSheet range={range} onChange={onChange} {...dateSheet.props} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { marginBottom: -spacing.xs },
  search: { flex: 1 },
  filterRow: { marginTop: spacing.sm },
  chips: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: CHIP_GAP,
  },
  activeRange: { alignSelf: 'flex-start' },
});

export default QuoteFilterBar;
