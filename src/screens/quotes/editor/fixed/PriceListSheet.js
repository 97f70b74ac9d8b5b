import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import BottomSheet from '../../../../common/BottomSheet';
import Button from '../../../../common/Button';
import EmptyState from '../../../../common/EmptyState';
import Icon from '../../../../common/Icon';
import ListRow from '../../../../common/ListRow';
import QueryState from '../../../../common/QueryState';
import SearchField from '../../../../common/SearchField';
import { formatQuantity, joinDetails } from '../../../../domain/lineItemText';
import { matchesSearch } from '../../../../domain/search';
import { useFormatters } from '../../../../hooks/useFormatters';
import { usePriceList } from '../../../../hooks/usePriceList';
import { colors } from '../../../../theme';
import { useUnitPriceFormatter } from '../line/useUnitPriceFormatter';
import { SHEET_LIST_PROPS, sheetListStyles } from '../shared/sheetList';

const MIN_SEARCHABLE_ITEM_COUNT = 8;

const PriceListRow = ({ item, currency, onPress }) => {
  const { t } = useTranslation('editor');
  const { locale } = useFormatters();
  const formatUnitPrice = useUnitPriceFormatter(currency);
  const { description, unit, unitPriceCents, defaultQty } = item;
  const details = joinDetails([
    formatUnitPrice(unitPriceCents, unit),
    defaultQty !== 1 &&
      t('price_list_quantity', {
        quantity: formatQuantity({ qty: defaultQty, unit }, locale),
      }),
  ]);

  return (
    <ListRow
      aria-label={description}
      accessibilityHint={details}
      icon="tag-text-outline"
      title={description}
      subtitle={details}
      trailing={<Icon name="plus" color={colors.primaryText} />}
      onPress={onPress}
      style={sheetListStyles.row}
    />
  );
};

const PriceListSheet = ({ sheet, draft, lineActions }) => {
  const { t } = useTranslation('editor');
  const itemsQuery = usePriceList();
  const [searchText, setSearchText] = useState('');
  const isSearchable = itemsQuery.data?.length >= MIN_SEARCHABLE_ITEM_COUNT;

  const renderItem = ({ item }) => (
    <PriceListRow
      item={item}
      currency={draft.quote.currency}
      onPress={() => {
        lineActions.addPriceListItem(item);
        sheet.close();
      }}
    />
  );

  const emptyState = searchText ? (
    <EmptyState
      illustration="search"
      title={t('no_price_list_match_title')}
      message={t('no_price_list_match_message')}
    />
  ) : (
    <EmptyState
      icon="tag-text-outline"
      title={t('no_price_list_title')}
      message={t('no_price_list_message')}
    />
  );

  return (
    <BottomSheet
      {...sheet.props}
      title={t('price_list')}
      fullHeight={isSearchable}
      scrollable={false}
      footer={
        <Button
          variant="secondary"
          icon="plus"
          label={t('new_fixed_line')}
          onPress={() =>
            sheet.closeThen(() => lineActions.openLine({ kind: 'fixed' }))
          }
        />
      }
    >
      {isSearchable && (
        <SearchField
          placeholder={t('search_price_list')}
          value={searchText}
          onChangeText={setSearchText}
          style={sheetListStyles.search}
        />
      )}
      <QueryState query={itemsQuery}>
        {items => (
          <FlatList
            {...SHEET_LIST_PROPS}
            data={items.filter(({ description }) =>
              matchesSearch(description, searchText),
            )}
            renderItem={renderItem}
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryState>
    </BottomSheet>
  );
};

export default PriceListSheet;
