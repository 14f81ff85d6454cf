import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { getDistanceMiles } from '@tickover/contracts/postcodes';
import type { Provider, ServiceType } from '@tickover/contracts/providers';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Header,
  HeroCard,
  HStack,
  IconTile,
  OfflineNotice,
  Pill,
  QueryState,
  Screen,
  ScrollContent,
  Text,
  VStack,
} from '../../../components/ui';
import { useLinks } from '../../../hooks/useLinks';
import { useSearchLocation } from '../../postcodes/hooks/useSearchLocation';
import { formatDistance } from '../../postcodes/services/formatDistance';
import { ContactRows } from '../components/ContactRows';
import { OpeningHoursCard } from '../components/OpeningHoursCard';
import { ProviderOfferCard } from '../components/ProviderOfferCard';
import { useProvider } from '../hooks/useProviders';
import { PROVIDER_ICONS } from '../services/describeResults';
import { getDirectionsUrl } from '../services/getDirectionsUrl';

/** The vehicle and the service, where already chosen, are passed on to the booking form. */
export type ProviderParams = { providerId: string; vehicleId?: string; serviceType?: ServiceType };

function ProviderHero({ provider }: { provider: Provider }) {
  const { t } = useTranslation('providers', { keyPrefix: 'detail' });
  const { location, isApproximate } = useSearchLocation();
  const distance =
    location &&
    formatDistance(getDistanceMiles(location, provider), isApproximate || provider.isPositionApproximate);

  return (
    <HeroCard>
      <HStack align="flex-start" justify="space-between">
        <IconTile name={PROVIDER_ICONS[provider.kind]} />
        {provider.isOpenNow === true && <Pill tone="success" label={t('open')} />}
        {provider.isOpenNow === false && <Pill tone="neutral" label={t('closed')} />}
      </HStack>
      <VStack gap="xs">
        <Text role="heading" variant="title" color="onGradient">
          {provider.name}
        </Text>
        <Text color="onGradientSecondary">
          {[provider.brand ?? t(`titles.${provider.kind}`), distance && t('distance', { distance })]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </VStack>
    </HeroCard>
  );
}

function MainAction({ provider, params }: { provider: Provider; params: ProviderParams }) {
  const { t } = useTranslation('providers', { keyPrefix: 'detail' });
  const navigation = useNavigation();
  const { openUrl, callNumber } = useLinks();
  const { phone } = provider;

  if (provider.isBookable) {
    return (
      <Button
        icon="calendar-outline"
        label={t('book')}
        onPress={() => navigation.navigate('BookingForm', params)}
      />
    );
  }
  if (provider.kind === 'garage' && phone !== null) {
    return <Button icon="call" label={t('callToBook')} onPress={() => callNumber(phone)} />;
  }
  return (
    <Button icon="navigate" label={t('directions')} onPress={() => openUrl(getDirectionsUrl(provider))} />
  );
}

export function ProviderDetailScreen({ route }: StaticScreenProps<ProviderParams>) {
  const { t } = useTranslation('providers');
  const { provider, query } = useProvider(route.params.providerId);

  function renderOpeningHours() {
    if (query.data) return <OpeningHoursCard openingHours={query.data.openingHours} />;
    if (provider && query.isPaused) return <OfflineNotice message={t('detail.hoursOffline')} />;
    return <QueryState query={query} />;
  }

  return (
    <Screen>
      <Header title={t(provider ? `detail.titles.${provider.kind}` : 'title')} />
      <ScrollContent onRefresh={query.refetch}>
        {provider && (
          <>
            <ProviderHero provider={provider} />
            <ContactRows provider={provider} />
            <ProviderOfferCard provider={provider} />
          </>
        )}
        {renderOpeningHours()}
      </ScrollContent>
      {provider && (
        <ActionBar>
          <MainAction provider={provider} params={route.params} />
        </ActionBar>
      )}
    </Screen>
  );
}
