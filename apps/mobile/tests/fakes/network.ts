import type { NetworkService } from '../../src/services/network/types';
import { createEmitter } from '../../src/utils/emitter';

export interface FakeNetwork extends NetworkService {
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter<boolean>();
  let isConnected = true;
  return {
    watchConnectivity(_healthUrl, listener) {
      listener(isConnected);
      return changes.subscribe(listener);
    },
    setConnected(value) {
      isConnected = value;
      changes.emit(value);
    },
  };
}
