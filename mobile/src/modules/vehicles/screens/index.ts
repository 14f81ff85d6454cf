import { AddVehicleScreen } from './AddVehicleScreen';
import { ChangeRegistrationScreen } from './ChangeRegistrationScreen';
import { EditVehicleScreen } from './EditVehicleScreen';
import { MotHistoryScreen } from './MotHistoryScreen';
import { VehicleDetailScreen } from './VehicleDetailScreen';

export const vehicleScreens = {
  AddVehicle: AddVehicleScreen,
  VehicleDetail: VehicleDetailScreen,
  EditVehicle: EditVehicleScreen,
  ChangeRegistration: ChangeRegistrationScreen,
  MotHistory: MotHistoryScreen,
};
