import * as Clipboard from 'expo-clipboard';
import { TextInput } from 'react-native';

import { appState } from '../../src/platform/appState';
import type { Platform } from '../../src/platform/types';
import { createFakePlatform, type FakePlatform } from './createFakePlatform';

declare global {
  /** Lets Playwright and the browser console drive the stand-ins. */
  var hostdeckPlatform: FakePlatform;
}

/** The fake platform, connected to the browser's clipboard, connectivity and visibility. */
export function createBrowserPlatform(): Platform {
  const platform = createFakePlatform();
  globalThis.hostdeckPlatform = platform;

  const updateNetwork = () => platform.network.setState({ isConnected: navigator.onLine });
  window.addEventListener('online', updateNetwork);
  window.addEventListener('offline', updateNetwork);
  appState.subscribe(platform.appState.setForeground);

  // BottomSheetTextInput calls this, and react-native-web has only the older name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  return {
    ...platform,
    clipboard: {
      async copyText(text) {
        await platform.clipboard.copyText(text);
        await Clipboard.setStringAsync(text);
      },
    },
  };
}
