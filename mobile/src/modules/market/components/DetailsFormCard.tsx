import { formatMiles } from '@tickover/contracts/common';
import { GEARBOXES } from '@tickover/contracts/market';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { Card, FormChoiceField, FormTextField } from '../../../components/ui';
import type { ListingFormControl } from '../services/listingForm';

export function DetailsFormCard({ vehicle, control }: { vehicle: Vehicle; control: ListingFormControl }) {
  const { t } = useTranslation('market');
  const mileageHint =
    vehicle.mileageIsEstimate && vehicle.mileage !== null
      ? t('form.mileageEstimateHint', { miles: formatMiles(vehicle.mileage) })
      : t('form.mileageHint');

  return (
    <Card>
      <FormTextField
        control={control}
        name="mileage"
        label={t('form.mileage')}
        hint={mileageHint}
        icon="speedometer-outline"
        suffix={t('form.milesSuffix')}
        keyboardType="number-pad"
      />
      <FormChoiceField
        control={control}
        name="gearbox"
        label={t('form.gearbox')}
        options={GEARBOXES.map((value) => ({ value, label: t(`gearboxes.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="variant"
        label={t('form.variant')}
        placeholder={t('form.variantPlaceholder')}
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('form.description')}
        hint={t('form.descriptionHint')}
        multiline
      />
      <FormTextField
        control={control}
        name="postcodeDistrict"
        label={t('form.postcode')}
        hint={t('form.postcodeHint')}
        icon="location-outline"
        autoCapitalize="characters"
        autoComplete="postal-code"
        autoCorrect={false}
      />
    </Card>
  );
}
