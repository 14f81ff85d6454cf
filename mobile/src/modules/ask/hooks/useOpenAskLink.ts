import { CommonActions, useNavigation } from '@react-navigation/native';
import type { AskLink } from '@tickover/contracts/ask';

import { useLinks } from '../../../hooks/useLinks';
import { EMERGENCY_NUMBER } from '../../helpNow/hooks/useEmergencyCall';

export function useOpenAskLink(vehicleId: string): (link: AskLink) => void {
  const navigation = useNavigation();
  const { callNumber } = useLinks();

  return (link) => {
    switch (link.target) {
      case 'overview':
      case 'records':
      case 'diagnostics':
        return navigation.dispatch(CommonActions.setParams({ tab: link.target }));
      case 'editVehicle':
        return navigation.navigate('EditVehicle', { vehicleId });
      case 'motHistory':
        return navigation.navigate('MotHistory', { vehicleId });
      case 'record':
        return navigation.navigate('RecordDetail', { vehicleId, recordId: link.recordId });
      case 'newRecord':
        return navigation.navigate('RecordForm', { vehicleId });
      case 'newFuelEntry':
        return navigation.navigate('FuelEntryForm', { vehicleId });
      case 'fuelEconomy':
        return navigation.navigate('FuelEconomy', { vehicleId });
      case 'costs':
        return navigation.navigate('Costs', { vehicleId });
      case 'schedule':
        return navigation.navigate('Schedule', { vehicleId });
      case 'check':
        return navigation.navigate('Check', { vehicleId, code: link.code });
      case 'garages':
        return navigation.navigate('FindGarage', { vehicleId, serviceType: link.serviceType });
      case 'bookings':
        return navigation.navigate('Bookings');
      case 'settings':
        return navigation.navigate('Settings');
      case 'helpNow':
        return navigation.navigate('MainTabs', { screen: 'HelpNow' }, { pop: true });
      case 'emergencyCall':
        return callNumber(EMERGENCY_NUMBER);
    }
  };
}
