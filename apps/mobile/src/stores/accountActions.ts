import { accountApi } from '../api/account';
import { authApi } from '../api/auth';
import { hasErrorCode } from '../api/errors';
import { useCrashReportStore } from './crashReportStore';
import { getOwnerId, useSessionStore } from './sessionStore';
import { useSyncStore } from './syncStore';

let latestRefreshId = 0;

/**
 * Fetches the account, saving the crash-report choice first if it changed on this device.
 * Never rejects: the next start, foreground, reconnect or sync event tries again.
 */
export async function refreshAccount(): Promise<void> {
  if (!useSessionStore.getState().user) return;
  const refreshId = ++latestRefreshId;
  const { isEnabled, hasUnsavedChoice, applyAccountChoice } = useCrashReportStore.getState();
  const request = hasUnsavedChoice
    ? accountApi.updateAccount({ crashReportsOn: isEnabled })
    : accountApi.getAccount();
  const account = await request.catch(() => null);
  const { user, setUser } = useSessionStore.getState();
  if (!account || account.id !== user?.id || refreshId !== latestRefreshId) return;
  setUser(account);
  applyAccountChoice(account.crashReportsOn);
}

/** Takes effect on this device at once, also offline. */
export function setCrashReportsEnabled(isEnabled: boolean): void {
  useCrashReportStore.setState({ isEnabled, hasUnsavedChoice: true, pendingReports: [] });
  void refreshAccount();
}

/** Resolves to the number of changes that signing out would lose. */
export async function countChangesAfterSync(): Promise<number> {
  const { syncNow, countUnsyncedChanges } = useSyncStore.getState();
  if ((await countUnsyncedChanges()) > 0) await syncNow();
  return countUnsyncedChanges();
}

/** Never rejects, so that signing out works offline. The device discards its token either way. */
export async function revokeSession(): Promise<void> {
  if (useSessionStore.getState().user) await authApi.revokeSession().catch(() => undefined);
}

export async function signOut(): Promise<void> {
  void revokeSession();
  await useSessionStore.getState().endSession();
}

/** Erases a signed-in user's records everywhere, or a guest's on this device. */
export async function deleteData(): Promise<void> {
  const { user, setUser, eraseLocalData } = useSessionStore.getState();
  const ownerId = getOwnerId();
  if (user) setUser(await accountApi.requestDataDeletion());
  // Another account can sign in during a slow deletion.
  if (getOwnerId() === ownerId) await eraseLocalData();
}

export async function deleteAccount(): Promise<void> {
  const ownerId = getOwnerId();
  try {
    await accountApi.deleteAccount();
  } catch (error) {
    // This code means that an earlier attempt succeeded and its response was lost.
    if (!hasErrorCode(error, 'account_deleted')) throw error;
  }
  if (getOwnerId() === ownerId) await useSessionStore.getState().eraseDevice();
}
