import { EditEmergencyContactScreen } from './EditEmergencyContactScreen';
import { EmergencyContactsScreen } from './EmergencyContactsScreen';

export const emergencyContactScreens = {
  EmergencyContacts: EmergencyContactsScreen,
  EditEmergencyContact: EditEmergencyContactScreen,
};
