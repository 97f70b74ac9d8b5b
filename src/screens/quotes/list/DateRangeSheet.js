import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import BottomSheet from '../../../common/BottomSheet';
import Button from '../../../common/Button';
import Chip from '../../../common/Chip';
import Row from '../../../common/Row';
import { useAdapters } from '../../../context/ServicesProvider';
import { listQuickRanges, setRangeBound } from '../../../domain/quoteListDates';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme';
import DateField from './DateField';

const BOUND_LABEL_KEYS = { fromDate: 'from_date', toDate: 'to_date' };

const CustomRange = ({ range, onChange }) => {
  const { t } = useTranslation('quotes');
  const { DatePicker } = useAdapters().datePicker;
  const today = useToday();
  const [picker, setPicker] = useState(null);

  const handleTogglePicker = bound => {
    if (picker?.bound === bound) {
      setPicker(null);
      return;
    }
    setPicker({ bound, previousRange: range });
    // The iOS calendar reports no tap on its preselected day, so that day applies at once.
    onChange(
      setRangeBound(range, bound, range[bound] ?? range.toDate ?? today),
    );
  };

  const handlePick = date => {
    onChange(setRangeBound(range, picker.bound, date));
    // The inline iOS calendar stays open, because its month and year wheels also report a change.
    if (Platform.OS !== 'ios') {
      setPicker(null);
    }
  };

  const handleDismiss = () => {
    onChange(picker.previousRange);
    setPicker(null);
  };

  return (
    <>
      <Row align="stretch">
        {Object.entries(BOUND_LABEL_KEYS).map(([bound, labelKey]) => (
          <DateField
            key={bound}
            label={t(labelKey)}
            date={range[bound]}
            isActive={picker?.bound === bound}
            onPress={() => handleTogglePicker(bound)}
          />
        ))}
      </Row>
      {picker && (
        <View style={styles.picker}>
          <DatePicker
            key={picker.bound}
            value={range[picker.bound] ?? today}
            maximumDate={today}
            accessibilityLabel={t(BOUND_LABEL_KEYS[picker.bound])}
            onChange={handlePick}
            onDismiss={handleDismiss}
          />
        </View>
      )}
    </>
  );
};

/** Every change applies to the list at once. */
const DateRangeSheet = ({ range, onChange, ...sheetProps }) => {
  const { t } = useTranslation('quotes');
  const quickRanges = listQuickRanges(useToday());
  const selectedRange = quickRanges.find(
    ({ fromDate, toDate }) =>
      fromDate === range.fromDate && toDate === range.toDate,
  );

  const handleQuickRange = ({ fromDate, toDate }) => {
    onChange({ fromDate, toDate });
    sheetProps.onClose();
  };

  return (
    <BottomSheet
      title={t('dates_title')}
      subtitle={t('dates_subtitle')}
      footer={<Button label={t('apply_dates')} onPress={sheetProps.onClose} />}
      {...sheetProps}
    >
      <CustomRange range={range} onChange={onChange} />
      <View role="radiogroup" style={styles.quickRanges}>
        {quickRanges.map(quickRange => (
          <Chip
            key={quickRange.name}
            label={t(`range_${quickRange.name}`)}
            selected={quickRange === selectedRange}
            onPress={() => handleQuickRange(quickRange)}
          />
        ))}
      </View>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  // The iOS calendar needs 320 points, which is the whole width of a small phone.
  picker: { alignItems: 'center', marginHorizontal: -spacing.page },
  quickRanges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
});

export default DateRangeSheet;
