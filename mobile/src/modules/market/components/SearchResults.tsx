import type { ListingCriteria, ListingSort } from '@tickover/contracts/market';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';

import {
  ListHeader,
  Notice,
  OfflineNotice,
  QueryState,
  ScrollContent,
  Spinner,
  VirtualList,
} from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useInvalidateListings, useListingSearch } from '../hooks/useListings';
import { ListingCard } from './ListingCard';

interface SearchResultsProps {
  criteria: ListingCriteria;
  sort: ListingSort;
  emptyState: ReactNode;
}

export function SearchResults({ criteria, sort, emptyState }: SearchResultsProps) {
  const { t } = useTranslation(['market', 'common']);
  const searchQuery = useListingSearch(criteria, sort);
  const invalidateListings = useInvalidateListings();
  const refreshProps = usePullToRefresh(invalidateListings);
  const { data: listings, hasNextPage, isFetchingNextPage, isFetchNextPageError } = searchQuery;

  if (!listings?.length) {
    return (
      <ScrollContent onRefresh={invalidateListings}>
        {listings ? emptyState : <QueryState query={searchQuery} layout="cards" />}
      </ScrollContent>
    );
  }

  function loadNextPage() {
    if (hasNextPage && !isFetchingNextPage) void searchQuery.fetchNextPage();
  }

  return (
    <VirtualList
      // A new search starts at the top, even when its results are cached.
      key={JSON.stringify([criteria, sort])}
      data={listings}
      keyExtractor={(listing) => listing.id}
      renderItem={({ item }) => <ListingCard listing={item} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <ListHeader>
          <OfflineNotice error={searchQuery.error} />
        </ListHeader>
      }
      ListFooterComponent={
        <>
          {isFetchingNextPage && <Spinner accessibilityLabel={t('browse.loadingMore')} />}
          {isFetchNextPageError && !isFetchingNextPage && (
            <Notice
              tone="error"
              message={t('browse.loadMoreFailed')}
              action={{ label: t('common:actions.retry'), onPress: loadNextPage }}
            />
          )}
        </>
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { padding: spacing.lg } });
