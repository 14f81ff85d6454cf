import { getShortVehicleName, type Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { IntroductionCard, Row, RowGroup, SectionLabel } from '../../../components/ui';

interface WelcomeProps {
  vehicle: Vehicle;
  suggestions: string[];
  onAsk: (text: string) => void;
}

export function Welcome({ vehicle, suggestions, onAsk }: WelcomeProps) {
  const { t } = useTranslation('ask', { keyPrefix: 'welcome' });
  return (
    <>
      <IntroductionCard
        icon="chatbubbles-outline"
        title={t('title', { name: getShortVehicleName(vehicle) })}
        message={t('message')}
      />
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
