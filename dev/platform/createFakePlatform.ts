import type { NetworkState, Platform } from '../../src/platform/types';
import { createEmitter } from './createEmitter';
import { createFakePushService } from './createFakePushService';
import { TextTimePicker } from './TextTimePicker';

function createFakeNetwork() {
  const changes = createEmitter<NetworkState>();
  let state: NetworkState = {
    isConnected: true,
    isCellular: false,
    ipAddress: '192.168.1.77',
    subnetMask: '255.255.255.0',
  };
  return {
    getState: async () => state,
    subscribe(listener: (state: NetworkState) => void) {
      listener(state);
      return changes.subscribe(listener);
    },
    setState(values: Partial<NetworkState>) {
      state = { ...state, ...values };
      changes.emit(state);
    },
  };
}

function createFakeAppState() {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe: changes.subscribe,
    setForeground(value: boolean) {
      isForeground = value;
      changes.emit(value);
    },
  };
}

/** A platform that records what the app asks of it, and whose state tests can set. */
export function createFakePlatform() {
  const clipboard = {
    texts: [] as string[],
    copyText: async (text: string) => void clipboard.texts.push(text),
  };
  const linking = {
    urls: [] as string[],
    hasHandler: true,
    settingsOpenCount: 0,
    async openUrl(url: string) {
      if (linking.hasHandler) linking.urls.push(url);
      return linking.hasHandler;
    },
    openSettings: async () => void (linking.settingsOpenCount += 1),
  };
  const haptics = {
    calls: [] as string[],
    tap: () => void haptics.calls.push('tap'),
    success: () => void haptics.calls.push('success'),
    warning: () => void haptics.calls.push('warning'),
    error: () => void haptics.calls.push('error'),
  };
  const shareSheet = {
    texts: [] as string[],
    shareText: async (text: string) => void shareSheet.texts.push(text),
  };
  const imageCache = { clearCount: 0, clear: async () => void (imageCache.clearCount += 1) };
  const splashScreen = { isVisible: true, hide: () => void (splashScreen.isVisible = false) };

  return {
    allowsCleartext: true,
    clipboard,
    linking,
    haptics,
    shareSheet,
    imageCache,
    splashScreen,
    push: createFakePushService(),
    network: createFakeNetwork(),
    appState: createFakeAppState(),
    uses24HourClock: (): boolean => true,
    TimePicker: TextTimePicker,
  } satisfies Platform;
}

export type FakePlatform = ReturnType<typeof createFakePlatform>;
