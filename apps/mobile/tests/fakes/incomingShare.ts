import type { IncomingShare, SharedContent } from '../../src/services/incomingShare/types';

/** With `launchContent`, the app starts as if that share had launched it. */
export function createFakeIncomingShare(launchContent?: SharedContent) {
  const listeners = new Set<(content: SharedContent) => void>();

  const incomingShare: IncomingShare = {
    subscribe(listener) {
      listeners.add(listener);
      if (launchContent) void Promise.resolve(launchContent).then(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    ...incomingShare,
    emitShare: (content: SharedContent) => listeners.forEach((listener) => listener(content)),
  };
}
