import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';

import { OfflineBanner } from '../components/OfflineBanner';
import { ScreenHeader } from '../components/ScreenHeader';
import { TopTabBar } from '../components/TopTabBar';
import { FavoritesScreen } from '../screens/favorites/FavoritesScreen';
import { AddMachineButton } from '../screens/machines/AddMachineButton';
import { MachinesScreen } from '../screens/machines/MachinesScreen';
import type { HomeTabParams } from './routes';

const Tab = createMaterialTopTabNavigator<HomeTabParams>();

export function HomeTabs() {
  return (
    <>
      <ScreenHeader large title="Hostdeck" actions={<AddMachineButton />} />
      <Tab.Navigator
        screenOptions={{ lazy: true }}
        tabBar={(props) => (
          <>
            <TopTabBar {...props} />
            <OfflineBanner />
          </>
        )}
      >
        <Tab.Screen name="Machines" component={MachinesScreen} />
        <Tab.Screen name="Favorites" component={FavoritesScreen} />
      </Tab.Navigator>
    </>
  );
}
