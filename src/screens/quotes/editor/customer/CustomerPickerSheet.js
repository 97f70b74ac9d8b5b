import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Avatar from '../../../../common/Avatar';
import BottomSheet from '../../../../common/BottomSheet';
import Button from '../../../../common/Button';
import EmptyState from '../../../../common/EmptyState';
import Icon from '../../../../common/Icon';
import ListRow from '../../../../common/ListRow';
import PagedList from '../../../../common/PagedList';
import SearchField from '../../../../common/SearchField';
import { joinDetails } from '../../../../domain/lineItemText';
import {
  useCustomers,
  useRecentCustomers,
} from '../../../../hooks/useCustomers';
import { colors } from '../../../../theme';
import { sheetListStyles } from '../shared/sheetList';
import SheetSectionTitle from '../shared/SheetSectionTitle';

const CustomerRow = ({ customer, isSelected, onPress }) => {
  const { t } = useTranslation('editor');
  const details = joinDetails([
    customer.phone || customer.email,
    customer.taxExempt && t('tax_exempt'),
  ]);

  return (
    <ListRow
      aria-label={customer.name}
      accessibilityHint={details}
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={details}
      trailing={
        isSelected ? <Icon name="check" color={colors.primary} /> : null
      }
      onPress={onPress}
      style={sheetListStyles.row}
    />
  );
};

const NoCustomers = ({ isSearching }) => {
  const { t } = useTranslation('editor');
  const key = isSearching ? 'no_customer_match' : 'no_customers';

  return (
    <EmptyState
      illustration={isSearching ? 'search' : 'customers'}
      title={t(`${key}_title`)}
      message={t(`${key}_message`)}
    />
  );
};

const CustomerPickerSheet = ({ sheet, draft, onSelectCustomer }) => {
  const { t } = useTranslation('editor');
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const customersQuery = useCustomers({ searchText });
  const { data: allRecentCustomers = [] } = useRecentCustomers();
  const recentCustomers = isSearching ? [] : allRecentCustomers;
  const hasRecentCustomers = recentCustomers.length > 0;

  const renderCustomer = customer => (
    <CustomerRow
      key={customer.id}
      customer={customer}
      isSelected={customer.id === draft.quote.customerId}
      onPress={() => {
        onSelectCustomer(customer);
        sheet.close();
      }}
    />
  );

  const otherCustomers = customersQuery.data?.filter(
    customer => !recentCustomers.some(({ id }) => id === customer.id),
  );
  const recentSection = (
    <>
      <SheetSectionTitle title={t('recent')} />
      {recentCustomers.map(renderCustomer)}
      {otherCustomers?.length > 0 && (
        <SheetSectionTitle title={t('other_customers')} />
      )}
    </>
  );

  return (
    <BottomSheet
      {...sheet.props}
      title={t('choose_customer')}
      fullHeight
      scrollable={false}
      footer={
        <Button
          variant="secondary"
          icon="plus"
          label={t('add_customer')}
          onPress={() =>
            sheet.closeThen(() => sheet.open('newCustomer', searchText))
          }
        />
      }
    >
      <SearchField
        label={t('search_customers')}
        placeholder={t('search_customers_placeholder')}
        value={searchText}
        onChangeText={setSearchText}
        autoCapitalize="words"
        style={sheetListStyles.search}
      />
      <PagedList
        query={customersQuery}
        data={otherCustomers}
        renderItem={({ item }) => renderCustomer(item)}
        ListHeaderComponent={hasRecentCustomers ? recentSection : null}
        ListEmptyComponent={
          hasRecentCustomers ? null : <NoCustomers isSearching={isSearching} />
        }
        contentContainerStyle={sheetListStyles.content}
      />
    </BottomSheet>
  );
};

export default CustomerPickerSheet;
