import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import SectionCheckbox from './SectionCheckbox';
import { useIsShortLayout } from './useIsShortLayout';

const SectionChecklist = ({ review }) => {
  const { t } = useTranslation('scan');
  const { formatAmount, formatPercent } = useFormatters();
  const isShort = useIsShortLayout();
  const { status, choices, addedCentsBySection, currency } = review;

  const formatStatus = ({ confidence }) => {
    if (status !== 'found') {
      return null;
    }
    if (confidence === null) {
      return t('not_found');
    }
    const percent = formatPercent(Math.round(confidence * 100));
    return t('confidence', { percent });
  };

  const formatAddedPrice = ({ section }) =>
    t('added_price', {
      price: formatAmount(addedCentsBySection[section], currency),
    });

  return (
    <View style={isShort && styles.grid}>
      {choices.map(choice => (
        <SectionCheckbox
          key={choice.section}
          choice={choice}
          statusText={formatStatus(choice)}
          priceText={formatAddedPrice(choice)}
          isTile={isShort}
          disabled={status === 'scanning'}
          onToggle={review.toggleSection}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

export default SectionChecklist;
