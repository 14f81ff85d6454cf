import { addMonthsToDate, formatDate } from '@tickover/contracts/common';
import { useTranslation } from 'react-i18next';

import { Button, type Action } from '../../../components/ui';
import { LINKS } from '../../../constants/links';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLinks } from '../../../hooks/useLinks';
import { useStartBooking } from '../../bookings/hooks/useStartBooking';
import { useBookTask } from '../../schedule/hooks/useBookTask';
import { usePatchVehicle } from '../hooks/useVehicleMutations';
import { ALERT_TYPES, type VehicleAlert } from '../services/vehicleAlerts';

export function AlertAction({ alert }: { alert: VehicleAlert }) {
  const { t } = useTranslation('vehicles', { keyPrefix: 'alerts.actions' });
  const { openUrl } = useLinks();
  const { showSuccess, showError } = useFeedback();
  const startBooking = useStartBooking();
  const bookTask = useBookTask(alert.vehicle.id);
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

  function getAction(): Action | null {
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
          onPress: () => bookTask(alert.serviceDeadline?.task ?? 'service'),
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

  const action = getAction();
  return action && <Button variant="secondary" size="small" {...action} />;
}
