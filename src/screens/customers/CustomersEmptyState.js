import { useTranslation } from 'react-i18next';

import EmptyState from '../../common/EmptyState';

const CustomersEmptyState = ({
  filters,
  hasArchivedMatches,
  onChangeFilters,
  onAddCustomer,
}) => {
  const { t } = useTranslation('customers');
  const isSearching = filters.searchText.trim() !== '';

  if (isSearching && hasArchivedMatches) {
    return (
      <EmptyState
        compact
        icon="archive-outline"
        title={t('archived_match_title')}
        message={t('archived_match_message')}
        actionLabel={t('archived_match_action')}
        onAction={() => onChangeFilters({ archived: true })}
      />
    );
  }
  if (isSearching) {
    return (
      <EmptyState
        compact
        illustration="search"
        title={t('no_results_title')}
        message={t(
          filters.archived ? 'no_results_archived' : 'no_results_active',
        )}
        actionLabel={t('no_results_action')}
        onAction={() => onChangeFilters({ searchText: '', archived: false })}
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
      title={t(hasArchivedMatches ? 'no_active_title' : 'empty_title')}
      message={t(hasArchivedMatches ? 'no_active_message' : 'empty_message')}
      actionLabel={t('empty_action')}
      onAction={onAddCustomer}
    />
  );
};

export default CustomersEmptyState;
