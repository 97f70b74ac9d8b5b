import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

const NO_FILTERS = {
  searchText: '',
  status: null,
  fromDate: null,
  toDate: null,
};

/** The list's filters. The route parameter `filters` replaces all of them once and is then cleared. */
export const useQuoteFilters = () => {
  const navigation = useNavigation();
  const routeFilters = useRoute().params?.filters;
  const [filters, setFilters] = useState({ ...NO_FILTERS, ...routeFilters });

  useEffect(() => {
    if (routeFilters) {
      setFilters({ ...NO_FILTERS, ...routeFilters });
      navigation.setParams({ filters: undefined });
    }
  }, [navigation, routeFilters]);

  return {
    filters,
    hasFilters: Object.values(filters).some(Boolean),
    updateFilters: changes =>
      setFilters(current => ({ ...current, ...changes })),
    clearFilters: () => setFilters(NO_FILTERS),
  };
};
