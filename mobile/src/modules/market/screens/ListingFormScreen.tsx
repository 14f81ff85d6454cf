import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { formatDate, formatMiles } from '@tickover/contracts/common';
import { findHigherMotReading, type SaleListing } from '@tickover/contracts/market';
import type { VehicleDetail } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Header,
  OfflineNotice,
  QueryState,
  Screen,
  ScrollContent,
  SectionLabel,
} from '../../../components/ui';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFeedback } from '../../../hooks/useFeedback';
import { useZodForm } from '../../../hooks/useZodForm';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { hasErrorCode } from '../../../services/http/ApiError';
import { confirmAction } from '../../../store/dialogStore';
import { useVehicleDetail } from '../../vehicles/hooks/useVehicles';
import { DetailsFormCard } from '../components/DetailsFormCard';
import { PassportFormCard } from '../components/PassportFormCard';
import { PhotosFormCard } from '../components/PhotosFormCard';
import { PriceFormCard } from '../components/PriceFormCard';
import { SaleVehicleCard } from '../components/SaleVehicleCard';
import { useListingPhotos } from '../hooks/useListingPhotos';
import { useSaleListings, useSaveSaleListing } from '../hooks/useSaleListings';
import { listingFormSchema, toListingFormValues, type ListingFormOutput } from '../services/listingForm';

interface ListingFormProps {
  vehicle: VehicleDetail;
  listing: SaleListing | undefined;
  defaultMode?: SaleListing['mode'];
}

function ListingForm({ vehicle, listing, defaultMode }: ListingFormProps) {
  const { t } = useTranslation('market', { keyPrefix: 'form' });
  const navigation = useNavigation();
  const { showSuccess, showError, showErrorMessage } = useFeedback();
  const { control, formState, handleSubmit, setError, setFocus, setValue } = useZodForm(
    listingFormSchema,
    toListingFormValues(vehicle, listing, defaultMode),
  );
  const photos = useListingPhotos(listing);
  const { releaseGuard } = useDiscardGuard(formState.isDirty || photos.hasChanges);
  const saveListing = useSaveSaleListing(vehicle.id);

  async function confirmMileage(mileage: number): Promise<boolean> {
    const reading = findHigherMotReading(mileage, vehicle.motTests);
    if (!reading) return true;

    return confirmAction({
      icon: 'speedometer-outline',
      title: t('lowMileageTitle'),
      message: t('lowMileageMessage', {
        enteredMiles: formatMiles(mileage),
        motMiles: formatMiles(reading.mileage),
        date: formatDate(reading.date),
      }),
      confirmLabel: t('lowMileageConfirm'),
      cancelLabel: t('lowMileageCancel'),
    });
  }

  function handleSaved(savedListing: SaleListing) {
    releaseGuard();
    if (savedListing.state === 'live') {
      showSuccess(t('saved'));
      navigation.goBack();
    } else {
      navigation.dispatch(StackActions.replace('ListingPreview', { listing: savedListing }));
    }
  }

  function handleError(error: Error) {
    if (hasErrorCode(error, 'postcode_not_found')) {
      setError('postcodeDistrict', { message: getErrorMessage(error) }, { shouldFocus: true });
    } else {
      showError(error);
    }
  }

  async function submitValues(values: ListingFormOutput) {
    if (!(await confirmMileage(values.mileage))) return setFocus('mileage');

    const request = { ...values, photos: photos.files.map((file) => file.id) };
    saveListing.mutate(
      { request, addedFiles: photos.addedFiles },
      { onSuccess: handleSaved, onError: handleError },
    );
  }

  const submitForm = handleSubmit(submitValues, (errors) => {
    // The chips cannot take the focus, so their error may be off the screen.
    if (errors.gearbox) showErrorMessage(t('chooseGearbox'));
  });

  function setPrice(priceGbpPence: number) {
    setValue('priceGbpPence', String(priceGbpPence / 100), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Screen>
      <Header title={t(listing ? 'editTitle' : 'newTitle')} />
      <ScrollContent>
        <OfflineNotice message={t('offline')} />
        <SaleVehicleCard vehicle={vehicle} />
        <PhotosFormCard photos={photos} />
        <SectionLabel>{t('priceSection')}</SectionLabel>
        <PriceFormCard vehicleId={vehicle.id} control={control} onSelectPrice={setPrice} />
        <SectionLabel>{t('vehicleSection')}</SectionLabel>
        <DetailsFormCard vehicle={vehicle} control={control} />
        <PassportFormCard vehicleId={vehicle.id} control={control} />
      </ScrollContent>
      <ActionBar>
        <Button
          label={t(listing?.state === 'live' ? 'saveChanges' : 'saveDraft')}
          isLoading={saveListing.isPending}
          onPress={() => void submitForm()}
        />
      </ActionBar>
    </Screen>
  );
}

export function ListingFormScreen({
  route,
}: StaticScreenProps<{ vehicleId: string; defaultMode?: SaleListing['mode'] }>) {
  const { t } = useTranslation('market', { keyPrefix: 'form' });
  const vehicleQuery = useVehicleDetail(route.params.vehicleId);
  const listingsQuery = useSaleListings();

  if (vehicleQuery.data && listingsQuery.data) {
    const listing = listingsQuery.data.find(({ vehicleId }) => vehicleId === route.params.vehicleId);
    return (
      <ListingForm vehicle={vehicleQuery.data} listing={listing} defaultMode={route.params.defaultMode} />
    );
  }
  return (
    <Screen>
      <Header title={t('newTitle')} />
      <ScrollContent>
        <QueryState query={vehicleQuery.data ? listingsQuery : vehicleQuery} />
      </ScrollContent>
    </Screen>
  );
}
