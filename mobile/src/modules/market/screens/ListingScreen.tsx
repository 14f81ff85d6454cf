import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { formatListingPrice, type ListingSummary } from '@tickover/contracts/market';
import { getVehicleName } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Header,
  HStack,
  MessageState,
  Screen,
  ScrollContent,
  Text,
  VStack,
} from '../../../components/ui';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { hasErrorCode } from '../../../services/http/ApiError';
import { ListingGallery } from '../components/ListingGallery';
import { ListingSections } from '../components/ListingSections';
import { ReportListingButton } from '../components/ReportListingButton';
import { SaveButton } from '../components/SaveButton';
import { useInvalidateListings, useListing } from '../hooks/useListings';

function WithdrawnListingScreen({ listing }: { listing: ListingSummary }) {
  const { t } = useTranslation('market', { keyPrefix: 'listing' });
  const navigation = useNavigation();
  const invalidateListings = useInvalidateListings();

  function returnToResults() {
    navigation.goBack();
    void invalidateListings();
  }

  return (
    <Screen>
      <Header title={getVehicleName(listing)} />
      <ScrollContent>
        <MessageState
          icon="pricetag-outline"
          title={t('goneTitle')}
          message={t('goneMessage')}
          action={{ label: t('goneAction'), onPress: returnToResults }}
        />
      </ScrollContent>
    </Screen>
  );
}

export function ListingScreen({ route }: StaticScreenProps<{ listing: ListingSummary }>) {
  const { t } = useTranslation('market', { keyPrefix: 'listing' });
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const detailQuery = useListing(route.params.listing.id);
  const listing = detailQuery.data ?? route.params.listing;
  const ownVehicleId = detailQuery.data?.ownVehicleId;

  if (hasErrorCode(detailQuery.error, 'listing_not_found'))
    return <WithdrawnListingScreen listing={listing} />;

  return (
    <Screen>
      <Header title={getVehicleName(listing)} trailing={!ownVehicleId && <SaveButton listing={listing} />} />
      <ScrollContent hero={<ListingGallery listing={listing} />} onRefresh={detailQuery.refetch}>
        <ListingSections listing={listing} detailQuery={detailQuery} />
        {ownVehicleId === null && <ReportListingButton listingId={listing.id} />}
      </ScrollContent>
      <ActionBar>
        <HStack gap="xl">
          {!isCompact && (
            <VStack>
              <Text variant="captionStrong" color="textMuted">
                {t('price')}
              </Text>
              <Text variant="title" color="heading">
                {formatListingPrice(listing)}
              </Text>
            </VStack>
          )}
          <VStack flex={1}>
            {ownVehicleId ? (
              <Button
                label={t('manage')}
                onPress={() =>
                  navigation.navigate(
                    'VehicleDetail',
                    { vehicleId: ownVehicleId, tab: 'sell' },
                    { pop: true },
                  )
                }
              />
            ) : (
              <Button
                label={t('enquire')}
                icon="mail-outline"
                onPress={() => navigation.navigate('Enquiry', { listing })}
              />
            )}
          </VStack>
        </HStack>
      </ActionBar>
    </Screen>
  );
}
