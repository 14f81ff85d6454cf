import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { isNetworkError } from '../../services/http/ApiError';
import { LoadingState } from './LoadingState';
import { ErrorState, OfflineState } from './MessageState';
import { Notice } from './Notice';

interface QueryStateProps extends ComponentProps<typeof LoadingState> {
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & { refetch: () => Promise<unknown> };
}

/** What to draw while `query` has no data: the offline, error or loading state. */
export function QueryState({ query, layout }: QueryStateProps) {
  const retryQuery = () => void query.refetch();

  if (query.isPaused) return <OfflineState onRetry={retryQuery} />;
  if (query.isFetching || !query.error) return <LoadingState layout={layout} />;
  if (isNetworkError(query.error)) return <OfflineState onRetry={retryQuery} />;
  return <ErrorState error={query.error} onRetry={retryQuery} />;
}

/** Drawn above cached data while the phone is offline, or `error` shows that the server is unreachable. */
export function OfflineNotice({ error, message }: { error?: unknown; message?: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && !isNetworkError(error)) return null;
  return (
    <Notice tone="neutral" icon="cloud-offline-outline" message={message ?? t('states.offlineNotice')} />
  );
}
