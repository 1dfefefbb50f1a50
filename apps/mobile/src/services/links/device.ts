import * as Linking from 'expo-linking';

import type { Links } from './types';

export const deviceLinks: Links = {
  getInitialUrl: () => Linking.getInitialURL(),

  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },

  openSettings: () => Linking.openSettings(),
};
