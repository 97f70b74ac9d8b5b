import { useEffect, useState } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';
import QueryState from './QueryState';

const getItemKey = item => item.id;

/** A virtualized list over an infinite query whose `data` is a flat array of items with an `id`. */
const PagedList = ({ query, contentContainerStyle, ...listProps }) => {
  const { hasNextPage, isFetching, fetchNextPage } = query;
  const [isPageRequested, setIsPageRequested] = useState(false);

  // FlatList reports each end once, so a request made during a refetch waits for it.
  useEffect(() => {
    if (!isPageRequested || isFetching) {
      return;
    }
    setIsPageRequested(false);
    if (hasNextPage) {
      fetchNextPage();
    }
  }, [fetchNextPage, hasNextPage, isFetching, isPageRequested]);

  // Under a tall header, Retry can be below the visible area.
  if (query.isError) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.error}
      >
        <ErrorState error={query.error} onRetry={query.refetch} />
      </ScrollView>
    );
  }
  return (
    <QueryState query={query}>
      {items => (
        <FlatList
          data={items}
          keyExtractor={getItemKey}
          windowSize={7}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          onEndReached={() => setIsPageRequested(hasNextPage)}
          ListFooterComponent={hasNextPage ? <LoadingState /> : null}
          contentContainerStyle={[styles.content, contentContainerStyle]}
          {...listProps}
        />
      )}
    </QueryState>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: spacing.md },
  error: { flexGrow: 1 },
});

export default PagedList;
