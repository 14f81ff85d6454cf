import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import {
  Button,
  HeroCard,
  HStack,
  Icon,
  Text,
  VehicleDrawing,
  VStack,
  type IconName,
} from '../../../components/ui';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import type { ObdAdapter } from '../../../services/device/obdTransport';
import { useDiagnosticsStore } from '../diagnosticsStore';

function Heading({ vehicle, title }: { vehicle: Vehicle; title: string }) {
  const isCompact = useIsCompactLayout();
  return (
    <HStack gap="sm">
      <VStack flex={1}>
        <Text role="heading" variant="title" color="onGradient">
          {title}
        </Text>
      </VStack>
      {!isCompact && <VehicleDrawing vehicle={vehicle} width={140} />}
    </HStack>
  );
}

function Instruction({ icon, text }: { icon: IconName; text: string }) {
  return (
    <HStack gap="md">
      <Icon name={icon} color="onGradientAccent" />
      <Text color="onGradientSecondary">{text}</Text>
    </HStack>
  );
}

interface ConnectCardProps {
  vehicle: Vehicle;
  onScan: () => void;
  onConnect: (adapter: ObdAdapter) => void;
}

export function ConnectCard({ vehicle, onScan, onConnect }: ConnectCardProps) {
  const { t } = useTranslation('diagnostics');
  const adapter = useDiagnosticsStore((state) => state.adapter);

  if (adapter === null) {
    return (
      <HeroCard>
        <Heading vehicle={vehicle} title={t('start.title')} />
        <Instruction icon="hardware-chip-outline" text={t('start.plugIn')} />
        <Instruction icon="key-outline" text={t('start.ignition')} />
        <Instruction icon="bluetooth" text={t('start.permission')} />
        <Button variant="inverse" label={t('start.find')} onPress={onScan} />
      </HeroCard>
    );
  }

  return (
    <>
      <HeroCard>
        <Heading vehicle={vehicle} title={t('start.pairedTitle')} />
        <Instruction
          icon="bluetooth"
          text={t('start.pairedMessage', { name: adapter.name ?? t('start.unnamedAdapter') })}
        />
        <Button variant="inverse" label={t('start.connect')} onPress={() => onConnect(adapter)} />
      </HeroCard>
      <Button variant="text" size="small" label={t('start.change')} onPress={onScan} />
    </>
  );
}
