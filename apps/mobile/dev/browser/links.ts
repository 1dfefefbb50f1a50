import type { Links } from '../../src/services/links/types';

/** The page's address stands in for a deep link: append `#token=...` to it to sign in. */
function consumeAddressFragment(): string | null {
  const { hash, href, pathname, search } = window.location;
  if (!hash) return null;
  // Removing the fragment keeps a reload from submitting a used token.
  window.history.replaceState(null, '', pathname + search);
  return href;
}

export const browserLinks: Links = {
  getInitialUrl: () => Promise.resolve(consumeAddressFragment()),

  subscribeToUrls(listener) {
    const handleHashChange = () => {
      const url = consumeAddressFragment();
      if (url) listener(url);
    };
    window.addEventListener('hashchange', handleHashChange);
    return () => window.removeEventListener('hashchange', handleHashChange);
  },

  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },

  async openSettings() {
    window.alert('On a phone, this opens the system settings for Tutti.');
  },
};
