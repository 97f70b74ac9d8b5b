import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import BottomActionBar from '../../../common/BottomActionBar';
import Button from '../../../common/Button';
import EmptyState from '../../../common/EmptyState';
import QueryScreen from '../../../common/QueryScreen';
import Screen from '../../../common/Screen';
import ScreenHeader from '../../../common/ScreenHeader';
import SearchField from '../../../common/SearchField';
import { matchesSearch } from '../../../domain/search';
import { usePriceList } from '../../../hooks/usePriceList';
import { useShop } from '../../../hooks/useShop';
import { spacing } from '../../../theme';
import PriceListCard from './PriceListCard';

const PriceList = ({ items, currency }) => {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const openItem = itemId => navigation.navigate('PriceListItem', { itemId });

  const handleAddItem = () => {
    // The search could hide the new item.
    setSearchText('');
    navigation.navigate('PriceListItem');
  };

  if (items.length === 0) {
    return (
      <Screen>
        <ScreenHeader title={t('price_list')} />
        <EmptyState
          icon="tag-text-outline"
          title={t('price_list_empty_title')}
          message={t('price_list_empty_message')}
          actionLabel={t('add_item')}
          actionIcon="plus"
          onAction={handleAddItem}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title={t('price_list')}
        subtitle={t('price_list_count', { count: items.length })}
      >
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('price_list_search')}
        />
      </ScreenHeader>
      <FlatList
        data={items.filter(item => matchesSearch(item.description, searchText))}
        renderItem={({ item }) => (
          <PriceListCard
            item={item}
            currency={currency}
            onPress={() => openItem(item.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            compact
            illustration="search"
            title={t('price_list_no_results')}
            message={t('price_list_no_results_message')}
            actionLabel={t('price_list_show_all')}
            onAction={() => setSearchText('')}
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      <BottomActionBar>
        <Button label={t('add_item')} icon="plus" onPress={handleAddItem} />
      </BottomActionBar>
    </Screen>
  );
};

const PriceListScreen = () => {
  const { t } = useTranslation('settings');

  return (
    <QueryScreen
      queries={[useShop(), usePriceList()]}
      header={<ScreenHeader title={t('price_list')} />}
    >
      {({ currency }, items) => <PriceList items={items} currency={currency} />}
    </QueryScreen>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingVertical: spacing.md },
});

export default PriceListScreen;
