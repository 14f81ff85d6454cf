import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { accountScreens } from '../modules/account/screens';
import { CodeScreen } from '../modules/auth/screens/CodeScreen';
import { IntroductionScreen } from '../modules/auth/screens/IntroductionScreen';
import { SignInScreen } from '../modules/auth/screens/SignInScreen';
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
