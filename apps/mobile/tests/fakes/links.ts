import type { Links } from '../../src/services/links/types';

export function createFakeLinks(initialUrl: string | null = null) {
  const listeners = new Set<(url: string) => void>();
  const links = {
    getInitialUrl: () => Promise.resolve(initialUrl),
    subscribeToUrls(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openUrl: jest.fn<Promise<void>, [string]>().mockResolvedValue(),
    openSettings: jest.fn<Promise<void>, []>().mockResolvedValue(),
  } satisfies Links;

  /** Delivers a URL to the running app. */
  function emitUrl(url: string) {
    listeners.forEach((listener) => listener(url));
  }

  return { ...links, emitUrl };
}
