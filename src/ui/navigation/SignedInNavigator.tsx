import { NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePlatform } from '../../app/hooks/useRuntime';
import { useSession } from '../../app/hooks/useSession';
import { OverlayProvider } from '../components/OverlayProvider';
import { AlertListener } from '../screens/alerts/AlertListener';
import { JoinScreen } from '../screens/pairing/JoinScreen';
import { PairScreen } from '../screens/pairing/PairScreen';
import { RunResultListener } from '../screens/runs/RunResultListener';
import { navigationTheme } from '../theme';
import { HomeTabs } from './HomeTabs';
import { MachineRouteTracker } from './MachineRouteTracker';
import { MachineTabs } from './MachineTabs';
import { navigationRef } from './navigationRef';
import { readingScreens } from './readingScreens';
import { scriptScreens } from './scriptScreens';
import { Stack } from './Stack';

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, which would take drags from tabs, charts and sliders.
  fullScreenGestureEnabled: false,
};

export function SignedInNavigator() {
  const { haptics } = usePlatform();
  const session = useSession();

  // As an effect, this sends the first request only after the cached data has been rendered.
  useEffect(() => {
    session.start();
    return () => session.stop();
  }, [session]);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <OverlayProvider haptics={haptics}>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen name="Pair" component={PairScreen} />
          <Stack.Screen name="Join" component={JoinScreen} />
          <Stack.Screen name="Machine" component={MachineTabs} />
          {scriptScreens}
          {readingScreens}
        </Stack.Navigator>
        <MachineRouteTracker />
        <RunResultListener />
        <AlertListener />
      </OverlayProvider>
    </NavigationContainer>
  );
}
