import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Spinner } from '../../../components/ui';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { loadNextPage } from '../../../services/http/loadNextPage';

/** Drawn below the timeline while `query` has records that the phone does not. */
export function OlderRecordsState({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation(['records', 'common']);
  const isOnline = useIsOnline();
  const loadOlderRecords = () => loadNextPage(query);

  if (!isOnline)
    return <Notice tone="neutral" icon="cloud-offline-outline" message={t('timeline.olderUnavailable')} />;
  if (query.isFetching) return <Spinner accessibilityLabel={t('common:states.loading')} />;
  if (query.error) {
    const action = { label: t('common:actions.retry'), onPress: loadOlderRecords };
    return <Notice tone="error" message={getErrorMessage(query.error)} action={action} />;
  }
  return <Button variant="text" label={t('timeline.showOlder')} onPress={loadOlderRecords} />;
}
