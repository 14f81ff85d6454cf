import { useNavigation } from '@react-navigation/native';
import { formatDate } from '@tickover/contracts/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '../../../components/ui';
import { useObdSessions } from '../hooks/useObdSessions';
import { SavedFaultsCard } from './SavedFaultsCard';
import { TrendsSection } from './TrendsSection';

interface SessionHistoryProps {
  vehicleId: string;
  showsFaultCodes?: boolean;
  /** Drawn when the vehicle has no recordings. */
  emptyState?: ReactNode;
}

/** What earlier recordings found. A list that failed to load still gets its row, whose screen reports why. */
export function SessionHistory({ vehicleId, showsFaultCodes = true, emptyState }: SessionHistoryProps) {
  const { t } = useTranslation('diagnostics');
  const navigation = useNavigation();
  const { sessions, query } = useObdSessions(vehicleId);
  const [latestSession] = sessions;
  const latestFaultRead = sessions.find(({ hasReadFaultCodes }) => hasReadFaultCodes);

  if (!latestSession && !query.isLoadingError) return emptyState;
  return (
    <>
      {showsFaultCodes && latestFaultRead && (
        <SavedFaultsCard
          session={latestFaultRead}
          caption={t('faults.lastRead', { date: formatDate(latestFaultRead.startedAt) })}
        />
      )}
      {latestSession && <TrendsSection sessions={sessions} />}
      <RowGroup>
        <Row
          icon="pulse-outline"
          title={t('recordings.title')}
          subtitle={latestSession && t('recordings.latest', { date: formatDate(latestSession.startedAt) })}
          onPress={() => navigation.navigate('ObdSessions', { vehicleId })}
        />
      </RowGroup>
    </>
  );
}
