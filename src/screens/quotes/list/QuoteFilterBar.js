import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import Chip from '../../../common/Chip';
import Row from '../../../common/Row';
import SearchField from '../../../common/SearchField';
import { formatDateRange } from '../../../domain/quoteListDates';
import { QUOTE_STATUSES } from '../../../domain/quoteStatus';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSheet } from '../../../hooks/useSheet';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme';
import DateRangeSheet from './DateRangeSheet';

const STATUS_OPTIONS = [null, ...QUOTE_STATUSES];
const CHIP_GAP = 6;

const QuoteFilterBar = ({ filters, onChange }) => {
  const { searchText, status = null, fromDate = null, toDate = null } = filters;
  const { t } = useTranslation('quotes');
  const { locale } = useFormatters();
  const dateSheet = useSheet();
  const range = { fromDate, toDate };
  const rangeText = formatDateRange(range, useToday(), locale);

  const handleOpenDates = () => {
    Keyboard.dismiss();
    dateSheet.open();
  };

  return (
    <View style={styles.bar}>
      <SearchField
        label={t('search_label')}
        placeholder={t('search_placeholder')}
        value={searchText}
        onChangeText={text => onChange({ searchText: text })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        <Row role="radiogroup" aria-label={t('status_filter')} gap={CHIP_GAP}>
          {STATUS_OPTIONS.map(option => (
            <Chip
              key={option}
              label={t(`status_${option ?? 'all'}`)}
              selected={option === status}
              onPress={() => onChange({ status: option })}
            />
          ))}
        </Row>
        <Chip
          role="button"
          icon="calendar-blank-outline"
          label={t('dates')}
          selected={Boolean(rangeText)}
          onPress={handleOpenDates}
        />
      </ScrollView>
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
  chipScroller: { marginTop: spacing.sm, marginHorizontal: -spacing.page },
  chips: { gap: CHIP_GAP, paddingHorizontal: spacing.page },
  activeRange: { alignSelf: 'flex-start' },
});

export default QuoteFilterBar;
