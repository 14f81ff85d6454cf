import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../../../services/ServicesContext';

/** Opens the vehicle of a tapped notification. */
export function useNotificationTaps(): void {
  const { notifier } = useServices();
  const navigation = useNavigation();

  useEffect(
    () => notifier.addOpenListener((vehicleId) => navigation.navigate('VehicleDetail', { vehicleId })),
    [notifier, navigation],
  );
}
