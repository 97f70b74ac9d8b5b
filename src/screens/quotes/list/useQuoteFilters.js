import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

const NO_FILTERS = {
  searchText: '',
  status: null,
  fromDate: null,
  toDate: null,
};
const CLEARED_PARAMS = {
  status: undefined,
  fromDate: undefined,
  toDate: undefined,
};

/** The list's filters. Route parameters, null included, replace all of them once and are then cleared. */
export const useQuoteFilters = () => {
  const navigation = useNavigation();
  const { status, fromDate, toDate } = useRoute().params ?? {};
  const [filters, setFilters] = useState({
    ...NO_FILTERS,
    status,
    fromDate,
    toDate,
  });

  useEffect(() => {
    if ([status, fromDate, toDate].some(value => value !== undefined)) {
      setFilters({ ...NO_FILTERS, status, fromDate, toDate });
      navigation.setParams(CLEARED_PARAMS);
    }
  }, [fromDate, navigation, status, toDate]);

  return {
    filters,
    hasFilters: Object.values(filters).some(Boolean),
    updateFilters: changes =>
      setFilters(current => ({ ...current, ...changes })),
    clearFilters: () => setFilters(NO_FILTERS),
  };
};
