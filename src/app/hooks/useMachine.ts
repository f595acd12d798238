import { useCallback, useSyncExternalStore } from 'react';

import type { Machine } from '../../api/generated';
import { isMachineOnline } from '../machines/isMachineOnline';
import { machinesResource } from '../machines/machinesResource';
import { useResourceValue } from './useResource';
import { useSession } from './useSession';

const ONLINE_CHECK_INTERVAL_MS = 5_000;

/** Renders only when the result of `select` changes. Undefined once the machine is removed. */
export function useMachineValue<Value>(
  machineId: string,
  select: (machine: Machine) => Value,
): Value | undefined {
  return useResourceValue(machinesResource, {}, (machines) => {
    const machine = machines?.find(({ id }) => id === machineId);
    return machine && select(machine);
  });
}

/** Renders on every change of the machine, which includes each snapshot while it is watched. */
export function useMachine(machineId: string): Machine | undefined {
  return useMachineValue(machineId, (machine) => machine);
}

/** Turns false by itself when the machine has been silent for too long. */
export function useIsMachineOnline(machineId: string): boolean {
  const session = useSession();
  const { store } = session.getResource(machinesResource, {});

  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, ONLINE_CHECK_INTERVAL_MS);
      const subscriptions = [
        store.subscribe(onChange),
        session.connection.store.subscribe(onChange),
      ];
      return () => {
        clearInterval(timer);
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    },
    [session, store],
  );

  return useSyncExternalStore(subscribe, () => {
    const machine = store.getState().data?.find(({ id }) => id === machineId);
    return machine !== undefined && isMachineOnline(machine, session.clock.now());
  });
}
