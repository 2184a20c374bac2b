import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Connectivity } from './types';

export function connectivityTo(apiUrl: string): Connectivity {
  // Left alone, NetInfo probes a Google address. Any answer from ours, a 503 too, means online.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  return {
    // Both values are null until they are known, and a call is worth trying until then.
    subscribe: (listener) =>
      addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
