import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { SaleListing } from '@tickover/contracts/market';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Header,
  HStack,
  Notice,
  Screen,
  ScrollContent,
  VStack,
} from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { ListingGallery } from '../components/ListingGallery';
import { ListingSections } from '../components/ListingSections';
import { useListing } from '../hooks/useListings';
import { useSetSaleListingState } from '../hooks/useSaleListings';

export function ListingPreviewScreen({ route }: StaticScreenProps<{ listing: SaleListing }>) {
  const { id, vehicleId } = route.params.listing;
  const { t } = useTranslation(['market', 'common']);
  const navigation = useNavigation();
  const { showSuccess, showError } = useFeedback();
  const detailQuery = useListing(id);
  const setListingState = useSetSaleListingState(vehicleId);
  const listing = detailQuery.data ?? route.params.listing;

  function handlePublished() {
    showSuccess(t('preview.published'));
    navigation.dispatch(StackActions.popTo('VehicleDetail', { vehicleId, tab: 'sell' }));
  }

  return (
    <Screen>
      <Header title={t('preview.title')} />
      <ScrollContent hero={<ListingGallery listing={listing} />}>
        <Notice tone="info" icon="eye-outline" message={t('preview.notice')} />
        <ListingSections listing={listing} detailQuery={detailQuery} />
      </ScrollContent>
      <ActionBar>
        <HStack gap="sm">
          <Button
            label={t('common:actions.edit')}
            variant="text"
            onPress={() => navigation.dispatch(StackActions.replace('ListingForm', { vehicleId }))}
          />
          <VStack flex={1}>
            <Button
              label={t('preview.publish')}
              isLoading={setListingState.isPending}
              onPress={() =>
                setListingState.mutate('live', { onSuccess: handlePublished, onError: showError })
              }
            />
          </VStack>
        </HStack>
      </ActionBar>
    </Screen>
  );
}
