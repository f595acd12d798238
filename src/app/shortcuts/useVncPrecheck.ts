import type { Machine } from '../../api/generated';
import { useRetainedResource } from '../hooks/useResource';
import { usePlatform } from '../hooks/useRuntime';
import { useSession } from '../hooks/useSession';
import { isMachineOnline } from '../machines/isMachineOnline';
import { phoneAddressResource } from './addressResources';
import { isOnOtherNetwork } from './vnc';

export type VncPrecheckFailure = 'machine_offline' | 'other_network';

/** Returns a function that says why a connection would probably fail. It sends no request. */
export function useVncPrecheck(): (machine: Machine) => Promise<VncPrecheckFailure | null> {
  const { connection } = useSession();
  const { network } = usePlatform();
  const phoneAddress = useRetainedResource(phoneAddressResource, {});

  return async (machine) => {
    const { isOffline, lastContactAt } = connection.store.getState();
    // Without the server, the age of `lastSeenAt` says nothing about the machine.
    if (!isMachineOnline(machine, new Date(lastContactAt ?? 0))) return 'machine_offline';
    const currentAddress = isOffline ? undefined : phoneAddress.store.getState().data;
    return isOnOtherNetwork(machine, await network.getState(), currentAddress)
      ? 'other_network'
      : null;
  };
}
