import { PassportPreviewScreen } from './PassportPreviewScreen';
import { PassportScreen } from './PassportScreen';
import { SharedPassportScreen } from './SharedPassportScreen';

export const passportScreens = {
  Passport: PassportScreen,
  PassportPreview: PassportPreviewScreen,
  SharedPassport: SharedPassportScreen,
};
