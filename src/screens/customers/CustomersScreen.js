import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../common/Button';
import Chip from '../../common/Chip';
import PagedList from '../../common/PagedList';
import Row from '../../common/Row';
import Screen from '../../common/Screen';
import ScreenHeader from '../../common/ScreenHeader';
import SearchField from '../../common/SearchField';
import OfflineNotice from '../../components/OfflineNotice';
import { useCustomers } from '../../hooks/useCustomers';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme';
import CustomerCard from './CustomerCard';
import CustomersEmptyState from './CustomersEmptyState';

const INITIAL_FILTERS = { searchText: '', archived: false };

// Placeholder rows belong to the previous filters, so they say nothing about the current ones.
const isResultEmpty = query =>
  !query.isPlaceholderData && query.data?.length === 0;

const renderCustomer = ({ item }) => <CustomerCard customer={item} />;

const CustomersScreen = ({ navigation }) => {
  const { t } = useTranslation('customers');
  const isNarrow = useIsNarrowLayout();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const [filters, setFilters] = useState(INITIAL_FILTERS);
  const customersQuery = useCustomers(filters);
  const archivedQuery = useCustomers({ ...filters, archived: true });
  const hasNoCustomers =
    filters.searchText === '' &&
    !filters.archived &&
    isResultEmpty(customersQuery) &&
    isResultEmpty(archivedQuery);

  const updateFilters = changes => {
    setFilters({ ...filters, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };

  const handleAddCustomer = () => navigation.navigate('CustomerEdit');

  return (
    <Screen>
      <ScreenHeader
        large
        title={t('title')}
        right={
          <Button
            compact
            icon="plus"
            label={t(isNarrow ? 'new_customer_short' : 'new_customer')}
            aria-label={t('new_customer')}
            onPress={handleAddCustomer}
          />
        }
      >
        {!hasNoCustomers && (
          <>
            <SearchField
              value={filters.searchText}
              onChangeText={searchText => updateFilters({ searchText })}
              placeholder={t('search')}
            />
            <Row
              role="radiogroup"
              aria-label={t('filter')}
              style={styles.chips}
            >
              <Chip
                label={t('active')}
                selected={!filters.archived}
                onPress={() => updateFilters({ archived: false })}
              />
              <Chip
                label={t('archived')}
                selected={filters.archived}
                onPress={() => updateFilters({ archived: true })}
              />
            </Row>
          </>
        )}
      </ScreenHeader>
      <PagedList
        ref={listRef}
        aria-label={t('list_label')}
        query={customersQuery}
        renderItem={renderCustomer}
        ListHeaderComponent={<OfflineNotice style={styles.notice} />}
        ListEmptyComponent={
          customersQuery.isPlaceholderData && !filters.searchText ? null : (
            <CustomersEmptyState
              filters={filters}
              hasArchivedMatches={archivedQuery.data?.length > 0}
              onChangeFilters={updateFilters}
              onAddCustomer={handleAddCustomer}
            />
          )
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
  chips: { marginTop: -spacing.xs },
});

export default CustomersScreen;
