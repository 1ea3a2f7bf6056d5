import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

// As long as an API request may take. NetInfo's 15 s would report a slow network as offline.
const PROBE_TIMEOUT_MS = 30_000;

export function createConnectivity(apiUrl: string): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();

  // By default NetInfo probes a Google address, which says nothing about our API.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    reachabilityMethod: 'GET',
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
    useNativeReachability: false,
    // NetInfo still passes on Android's own verdict, and reports a probe only when its result
    // changes. Reporting each one corrects Android on a network that blocks Google's check.
    async reachabilityTest(response) {
      const isOnline = response.status === 204;
      listeners.forEach(listener => listener(isOnline));
      return isOnline;
    },
  });

  return {
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = NetInfo.addEventListener(state =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      );
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
  };
}
