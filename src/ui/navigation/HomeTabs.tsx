import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useReducedMotion } from 'react-native-reanimated';

import { useUnreadAlertCount } from '../../app/alerts/useUnreadAlertCount';
import { OfflineBanner } from '../components/OfflineBanner';
import { ScreenHeader } from '../components/ScreenHeader';
import { TopTabBar } from '../components/TopTabBar';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { FavoritesScreen } from '../screens/favorites/FavoritesScreen';
import { AddMachineButton } from '../screens/machines/AddMachineButton';
import { MachinesScreen } from '../screens/machines/MachinesScreen';
import { SettingsTab } from '../screens/settings/SettingsTab';
import type { HomeTabParams } from './routes';

const Tab = createMaterialTopTabNavigator<HomeTabParams>();

export function HomeTabs() {
  const isMotionReduced = useReducedMotion();
  const unreadAlertCount = useUnreadAlertCount();
  return (
    <>
      <ScreenHeader large title="Hostdeck" actions={<AddMachineButton />} />
      <Tab.Navigator
        // The default can also blur the input of a screen that is pushed over the tabs.
        keyboardDismissMode="on-drag"
        screenOptions={{ lazy: true, animationEnabled: !isMotionReduced }}
        tabBar={(props) => (
          <>
            <TopTabBar {...props} badges={{ Alerts: unreadAlertCount }} />
            <OfflineBanner />
          </>
        )}
      >
        <Tab.Screen name="Machines" component={MachinesScreen} />
        <Tab.Screen name="Favorites" component={FavoritesScreen} />
        <Tab.Screen name="Alerts" component={AlertsScreen} />
        <Tab.Screen name="Settings" component={SettingsTab} />
      </Tab.Navigator>
    </>
  );
}
