import { create } from 'zustand';

import { getApiUrl } from '../api/client';
import { HEALTH_PATH, healthApi } from '../api/health';
import { getServices } from '../services/registry';
import { onForeground } from '../utils/appState';
import { combineCleanups } from '../utils/cleanups';
import { createEmitter } from '../utils/emitter';
import { createRetryTimer } from '../utils/retryTimer';

const MAX_PROBE_DELAY_MS = 8_000;
const MIN_RECONNECT_INTERVAL_MS = 5_000;

interface Connectivity {
  /** The operating system's view. */
  isConnected: boolean;
  /** False from a request that got no response until one that gets any. */
  isServerReachable: boolean;
}

interface NetworkState extends Connectivity {
  isOffline: boolean;
  /** Probes the server. Never rejects. */
  checkConnection: () => Promise<void>;
}

const reconnections = createEmitter();
const probeTimer = createRetryTimer(probeUnreachableServer, MAX_PROBE_DELAY_MS);

export const useNetworkStore = create<NetworkState>()((_set, get) => ({
  isConnected: true,
  isServerReachable: true,
  isOffline: false,

  async checkConnection() {
    try {
      await healthApi.checkHealth();
    } catch {
      if (!get().isServerReachable) probeTimer.schedule();
    }
  },
}));

function probeUnreachableServer(): void {
  const { isConnected, isServerReachable, checkConnection } = useNetworkStore.getState();
  if (isConnected && !isServerReachable) void checkConnection();
}

function updateConnectivity(update: Partial<Connectivity>): void {
  const { isConnected, isServerReachable } = { ...useNetworkStore.getState(), ...update };
  useNetworkStore.setState({ ...update, isOffline: !isConnected || !isServerReachable });
}

export function setServerReachable(isServerReachable: boolean): void {
  if (isServerReachable === useNetworkStore.getState().isServerReachable) return;
  updateConnectivity({ isServerReachable });
  if (isServerReachable) probeTimer.reset();
  else probeTimer.schedule();
}

export const onReconnect = reconnections.subscribe;

/**
 * Listeners send requests. If one of those always fails while another succeeds, each round is a
 * new reconnection, so the rounds are spaced.
 */
function announceReconnections(): () => void {
  let announcedAt = -Infinity;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function announceReconnection(): void {
    announcedAt = performance.now();
    reconnections.emit();
  }

  const unsubscribe = useNetworkStore.subscribe((state, previous) => {
    if (state.isOffline || !previous.isOffline) return;
    clearTimeout(timeoutId);
    const delayMs = announcedAt + MIN_RECONNECT_INTERVAL_MS - performance.now();
    if (delayMs > 0) timeoutId = setTimeout(announceReconnection, delayMs);
    else announceReconnection();
  });
  return combineCleanups(unsubscribe, () => clearTimeout(timeoutId));
}

export function startNetworkMonitoring(): () => void {
  setServerReachable(true);
  return combineCleanups(
    getServices().network.watchConnectivity(getApiUrl(HEALTH_PATH), (isConnected) => {
      updateConnectivity({ isConnected });
      probeUnreachableServer();
    }),
    announceReconnections(),
    onForeground(probeUnreachableServer),
    probeTimer.reset,
  );
}
