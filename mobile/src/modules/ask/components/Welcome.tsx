import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { HeroCard, Icon, Row, RowGroup, SectionLabel, Text } from '../../../components/ui';

interface WelcomeProps {
  vehicle: Vehicle;
  suggestions: string[];
  onAsk: (text: string) => void;
}

export function Welcome({ vehicle, suggestions, onAsk }: WelcomeProps) {
  const { t } = useTranslation('ask', { keyPrefix: 'welcome' });
  return (
    <>
      <HeroCard>
        <Icon name="chatbubbles-outline" size={36} color="onGradientAccent" />
        <Text role="heading" variant="title" color="onGradient">
          {t('title', { name: vehicle.model || vehicle.make })}
        </Text>
        <Text color="onGradientSecondary">{t('message')}</Text>
      </HeroCard>
      <SectionLabel>{t('suggestions')}</SectionLabel>
      <RowGroup>
        {suggestions.map((suggestion) => (
          <Row
            key={suggestion}
            icon="chatbubble-outline"
            title={suggestion}
            onPress={() => onAsk(suggestion)}
          />
        ))}
      </RowGroup>
    </>
  );
}
