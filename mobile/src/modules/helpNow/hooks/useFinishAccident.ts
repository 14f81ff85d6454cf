import { StackActions, useNavigation } from '@react-navigation/native';

import { useServices } from '../../../services/ServicesContext';
import { setActiveIncident } from '../helpNowStore';

/** Returns a function that ends the accident flow and replaces its screens with the report. */
export function useFinishAccident(incidentId: string) {
  const navigation = useNavigation();
  const { haptics } = useServices();

  return function finishAccident() {
    setActiveIncident('accident', null);
    haptics.playSuccess();
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate('IncidentReport', { incidentId });
  };
}
