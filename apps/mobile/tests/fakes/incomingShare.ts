import type { IncomingShare, SharedContent } from '../../src/services/incomingShare/types';

export function createFakeIncomingShare() {
  const listeners = new Set<(content: SharedContent) => void>();

  const incomingShare: IncomingShare = {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    ...incomingShare,
    emitShare: (content: SharedContent) => listeners.forEach((listener) => listener(content)),
  };
}
