import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Dependencies } from '../app/dependencies';
import { RuntimeContext, useRuntime } from '../app/hooks/useRuntime';
import { SessionContext } from '../app/hooks/useSession';
import { Runtime } from '../app/Runtime';
import { SignedInNavigator } from './navigation/SignedInNavigator';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';
import { FailedStartScreen } from './screens/auth/FailedStartScreen';
import { colors } from './theme';

function RuntimeView() {
  const runtime = useRuntime();
  const state = useStore(runtime.store);
  const isStarting = state.status === 'starting';

  useEffect(() => {
    if (isStarting) void runtime.start();
    else runtime.platform.splashScreen.hide();
  }, [runtime, isStarting]);

  switch (state.status) {
    case 'starting':
      return null;
    case 'failed':
      return <FailedStartScreen />;
    case 'signedOut':
      return (
        <SignedOutNavigator
          serverAddress={state.serverAddress}
          hasSessionExpired={state.hasSessionExpired}
        />
      );
    case 'signedIn':
      return (
        <SessionContext value={state.session}>
          <SignedInNavigator />
        </SessionContext>
      );
  }
}

/** Returns the root component for the given dependencies. */
export function createApp(dependencies: Dependencies) {
  const runtime = new Runtime(dependencies);

  return function App() {
    return (
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <RuntimeContext value={runtime}>
            <StatusBar style="light" />
            <RuntimeView />
          </RuntimeContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
