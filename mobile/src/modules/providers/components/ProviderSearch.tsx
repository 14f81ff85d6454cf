import { useTranslation } from 'react-i18next';

import {
  Card,
  HeroCard,
  HStack,
  IconTile,
  LoadingState,
  ScrollContent,
  Text,
  VStack,
} from '../../../components/ui';
import { SearchLocationForm } from '../../postcodes/components/SearchLocationForm';
import { useSearchLocation } from '../../postcodes/hooks/useSearchLocation';
import { PROVIDER_ICONS } from '../services/describeResults';
import { SEARCH_KINDS } from '../services/providerFilters';
import { ProviderResults, type ProviderResultsProps } from './ProviderResults';

/** The results around the saved search location, or a form that asks for one. */
export function ProviderSearch(props: Omit<ProviderResultsProps, 'location'>) {
  const { t } = useTranslation('providers', { keyPrefix: 'prompt' });
  const { location, isLocating } = useSearchLocation();

  if (location) return <ProviderResults location={location} {...props} />;
  if (isLocating) {
    return (
      <ScrollContent>
        <LoadingState />
      </ScrollContent>
    );
  }

  return (
    <ScrollContent>
      <HeroCard>
        <HStack gap="sm">
          {SEARCH_KINDS.map((kind) => (
            <IconTile key={kind} name={PROVIDER_ICONS[kind]} />
          ))}
        </HStack>
        <VStack gap="xs">
          <Text role="heading" variant="title" color="onGradient">
            {t('title')}
          </Text>
          <Text color="onGradientSecondary">{t('message')}</Text>
        </VStack>
      </HeroCard>
      <Card>
        <SearchLocationForm />
      </Card>
    </ScrollContent>
  );
}
