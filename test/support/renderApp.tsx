import { CommonActions } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';

import { createRelay, type Relay } from '../../dev/relay/createRelay';
import type { PhoneEvent } from '../../src/api/generated';
import { createApp } from '../../src/ui/createApp';
import { navigationRef } from '../../src/ui/navigation/navigationRef';
import type { StackParams } from '../../src/ui/navigation/routes';
import { createTestDependencies, type TestDependencies } from './createTestDependencies';

interface RenderOptions {
  relay?: Relay;
  signedIn?: boolean;
  /** Changes the stand-ins before the app starts. */
  prepare?(dependencies: TestDependencies): void;
}

/** Runs `action`, then the renders and relay requests that it causes. */
export async function actAndFlush(action: () => unknown = () => {}): Promise<void> {
  await act(async () => {
    action();
    await setImmediate();
  });
  // Effects run when the first act ends, and most of them send a request.
  await act(() => setImmediate());
}

/** Renders the whole app on the in-memory relay. */
export async function renderApp({ relay = createRelay(), signedIn, prepare }: RenderOptions = {}) {
  const dependencies = await createTestDependencies(relay, { signedIn });
  const { platform } = dependencies;
  prepare?.(dependencies);

  async function launchApp() {
    const App = createApp(dependencies);
    render(<App />);
    await actAndFlush();
  }

  function setOnline(isOnline: boolean) {
    return actAndFlush(() => {
      relay.setReachable(isOnline);
      platform.network.setState({ isConnected: isOnline });
    });
  }

  await launchApp();
  return {
    ...dependencies,
    relay,
    navigate: <Name extends keyof StackParams>(name: Name, params?: StackParams[Name]) =>
      actAndFlush(() => navigationRef.dispatch(CommonActions.navigate(name, params))),
    goBack: () => actAndFlush(() => navigationRef.goBack()),
    emit: (event: PhoneEvent) => actAndFlush(() => relay.emit(event)),
    advanceClock: (durationMs: number) => actAndFlush(() => relay.advanceClock(durationMs)),
    setForeground: (value: boolean) => actAndFlush(() => platform.appState.setForeground(value)),
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    /** A cold start with the same storage. `onClosed` runs while the app is not running. */
    async restart(onClosed?: () => void) {
      screen.unmount();
      onClosed?.();
      await launchApp();
    },
  };
}
