import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/**
 * Lets a refresh of the loaded pages succeed first. A further page marks them all as current, which would hide
 * the uploads that were sent since they were fetched.
 */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.fetchStatus !== 'idle') return;
  if (query.isRefetchError || query.isLoadingError) void query.refetch();
  else if (query.hasNextPage) void query.fetchNextPage();
}
