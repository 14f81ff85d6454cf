import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { formatDateTime } from '@tickover/contracts/common';
import type { ObdSessionSummary } from '@tickover/contracts/diagnostics';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import {
  CardSeparator,
  Header,
  ListHeader,
  MessageState,
  OfflineNotice,
  QueryState,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  useContentPadding,
  VirtualList,
} from '../../../components/ui';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { loadNextPage } from '../../../services/http/loadNextPage';
import { UploadsNotice } from '../../uploads/components/UploadsNotice';
import { useObdSessions } from '../hooks/useObdSessions';
import { formatFaultCount, formatSessionLength } from '../services/formatSession';

function SessionRow({ session }: { session: ObdSessionSummary }) {
  const { t } = useTranslation('diagnostics');
  const navigation = useNavigation();
  const hasFaults = session.faultCodes.length > 0;
  const faultSummary = session.hasReadFaultCodes
    ? formatFaultCount(session.faultCodes.length)
    : t('faults.notRead');

  return (
    <RowGroup>
      <Row
        icon={hasFaults ? 'warning-outline' : 'pulse-outline'}
        tone={hasFaults ? 'warning' : 'info'}
        title={formatDateTime(session.startedAt)}
        subtitle={`${formatSessionLength(session)} · ${faultSummary}`}
        onPress={() => navigation.navigate('ObdSession', { session })}
      />
    </RowGroup>
  );
}

export function ObdSessionsScreen({ route }: StaticScreenProps<{ vehicleId: string }>) {
  const { vehicleId } = route.params;
  const { t } = useTranslation('diagnostics', { keyPrefix: 'recordings' });
  const navigation = useNavigation();
  const contentPadding = useContentPadding();
  const { sessions, query } = useObdSessions(vehicleId);
  const refreshProps = usePullToRefresh(query.refetch);

  return (
    <Screen>
      <Header title={t('title')} />
      {sessions.length > 0 ? (
        <VirtualList
          data={sessions}
          keyExtractor={(session) => session.id}
          renderItem={({ item }) => <SessionRow session={item} />}
          ItemSeparatorComponent={CardSeparator}
          ListHeaderComponent={
            <ListHeader>
              <OfflineNotice error={query.error} />
              <UploadsNotice entityId={vehicleId} />
            </ListHeader>
          }
          onEndReached={() => loadNextPage(query)}
          refreshControl={<RefreshControl {...refreshProps} />}
          contentContainerStyle={contentPadding}
        />
      ) : (
        <ScrollContent onRefresh={query.refetch}>
          {query.data ? (
            <MessageState
              icon="pulse-outline"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={{ label: t('emptyAction'), onPress: () => navigation.goBack() }}
            />
          ) : (
            <QueryState query={query} />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
