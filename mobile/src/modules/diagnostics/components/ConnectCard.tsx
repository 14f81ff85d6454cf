import { useTranslation } from 'react-i18next';

import { Button, HeroCard, HStack, Icon, Text, type IconName } from '../../../components/ui';
import type { ObdAdapter } from '../../../services/device/obdTransport';
import { useDiagnosticsStore } from '../diagnosticsStore';

function Instruction({ icon, text }: { icon: IconName; text: string }) {
  return (
    <HStack gap="md">
      <Icon name={icon} color="onGradientAccent" />
      <Text color="onGradientSecondary">{text}</Text>
    </HStack>
  );
}

interface ConnectCardProps {
  onScan: () => void;
  onConnect: (adapter: ObdAdapter) => void;
}

export function ConnectCard({ onScan, onConnect }: ConnectCardProps) {
  const { t } = useTranslation('diagnostics');
  const adapter = useDiagnosticsStore((state) => state.adapter);

  if (adapter === null) {
    return (
      <HeroCard>
        <Text role="heading" variant="title" color="onGradient">
          {t('start.title')}
        </Text>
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
        <Text role="heading" variant="title" color="onGradient">
          {t('start.pairedTitle')}
        </Text>
        <Instruction
          icon="bluetooth"
          text={t('start.pairedMessage', { name: adapter.name ?? t('scan.unnamed') })}
        />
        <Button variant="inverse" label={t('start.connect')} onPress={() => onConnect(adapter)} />
      </HeroCard>
      <Button variant="text" size="small" label={t('start.change')} onPress={onScan} />
    </>
  );
}
