import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import {
  Button,
  HeroCard,
  HStack,
  MessageState,
  Notice,
  Row,
  RowGroup,
  SectionLabel,
  Spinner,
  Text,
  VStack,
  type IconName,
} from '../../../components/ui';
import type { Tone } from '../../../constants/theme';
import type { DiscoveredDevice } from '../../../services/device/obdTransport';
import { useAdapterScan } from '../hooks/useAdapterScan';
import { rankDevices } from '../services/rankDevices';

const MIN_STRONG_SIGNAL_DBM = -75;

interface DeviceListProps {
  title: string;
  icon: IconName;
  tone: Tone;
  devices: DiscoveredDevice[];
  onSelect: (device: DiscoveredDevice) => void;
}

function DeviceList({ title, icon, tone, devices, onSelect }: DeviceListProps) {
  const { t } = useTranslation('diagnostics', { keyPrefix: 'scan' });
  if (devices.length === 0) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <RowGroup>
        {devices.map((device) => (
          <Row
            key={device.id}
            icon={icon}
            tone={tone}
            title={device.name ?? t('unnamed')}
            subtitle={t(device.signalStrengthDbm >= MIN_STRONG_SIGNAL_DBM ? 'strongSignal' : 'weakSignal')}
            onPress={() => onSelect(device)}
          />
        ))}
      </RowGroup>
    </>
  );
}

interface AdapterScanProps {
  onSelect: (device: DiscoveredDevice) => void;
  onRestart: () => void;
  onCancel: () => void;
}

export function AdapterScan({ onSelect, onRestart, onCancel }: AdapterScanProps) {
  const { t } = useTranslation(['diagnostics', 'common']);
  const { devices, isScanning } = useAdapterScan();
  const { adapters, otherDevices } = rankDevices(devices);
  const restartAction = { label: t('scan.again'), onPress: onRestart };

  return (
    <>
      {isScanning || adapters.length > 0 ? (
        <HeroCard>
          <HStack gap="md">
            <VStack gap="xs" flex={1}>
              <Text role="heading" variant="cardTitle" color="onGradient">
                {t(isScanning ? 'scan.title' : 'scan.finishedTitle')}
              </Text>
              <Text color="onGradientSecondary">{t('scan.hint')}</Text>
            </VStack>
            {isScanning && <Spinner color="onGradient" />}
          </HStack>
        </HeroCard>
      ) : (
        <MessageState
          icon="search-outline"
          title={t('scan.emptyTitle')}
          message={t('scan.emptyMessage')}
          action={restartAction}
        >
          {Platform.OS === 'android' && <Notice tone="info" message={t('scan.androidHint')} />}
        </MessageState>
      )}
      <DeviceList
        title={t('scan.adapters')}
        icon="hardware-chip-outline"
        tone="info"
        devices={adapters}
        onSelect={onSelect}
      />
      <DeviceList
        title={t('scan.otherDevices')}
        icon="bluetooth"
        tone="neutral"
        devices={otherDevices}
        onSelect={onSelect}
      />
      <HStack justify="space-evenly" canWrap>
        <Button variant="text" label={t('common:actions.cancel')} onPress={onCancel} />
        {!isScanning && adapters.length > 0 && <Button variant="text" {...restartAction} />}
      </HStack>
    </>
  );
}
