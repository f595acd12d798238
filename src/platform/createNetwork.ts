import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkState, Platform } from './types';

function toNetworkState(state: NetInfoState): NetworkState {
  const lan =
    state.type === NetInfoStateType.wifi || state.type === NetInfoStateType.ethernet
      ? state.details
      : null;
  return {
    // Null means that the system has not answered yet.
    isConnected: state.isConnected !== false,
    isCellular: state.type === NetInfoStateType.cellular,
    ipAddress: lan?.ipAddress ?? null,
    subnetMask: lan?.subnet ?? null,
  };
}

export function createNetwork(): Platform['network'] {
  // The default reachability probe calls a third party. The app's own requests and socket show
  // whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    getState: async () => toNetworkState(await NetInfo.refresh()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(toNetworkState(state))),
  };
}
