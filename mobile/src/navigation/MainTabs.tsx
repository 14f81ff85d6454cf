import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { SignedInTasks } from '../app/SignedInTasks';
import { MoreScreen } from '../modules/account/screens/MoreScreen';
import { HelpNowScreen } from '../modules/helpNow/screens/HelpNowScreen';
import { MarketScreen } from '../modules/market/screens/MarketScreen';
import { ServicesScreen } from '../modules/providers/screens/ServicesScreen';
import { GarageScreen } from '../modules/vehicles/screens/GarageScreen';
import { TabBar } from './TabBar';

export const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  // The tabs stay mounted under every pushed screen, so their layout hosts the signed-in tasks.
  layout: ({ children }) => (
    <>
      {children}
      <SignedInTasks />
    </>
  ),
  screens: {
    Garage: GarageScreen,
    Services: ServicesScreen,
    HelpNow: HelpNowScreen,
    Market: MarketScreen,
    More: MoreScreen,
  },
});
