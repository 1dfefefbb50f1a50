import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkService } from './types';

export const deviceNetwork: NetworkService = {
  watchConnectivity(healthUrl, listener) {
    // By default, netinfo probes a Google URL on iOS.
    configure({
      reachabilityUrl: healthUrl,
      reachabilityMethod: 'GET',
      reachabilityTest: (response) => Promise.resolve(response.ok),
    });
    // A null `isConnected` means unknown, which must not block requests.
    return addEventListener((state) => listener(state.isConnected !== false));
  },
};
