import { useTranslation } from 'react-i18next';

import EmptyState from '../../common/EmptyState';

const CustomersEmptyState = ({
  filters,
  hasArchivedCustomers,
  onChangeFilters,
  onAddCustomer,
}) => {
  const { t } = useTranslation('customers');

  if (filters.searchText.trim()) {
    return (
      <EmptyState
        compact
        illustration="search"
        title={t('no_results_title')}
        message={t(
          filters.archived ? 'no_results_archived' : 'no_results_active',
        )}
        actionLabel={t('no_results_action')}
        onAction={() => onChangeFilters({ searchText: '' })}
      />
    );
  }
  if (filters.archived) {
    return (
      <EmptyState
        compact
        icon="archive-outline"
        title={t('no_archived_title')}
        message={t('no_archived_message')}
        actionLabel={t('show_active')}
        onAction={() => onChangeFilters({ archived: false })}
      />
    );
  }
  return (
    <EmptyState
      illustration="customers"
      title={t(hasArchivedCustomers ? 'no_active_title' : 'empty_title')}
      message={t(hasArchivedCustomers ? 'no_active_message' : 'empty_message')}
      actionLabel={t('empty_action')}
      onAction={onAddCustomer}
    />
  );
};

export default CustomersEmptyState;
