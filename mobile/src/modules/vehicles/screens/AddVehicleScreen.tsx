import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  ActionBar,
  Button,
  FieldError,
  Header,
  Notice,
  OfflineNotice,
  PlateInput,
  Screen,
  ScrollContent,
} from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../services/ServicesContext';
import { AddVehicleError } from '../components/AddVehicleError';
import { LookupCard } from '../components/LookupCard';
import { RegistrationQuestion } from '../components/RegistrationQuestion';
import { useRegistrationInput } from '../hooks/useRegistrationInput';
import { useAddVehicle, useLookUpVehicle } from '../hooks/useVehicleMutations';
import { useVehicles } from '../hooks/useVehicles';

/** `shouldReturn` is set by a flow that needs a vehicle, such as a booking, so that it resumes after saving. */
export function AddVehicleScreen({ route }: StaticScreenProps<{ shouldReturn: boolean } | undefined>) {
  const { t } = useTranslation('vehicles');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { haptics } = useServices();
  const { showSuccess } = useFeedback();
  const { data: vehicles } = useVehicles();
  const input = useRegistrationInput();
  const lookup = useLookUpVehicle();
  const addVehicle = useAddVehicle();
  const [existingVehicleId, setExistingVehicleId] = useState<string | null>(null);
  const foundVehicle = lookup.data;
  const error = addVehicle.error ?? lookup.error;

  function openVehicle(vehicleId: string) {
    navigation.dispatch(StackActions.replace('VehicleDetail', { vehicleId }));
  }

  function changeText(text: string) {
    input.changeText(text);
    setExistingVehicleId(null);
    lookup.reset();
    addVehicle.reset();
  }

  function findVehicle() {
    const registration = input.parseRegistration();
    if (registration === null) return;

    const existingVehicle = vehicles?.find((vehicle) => vehicle.registration === registration);
    if (existingVehicle) return setExistingVehicleId(existingVehicle.id);

    lookup.mutate(registration, { onSuccess: () => Keyboard.dismiss(), onError: () => haptics.playError() });
  }

  function saveVehicle(registration: string) {
    addVehicle.mutate(registration, {
      onSuccess: (vehicle) => {
        showSuccess(t('add.added'));
        if (route.params?.shouldReturn) navigation.goBack();
        else openVehicle(vehicle.id);
      },
      onError: () => haptics.playError(),
    });
  }

  return (
    <Screen>
      <Header title={t('add.title')} />
      <ScrollContent>
        <RegistrationQuestion question={t('add.question')} explanation={t('add.explanation')} />
        <PlateInput
          accessibilityLabel={t('add.registrationLabel')}
          value={input.text}
          onChangeText={changeText}
          onSubmitEditing={findVehicle}
          editable={!addVehicle.isPending}
          autoFocus
        />
        <FieldError message={input.errorMessage} />
        <OfflineNotice message={t('add.offline')} />
        {existingVehicleId !== null && (
          <Notice
            tone="info"
            message={t('errors.vehicle_already_added')}
            action={{ label: t('add.openExisting'), onPress: () => openVehicle(existingVehicleId) }}
          />
        )}
        {error && isOnline && <AddVehicleError error={error} />}
        {foundVehicle && <LookupCard vehicle={foundVehicle} />}
      </ScrollContent>
      <ActionBar>
        {foundVehicle ? (
          <>
            <Button
              label={t('add.save')}
              isLoading={addVehicle.isPending}
              isDisabled={!isOnline}
              onPress={() => saveVehicle(foundVehicle.registration)}
            />
            <Button
              variant="text"
              size="small"
              label={t('add.reject')}
              isDisabled={addVehicle.isPending}
              onPress={() => changeText('')}
            />
          </>
        ) : (
          <Button
            label={t('add.find')}
            isLoading={lookup.isPending}
            isDisabled={!isOnline}
            onPress={findVehicle}
          />
        )}
      </ActionBar>
    </Screen>
  );
}
