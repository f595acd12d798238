import { useStore } from 'zustand';

import { useSession } from './useSession';

/** True while the phone has no network, or the server is unreachable or slow. */
export function useIsOffline(): boolean {
  return useStore(useSession().connection.store, (state) => state.isOffline);
}

/** Server time of the last response or event, in epoch milliseconds. */
export function useLastContactAt(): number | null {
  return useStore(useSession().connection.store, (state) => state.lastContactAt);
}
