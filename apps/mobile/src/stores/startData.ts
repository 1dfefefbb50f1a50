import { configureApiClient } from '../api/client';
import { createEventSocket } from '../api/events';
import { connectDatabase } from '../database/connection';
import { RECORD_KINDS } from '../database/records';
import { getServices } from '../services/registry';
import { onForeground } from '../utils/appState';
import { combineCleanups } from '../utils/cleanups';
import { loadGlossary } from './glossaryStore';
import { markHistoryChanged } from './historyStore';
import { onReconnect, setServerReachable, startNetworkMonitoring } from './networkStore';
import { loadPresets } from './presetStore';
import { registerReloader, reloadStores } from './recordEvents';
import {
  getCredentials,
  handleSessionRejection,
  onSessionChange,
  restoreSession,
} from './sessionStore';
import { restoreSyncState, startSync, useSyncStore } from './syncStore';
import { restoreUsage, startUsageTracking } from './usageStore';

function startEventSocket(): () => void {
  const socket = createEventSocket({
    getCredentials,
    // Only an HTTP response tells an expired session from a deleted account.
    onTokenRejected: () => void useSyncStore.getState().syncNow(),
  });
  socket.connect();
  return combineCleanups(
    onSessionChange(socket.connect),
    onReconnect(socket.connect),
    // A socket can die without a close event while the app is suspended.
    onForeground(socket.connect),
    socket.close,
  );
}

/** Loads the device's data without waiting for the network. Resolves with the cleanup. */
export async function startData(): Promise<() => void> {
  const services = getServices();
  configureApiClient({
    baseUrl: services.apiUrl,
    getCredentials,
    onSessionRejected: (error) => void handleSessionRejection(error),
    onReachabilityChange: setServerReachable,
  });
  registerReloader('job', markHistoryChanged);
  registerReloader('preset', loadPresets);
  registerReloader('glossary_term', loadGlossary);

  await Promise.all([connectDatabase(services.database), restoreSession()]);
  await Promise.all([reloadStores(RECORD_KINDS), restoreUsage(), restoreSyncState()]);

  return combineCleanups(
    startNetworkMonitoring(),
    startUsageTracking(),
    startSync(),
    startEventSocket(),
  );
}
