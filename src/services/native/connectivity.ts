import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

export function createConnectivity(apiUrl: string): Connectivity {
  // By default NetInfo probes a Google address, which says nothing about our API.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(state =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
