import { addMonthsToDate, formatDate } from '@tickover/contracts/common';
import { useTranslation } from 'react-i18next';

import type { Action } from '../../../components/ui';
import { LINKS } from '../../../constants/links';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLinks } from '../../../hooks/useLinks';
import { useStartBooking } from '../../bookings/hooks/useStartBooking';
import { getTaskServiceType } from '../../schedule/services/getTaskServiceType';
import { ALERT_TYPES, type VehicleAlert } from '../services/vehicleAlerts';
import { usePatchVehicle } from './useVehicleMutations';

export function useAlertAction(alert: VehicleAlert): Action | null {
  const { t } = useTranslation('vehicles', { keyPrefix: 'alerts.actions' });
  const { openUrl } = useLinks();
  const { showSuccess, showError } = useFeedback();
  const startBooking = useStartBooking();
  const patchVehicle = usePatchVehicle(alert.vehicle.id);

  function renewInsurance() {
    const insuranceRenewal = addMonthsToDate(alert.dueDate, 12);
    patchVehicle.mutate(
      { insuranceRenewal },
      {
        onSuccess: () => showSuccess(t('renewed', { date: formatDate(insuranceRenewal) })),
        onError: showError,
      },
    );
  }

  switch (ALERT_TYPES[alert.type].subject) {
    case 'mot':
      return {
        label: t('book'),
        accessibilityLabel: t('bookLabel'),
        onPress: () => startBooking(alert.vehicle.id, 'mot'),
      };
    case 'service':
      return {
        label: t('book'),
        accessibilityLabel: t('bookServiceLabel'),
        onPress: () =>
          startBooking(alert.vehicle.id, getTaskServiceType(alert.serviceDeadline?.task ?? 'service')),
      };
    case 'tax':
      return {
        label: t('tax'),
        accessibilityLabel: t('taxLabel'),
        onPress: () => openUrl(LINKS.vehicleTax),
      };
    case 'insurance':
      if (alert.type !== 'insurancePassed') return null;
      return {
        label: t('renew'),
        accessibilityLabel: t('renewLabel'),
        isLoading: patchVehicle.isPending,
        onPress: renewInsurance,
      };
  }
}
