import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useColors } from './useColors';
import { useIsOnline } from './useIsOnline';

/** Returns RefreshControl props that show the spinner for a pull only, not for a background refetch. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): RefreshControlProps {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    const hideSpinner = () => setIsRefreshing(false);
    setIsRefreshing(true);
    refresh?.().then(hideSpinner, hideSpinner);
  }

  return {
    // An offline refetch is paused, and settles only after the connection returns.
    refreshing: isRefreshing && isOnline,
    onRefresh: handleRefresh,
    tintColor: colors.primary,
    colors: [colors.accent],
  };
}
