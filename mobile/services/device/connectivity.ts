import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Connectivity } from './types';

// Left alone, NetInfo probes a Google address.
configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  // Not `isInternetReachable`, which Android can leave false on Wi-Fi that works.
  // `isConnected` is null until it is known, and a call is worth trying until then.
  subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
