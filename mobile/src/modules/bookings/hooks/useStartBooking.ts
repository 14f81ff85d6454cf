import { useNavigation } from '@react-navigation/native';
import type { ServiceType } from '@tickover/contracts/providers';

/** Returns a function that opens the nearby garages, with the vehicle and the service already chosen. */
export function useStartBooking(): (vehicleId: string, serviceType: ServiceType) => void {
  const navigation = useNavigation();
  return (vehicleId, serviceType) => navigation.navigate('FindGarage', { vehicleId, serviceType });
}
