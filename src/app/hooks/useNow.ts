import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { usePlatform } from './useRuntime';
import { useSession } from './useSession';

/** The time on the server's clock. Renders again every `intervalMs` and on resume. */
export function useNow(intervalMs = 10_000): Date {
  const { connection } = useSession();
  const { appState } = usePlatform();
  const [, setTickCount] = useState(0);
  useStore(connection.store, (state) => state.clockOffsetMs);

  useEffect(() => {
    const forceRender = () => setTickCount((count) => count + 1);
    const timer = setInterval(forceRender, intervalMs);
    const unsubscribe = appState.subscribe(forceRender);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState, intervalMs]);

  return connection.now();
}
