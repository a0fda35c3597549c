import NetInfo from '@react-native-community/netinfo';

// `isConnected` is null while unknown, and only a known outage counts as offline.
const isStateOnline = (state) => state.isConnected !== false;

export function createNetworkService() {
  // By default, netinfo polls a Google address on iOS. This must precede every other call to it.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isOnline: async () => isStateOnline(await NetInfo.fetch()),
    /** Calls `listener(isOnline)` on each change, and returns a function that unsubscribes. */
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isStateOnline(state))),
  };
}
