import { useNavigation } from '@react-navigation/native';
import { getShortVehicleName, type Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import {
  BulletList,
  Button,
  Card,
  HeroCard,
  OfflineNotice,
  QueryState,
  Row,
  RowGroup,
  ScrollContent,
  Text,
  VehicleDrawing,
  VStack,
} from '../../../components/ui';
import { useSaleListings } from '../hooks/useSaleListings';
import { SaleListingPanel } from './SaleListingPanel';

function SellIntroduction({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('market', { keyPrefix: 'sell' });
  const navigation = useNavigation();
  return (
    <>
      <HeroCard>
        <VStack gap="xs">
          <Text role="heading" variant="title" color="onGradient">
            {t('heading', { name: getShortVehicleName(vehicle) })}
          </Text>
          <Text color="onGradientSecondary">{t('message')}</Text>
        </VStack>
        <VStack align="center">
          <VehicleDrawing vehicle={vehicle} width={270} />
        </VStack>
        <Button
          label={t('start')}
          variant="inverse"
          onPress={() => navigation.navigate('ListingForm', { vehicleId: vehicle.id })}
        />
      </HeroCard>
      <Card>
        <BulletList items={[t('benefits.prefilled'), t('benefits.privacy'), t('benefits.partExchange')]} />
      </Card>
    </>
  );
}

export function SellTab({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('market', { keyPrefix: 'sell' });
  const navigation = useNavigation();
  const listingsQuery = useSaleListings();
  const listing = listingsQuery.data?.find(({ vehicleId }) => vehicleId === vehicle.id);

  return (
    <ScrollContent onRefresh={listingsQuery.refetch}>
      {listingsQuery.data ? (
        <>
          <OfflineNotice error={listingsQuery.error} />
          {listing ? <SaleListingPanel listing={listing} /> : <SellIntroduction vehicle={vehicle} />}
          <RowGroup>
            <Row
              icon="checkmark-done-outline"
              tone="success"
              title={t('sold')}
              subtitle={t('soldHint')}
              onPress={() => navigation.navigate('SoldVehicle', { vehicleId: vehicle.id })}
            />
          </RowGroup>
        </>
      ) : (
        <QueryState query={listingsQuery} />
      )}
    </ScrollContent>
  );
}
