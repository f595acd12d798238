import { AppState, type AppStateStatus } from 'react-native';

import type { Platform } from './types';

// iOS is `inactive` under Control Center and permission prompts, where the app is still visible.
const isForegroundStatus = (status: AppStateStatus) => status !== 'background';

export const appState: Platform['appState'] = {
  isForeground: () => isForegroundStatus(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(isForegroundStatus(status)),
    );
    return () => subscription.remove();
  },
};
