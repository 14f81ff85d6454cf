import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { formatDateTime } from '@tickover/contracts/common';
import { GAUGE_PIDS, type ObdSessionSummary } from '@tickover/contracts/diagnostics';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Header,
  Notice,
  QueryState,
  Screen,
  ScrollContent,
  Tile,
  TileGrid,
} from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { confirmAction } from '../../../store/dialogStore';
import { UploadsNotice } from '../../uploads/components/UploadsNotice';
import { useUploadQueue } from '../../uploads/hooks/useUploadQueue';
import { ReadingChart } from '../components/ReadingChart';
import { SavedFaultsCard } from '../components/SavedFaultsCard';
import { useSessionCharts } from '../hooks/useObdSessions';
import { formatReading } from '../services/formatReading';
import { formatSessionLength } from '../services/formatSession';
import { buildSessionUploadTarget } from '../services/sessionUploads';
import { deleteSessionCharts } from '../sessionChartsStore';

/** Takes the summary itself as its parameter, because a session never changes. */
export function ObdSessionScreen({ route }: StaticScreenProps<{ session: ObdSessionSummary }>) {
  const { session } = route.params;
  const { restingVoltage } = session.statistics;
  const { t } = useTranslation(['diagnostics', 'common']);
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { queueDelete } = useUploadQueue();
  const { charts, query } = useSessionCharts(session);

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      title: t('recording.deleteTitle'),
      message: t('recording.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    queueDelete(buildSessionUploadTarget(session));
    deleteSessionCharts(session.id);
    navigation.goBack();
    showSuccess(t('recording.deleted'));
  }

  return (
    <Screen>
      <Header title={formatDateTime(session.startedAt)} />
      <ScrollContent>
        <UploadsNotice entityId={session.id} />
        <TileGrid>
          <Tile icon="time-outline" label={t('recording.length')} value={formatSessionLength(session)} />
          <Tile
            icon="battery-half-outline"
            label={t('recording.restingVoltage')}
            value={
              restingVoltage === null
                ? t('common:notRecorded')
                : formatReading(GAUGE_PIDS.voltage, restingVoltage)
            }
          />
        </TileGrid>
        {session.hasReadFaultCodes ? (
          <SavedFaultsCard session={session} />
        ) : (
          <Notice tone="neutral" message={t('recording.notRead')} />
        )}
        {charts ? (
          charts.map((chart) => <ReadingChart key={chart.name} chart={chart} />)
        ) : (
          <QueryState query={query} layout="cards" />
        )}
        <Button
          variant="destructiveText"
          label={t('recording.delete')}
          onPress={() => void confirmDeletion()}
        />
      </ScrollContent>
    </Screen>
  );
}
