import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { BODY_STYLES, type Vehicle } from '@tickover/contracts/vehicles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Card,
  FormChoiceField,
  FormTextField,
  Header,
  Screen,
  ScrollContent,
  SectionLabel,
} from '../../../components/ui';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFeedback } from '../../../hooks/useFeedback';
import { useZodForm } from '../../../hooks/useZodForm';
import { MissingVehicleScreen } from '../components/MissingVehicleScreen';
import { usePatchVehicle } from '../hooks/useVehicleMutations';
import { useVehicle } from '../hooks/useVehicles';
import {
  buildVehiclePatch,
  createVehicleFormSchema,
  toVehicleFormValues,
  type FocusableField,
} from '../services/vehicleForm';

function EditVehicleForm({ vehicle, focusedField }: { vehicle: Vehicle; focusedField?: FocusableField }) {
  const { t } = useTranslation('vehicles');
  const navigation = useNavigation();
  const { showSuccess, showError } = useFeedback();
  // A sync can change `vehicle` while the form is open. The patch holds only what the owner changed.
  const [initialVehicle] = useState(vehicle);
  const { control, formState, handleSubmit } = useZodForm(
    createVehicleFormSchema(initialVehicle),
    toVehicleFormValues(initialVehicle),
  );
  const { releaseGuard } = useDiscardGuard(formState.isDirty);
  const patchVehicle = usePatchVehicle(vehicle.id);

  function handleSaved() {
    showSuccess(t('edit.saved'));
    releaseGuard();
    navigation.goBack();
  }

  const submitForm = handleSubmit((values) =>
    patchVehicle.mutate(buildVehiclePatch(initialVehicle, values), {
      onSuccess: handleSaved,
      onError: showError,
    }),
  );

  return (
    <Screen>
      <Header title={t('edit.title')} />
      <ScrollContent>
        <Card>
          <FormTextField
            control={control}
            name="mileage"
            label={t('edit.mileage')}
            hint={
              vehicle.mileage !== null && vehicle.mileageIsEstimate
                ? t('edit.mileageEstimateHint')
                : undefined
            }
            icon="speedometer-outline"
            suffix={t('edit.milesSuffix')}
            keyboardType="number-pad"
            selectTextOnFocus
            autoFocus={focusedField === 'mileage'}
          />
        </Card>

        <SectionLabel>{t('edit.insuranceSection')}</SectionLabel>
        <Card>
          <FormTextField
            control={control}
            name="insuranceRenewal"
            label={t('edit.insuranceRenewal')}
            isDate
            autoFocus={focusedField === 'insuranceRenewal'}
          />
          <FormTextField
            control={control}
            name="insurerName"
            label={t('edit.insurerName')}
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="insurancePolicyNo"
            label={t('edit.insurancePolicyNo')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="insurerPhone"
            label={t('edit.insurerPhone')}
            keyboardType="phone-pad"
          />
        </Card>

        <SectionLabel>{t('edit.detailsSection')}</SectionLabel>
        <Card>
          <FormTextField control={control} name="make" label={t('edit.make')} autoCapitalize="words" />
          <FormTextField control={control} name="model" label={t('edit.model')} autoCapitalize="words" />
          <FormTextField control={control} name="colour" label={t('edit.colour')} autoCapitalize="words" />
          <FormChoiceField
            control={control}
            name="bodyStyle"
            label={t('edit.bodyStyle')}
            options={BODY_STYLES.map((value) => ({ value, label: t(`bodyStyles.${value}`) }))}
          />
          <FormTextField
            control={control}
            name="notes"
            label={t('edit.notes')}
            multiline
            autoFocus={focusedField === 'notes'}
          />
        </Card>
      </ScrollContent>
      <ActionBar>
        <Button
          label={t('edit.save')}
          isDisabled={!formState.isDirty}
          isLoading={patchVehicle.isPending}
          onPress={() => void submitForm()}
        />
      </ActionBar>
    </Screen>
  );
}

export function EditVehicleScreen({
  route,
}: StaticScreenProps<{ vehicleId: string; focusedField?: FocusableField }>) {
  const { vehicleId, focusedField } = route.params;
  const vehicle = useVehicle(vehicleId);
  return vehicle ? (
    <EditVehicleForm vehicle={vehicle} focusedField={focusedField} />
  ) : (
    <MissingVehicleScreen />
  );
}
