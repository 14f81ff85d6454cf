import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { accountScreens } from '../modules/account/screens';
import { CodeScreen } from '../modules/auth/screens/CodeScreen';
import { IntroductionScreen } from '../modules/auth/screens/IntroductionScreen';
import { SignInScreen } from '../modules/auth/screens/SignInScreen';
import { billingScreens } from '../modules/billing/screens';
import { bookingScreens } from '../modules/bookings/screens';
import { checkScreens } from '../modules/checks/screens';
import { costScreens } from '../modules/costs/screens';
import { diagnosticsScreens } from '../modules/diagnostics/screens';
import { emergencyContactScreens } from '../modules/emergencyContacts/screens';
import { fileScreens } from '../modules/files/screens';
import { fuelScreens } from '../modules/fuel/screens';
import { helpNowScreens } from '../modules/helpNow/screens';
import { importScreens } from '../modules/imports/screens';
import { marketScreens } from '../modules/market/screens';
import { passportScreens } from '../modules/passports/screens';
import { providerScreens } from '../modules/providers/screens';
import { recordScreens } from '../modules/records/screens';
import { scheduleScreens } from '../modules/schedule/screens';
import { shopScreens } from '../modules/shop/screens';
import { uploadScreens } from '../modules/uploads/screens';
import { vehicleScreens } from '../modules/vehicles/screens';
import { usePreferencesStore } from '../store/preferencesStore';
import { useIsSignedIn } from '../store/sessionStore';
import { MainTabs } from './MainTabs';

function useIsSignedOut(): boolean {
  return !useIsSignedIn();
}

function useIsFirstLaunch(): boolean {
  return usePreferencesStore((state) => !state.hasSeenIntroduction);
}

/** Route parameters are inferred from each screen's `StaticScreenProps`. */
const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        MainTabs,
        ...accountScreens,
        ...billingScreens,
        ...bookingScreens,
        ...checkScreens,
        ...costScreens,
        ...diagnosticsScreens,
        ...emergencyContactScreens,
        ...fileScreens,
        ...fuelScreens,
        ...helpNowScreens,
        ...importScreens,
        ...marketScreens,
        ...passportScreens,
        ...providerScreens,
        ...recordScreens,
        ...scheduleScreens,
        ...shopScreens,
        ...uploadScreens,
        ...vehicleScreens,
      },
    },
    SignedOut: {
      if: useIsSignedOut,
      screens: {
        Introduction: { screen: IntroductionScreen, if: useIsFirstLaunch },
        SignIn: SignInScreen,
        Code: CodeScreen,
      },
    },
  },
});

export const Navigation = createStaticNavigation(RootStack);

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
