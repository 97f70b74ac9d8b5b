import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import AppText from '../../../common/AppText';
import Divider from '../../../common/Divider';
import EmptyState from '../../../common/EmptyState';
import Icon from '../../../common/Icon';
import ListRow from '../../../common/ListRow';
import SearchField from '../../../common/SearchField';
import { useAdapters } from '../../../context/ServicesProvider';
import { listCurrencyOptions } from '../../../domain/currencyOptions';
import { colors, radii, spacing } from '../../../theme';

const CurrencyRow = ({ currency: { code, name }, isSelected, onSelect }) => (
  <ListRow
    role="radio"
    aria-label={`${name}, ${code}`}
    aria-checked={isSelected}
    title={name}
    leading={
      <View style={[styles.code, isSelected && styles.selectedCode]}>
        <AppText
          variant="label"
          color={isSelected ? colors.primaryText : colors.textSecondary}
        >
          {code}
        </AppText>
      </View>
    }
    trailing={isSelected && <Icon name="check" color={colors.primary} />}
    onPress={() => onSelect(code)}
    style={styles.row}
  />
);

const CurrencyList = ({ selectedCode, onSelect }) => {
  const { t } = useTranslation('settings');
  const { locale } = useAdapters();
  const [searchText, setSearchText] = useState('');
  // Fixed while the list is open, so that a selection does not reorder the rows.
  const [preferredCodes] = useState([selectedCode, locale.getCurrency()]);

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('currency_search')}
        style={styles.search}
      />
      <FlatList
        data={listCurrencyOptions(searchText, preferredCodes)}
        keyExtractor={({ code }) => code}
        renderItem={({ item }) => (
          <CurrencyRow
            currency={item}
            isSelected={item.code === selectedCode}
            onSelect={onSelect}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            compact
            illustration="search"
            title={t('currency_no_results')}
            message={t('currency_no_results_message')}
            actionLabel={t('currency_show_all')}
            onAction={() => setSearchText('')}
            style={styles.emptyState}
          />
        }
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
  content: { paddingHorizontal: spacing.page },
  row: { paddingVertical: spacing.sm },
  code: {
    minWidth: 52,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.chip,
    backgroundColor: colors.fieldFill,
  },
  selectedCode: { backgroundColor: colors.primaryTint },
  emptyState: { marginTop: spacing.xxl },
});

export default CurrencyList;
