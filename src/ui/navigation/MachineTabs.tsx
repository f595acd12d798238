import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useReducedMotion } from 'react-native-reanimated';

import { useMachineValue } from '../../app/hooks/useMachine';
import { OfflineBanner } from '../components/OfflineBanner';
import { TopTabBar } from '../components/TopTabBar';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { MachineHeader } from '../screens/machine/MachineHeader';
import { MissingMachine } from '../screens/machine/MissingMachine';
import { PhotosScreen } from '../screens/photos/PhotosScreen';
import { HistoryTab } from '../screens/runs/HistoryTab';
import { ScriptsTab } from '../screens/scripts/ScriptsTab';
import type { MachineTabParams, StackScreenProps } from './routes';

const Tab = createMaterialTopTabNavigator<MachineTabParams>();

export function MachineTabs({ route }: StackScreenProps<'Machine'>) {
  const { machineId } = route.params;
  const isMotionReduced = useReducedMotion();
  const isListed = useMachineValue(machineId, () => true);
  if (!isListed) return <MissingMachine />;

  const params = { machineId };
  return (
    <>
      <MachineHeader machineId={machineId} />
      <Tab.Navigator
        screenOptions={{ lazy: true, animationEnabled: !isMotionReduced }}
        backBehavior="none"
        tabBar={(props) => (
          <>
            <TopTabBar {...props} />
            <OfflineBanner />
          </>
        )}
      >
        <Tab.Screen name="Dashboard" component={DashboardScreen} initialParams={params} />
        <Tab.Screen name="Scripts" component={ScriptsTab} initialParams={params} />
        <Tab.Screen name="History" component={HistoryTab} initialParams={params} />
        <Tab.Screen name="Photos" component={PhotosScreen} initialParams={params} />
      </Tab.Navigator>
    </>
  );
}
