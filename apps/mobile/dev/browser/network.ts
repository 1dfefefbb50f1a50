import type { NetworkService } from '../../src/services/network/types';

export const browserNetwork: NetworkService = {
  watchConnectivity(_healthUrl, listener) {
    const reportConnectivity = () => listener(navigator.onLine);
    window.addEventListener('online', reportConnectivity);
    window.addEventListener('offline', reportConnectivity);
    reportConnectivity();
    return () => {
      window.removeEventListener('online', reportConnectivity);
      window.removeEventListener('offline', reportConnectivity);
    };
  },
};
