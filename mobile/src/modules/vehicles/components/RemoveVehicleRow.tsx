import { StackActions, useNavigation } from '@react-navigation/native';
import { getVehicleName, type Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { confirmAction } from '../../../store/dialogStore';
import { useRemoveVehicle } from '../hooks/useVehicleMutations';

export function RemoveVehicleRow({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('vehicles', { keyPrefix: 'remove' });
  const navigation = useNavigation();
  const { showSuccess, showError } = useFeedback();
  const removeVehicle = useRemoveVehicle(vehicle.id);

  function handleRemoved() {
    navigation.dispatch(StackActions.popToTop());
    showSuccess(t('done'));
  }

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      title: t('title', { name: getVehicleName(vehicle) }),
      message: t('message'),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    if (isConfirmed) removeVehicle.mutate(undefined, { onSuccess: handleRemoved, onError: showError });
  }

  return (
    <ActionRow
      icon="trash-outline"
      tone="error"
      title={t('action')}
      pendingSubtitle={t('pending')}
      isPending={removeVehicle.isPending}
      onPress={() => void confirmRemoval()}
    />
  );
}
