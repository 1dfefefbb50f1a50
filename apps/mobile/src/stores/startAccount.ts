import { subscribeToEvent } from '../api/events';
import { getServices } from '../services/registry';
import { onForeground } from '../utils/appState';
import { combineCleanups } from '../utils/cleanups';
import { refreshAccount } from './accountActions';
import { useAdStore } from './adStore';
import {
  installGlobalErrorHandler,
  sendPendingReports,
  useCrashReportStore,
} from './crashReportStore';
import { onReconnect } from './networkStore';
import { onSessionChange, onUserDataCleared } from './sessionStore';
import { clearSignInData, receiveLaunchUrl, useSignInStore } from './signInStore';

/** Loads the stored state without waiting for the network. Resolves with the cleanup. */
export async function startAccount(): Promise<() => void> {
  const { links } = getServices();
  const [initialUrl] = await Promise.all([
    links.getInitialUrl(),
    useSignInStore.persist.rehydrate(),
    useCrashReportStore.persist.rehydrate(),
    useAdStore.persist.rehydrate(),
  ]);

  // The account comes first, because another device may have turned crash reports off.
  void refreshAccount().then(sendPendingReports);
  if (initialUrl) receiveLaunchUrl(initialUrl);

  return combineCleanups(
    installGlobalErrorHandler(),
    links.subscribeToUrls(useSignInStore.getState().receiveLink),
    onUserDataCleared(clearSignInData),
    onSessionChange(refreshAccount),
    onForeground(refreshAccount),
    onReconnect(refreshAccount),
    subscribeToEvent('sync_changed', refreshAccount),
  );
}
