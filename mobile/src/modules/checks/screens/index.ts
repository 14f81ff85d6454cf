import { CheckScreen } from './CheckScreen';
import { PassportOfferScreen } from './PassportOfferScreen';

export const checkScreens = { Check: CheckScreen, PassportOffer: PassportOfferScreen };
