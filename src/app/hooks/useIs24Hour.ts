import { useSyncExternalStore } from 'react';

import { usePlatform } from './useRuntime';

/** The phone's 12/24-hour setting, read again when the user returns to the app. */
export function useIs24Hour(): boolean {
  const { appState, uses24HourClock } = usePlatform();
  return useSyncExternalStore(appState.subscribe, uses24HourClock);
}
