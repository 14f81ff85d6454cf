import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button, HStack, Icon, Pill, Row, RowGroup, Sheet, Text, TileGrid } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useServices } from '../../../services/ServicesContext';
import { formatElapsedTime } from '../services/formatSession';
import { GAUGE_NAMES } from '../services/gauges';
import type { LiveSession } from '../services/LiveSession';
import { Gauge } from './Gauge';
import { LiveFaultsCard } from './LiveFaultsCard';
import { MonitorList } from './MonitorList';
import { OtherReadings } from './OtherReadings';
import { OverheatingNotice } from './OverheatingNotice';

function RecordingStatus({ session }: { session: LiveSession }) {
  const { t } = useTranslation('diagnostics', { keyPrefix: 'live' });
  const isReconnecting = useStore(session.store, (state) => state.isReconnecting);
  const elapsedSeconds = useStore(session.store, (state) => state.elapsedSeconds);
  const isCompact = useIsCompactLayout();
  const time = formatElapsedTime(elapsedSeconds);

  if (isReconnecting) return <Pill tone="warning" label={t('reconnecting')} />;
  return <Pill tone="success" label={t(isCompact ? 'compactRecording' : 'recording', { time })} />;
}

function DetailRows({ session }: { session: LiveSession }) {
  const { t } = useTranslation('diagnostics');
  const [openSheet, setOpenSheet] = useState<'readings' | 'monitors' | null>(null);
  const monitors = useStore(session.store, (state) => state.faultReport?.monitors) ?? [];
  const completeCount = monitors.filter(({ isComplete }) => isComplete).length;
  const readingCount = session.otherPids.length;
  const closeSheet = () => setOpenSheet(null);

  if (readingCount === 0 && monitors.length === 0) return null;
  return (
    <>
      <RowGroup>
        {readingCount > 0 && (
          <Row
            icon="list-outline"
            title={t('live.otherReadings')}
            subtitle={t('live.otherReadingCount', { count: readingCount })}
            onPress={() => setOpenSheet('readings')}
          />
        )}
        {monitors.length > 0 && (
          <Row
            icon="leaf-outline"
            title={t('monitors.title')}
            subtitle={t('monitors.progress', { completeCount, totalCount: monitors.length })}
            onPress={() => setOpenSheet('monitors')}
          />
        )}
      </RowGroup>
      <Sheet isVisible={openSheet === 'readings'} title={t('live.otherReadings')} onClose={closeSheet}>
        <OtherReadings session={session} />
      </Sheet>
      <Sheet isVisible={openSheet === 'monitors'} title={t('monitors.title')} onClose={closeSheet}>
        <MonitorList monitors={monitors} />
      </Sheet>
    </>
  );
}

interface LiveDashboardProps {
  vehicleId: string;
  session: LiveSession;
  onStop: () => void;
}

export function LiveDashboard({ vehicleId, session, onStop }: LiveDashboardProps) {
  const { t } = useTranslation('diagnostics', { keyPrefix: 'live' });
  const { wakeLock } = useServices();

  useEffect(() => wakeLock.acquireLock(), [wakeLock]);

  return (
    <>
      <HStack justify="space-between" canWrap style={styles.statusBar}>
        <RecordingStatus session={session} />
        <Button variant="text" size="small" label={t('stop')} onPress={onStop} />
      </HStack>
      <OverheatingNotice session={session} />
      <TileGrid>
        {GAUGE_NAMES.map((name) => (
          <Gauge key={name} session={session} name={name} />
        ))}
      </TileGrid>
      <HStack gap="sm" justify="center">
        <Icon name="hand-left-outline" size={16} color="textSecondary" />
        <Text variant="captionStrong" color="textSecondary">
          {t('safety')}
        </Text>
      </HStack>
      <LiveFaultsCard vehicleId={vehicleId} session={session} />
      <DetailRows session={session} />
    </>
  );
}

const styles = StyleSheet.create({
  // Offsets the text button's padding, which aligns its label with the cards.
  statusBar: { marginVertical: -spacing.sm, marginRight: -spacing.lg },
});
