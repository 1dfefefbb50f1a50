import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { Credentials } from '../api/client';
import type { ApiError } from '../api/errors';
import type { Account, SignInResult } from '../api/types';
import { getDatabase } from '../database/connection';
import { eraseAllData, eraseOwnerData, eraseSyncedData } from '../database/ownerRepository';
import { GUEST_OWNER_ID, RECORD_KINDS } from '../database/records';
import { getServices } from '../services/registry';
import { createId } from '../utils/ids';
import { reloadStores } from './recordEvents';

export const SESSION_KEY = 'tutti.session';
export const INSTALL_ID_KEY = 'tutti.installId';
const HAS_LAUNCHED_KEY = 'tutti.hasLaunched';

export type SignOutReason = 'expired' | 'account_deleted';

/** A null `sessionToken` marks an expired session. */
interface StoredSession {
  sessionToken: string | null;
  user: Account;
}

interface SessionState extends Credentials {
  user: Account | null;
  /** The account whose token the server refused. Its records stay until it signs out. */
  expiredUser: Account | null;
  /** Set when the server, not the user, ended the session. */
  signOutReason: SignOutReason | null;
  /** Increases on every sign-out, deletion and account switch. */
  clearCount: number;
  startSession: (result: SignInResult) => Promise<void>;
  /** Signs out on this device and removes the account's records from it. */
  endSession: () => Promise<void>;
  /** Signs out and erases every record on the device. */
  eraseDevice: () => Promise<void>;
  /** Erases every record on the device and keeps a valid session. */
  eraseLocalData: () => Promise<void>;
  /** Ignores an account other than the signed-in one, such as a response after sign-out. */
  setUser: (user: Account) => void;
  clearSignOutReason: () => void;
}

/** Tells a store to drop what it holds of the user: on sign-out, deletion or an account switch. */
export function onUserDataCleared(listener: () => void): () => void {
  return useSessionStore.subscribe((state, previous) => {
    if (state.clearCount > previous.clearCount) listener();
  });
}

function announceDataCleared(): void {
  useSessionStore.setState(({ clearCount }) => ({ clearCount: clearCount + 1 }));
}

function applySession(session: StoredSession | null): void {
  const { sessionToken = null, user = null } = session ?? {};
  useSessionStore.setState({
    sessionToken,
    user: sessionToken === null ? null : user,
    expiredUser: sessionToken === null ? user : null,
  });
}

function persistSession(): Promise<void> {
  const { secureStorage } = getServices();
  const state = useSessionStore.getState();
  const user = state.user ?? state.expiredUser;
  if (!user) return secureStorage.deleteItem(SESSION_KEY);
  const session: StoredSession = { sessionToken: state.sessionToken, user };
  return secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

/** The stored session goes last: if the app is killed first, the next 401 resumes the work. */
async function clearUserData(eraseRecords: () => Promise<void>): Promise<void> {
  announceDataCleared();
  await eraseRecords().finally(() => reloadStores(RECORD_KINDS));
  await persistSession();
}

export const useSessionStore = create<SessionState>()((set, get) => ({
  sessionToken: null,
  installId: '',
  user: null,
  expiredUser: null,
  signOutReason: null,
  clearCount: 0,

  async startSession(result) {
    const previousOwnerId = getOwnerId();
    applySession(result);
    set({ signOutReason: null });
    if (previousOwnerId === GUEST_OWNER_ID || previousOwnerId === result.user.id) {
      await Promise.all([persistSession(), reloadStores(RECORD_KINDS)]);
    } else {
      // The previous account's unsynced changes stay hidden until it signs in again.
      await clearUserData(() => eraseSyncedData(getDatabase(), previousOwnerId));
    }
  },

  async endSession() {
    const ownerId = getOwnerId();
    if (ownerId === GUEST_OWNER_ID) return;
    applySession(null);
    set({ signOutReason: null });
    await clearUserData(() => eraseOwnerData(getDatabase(), ownerId));
  },

  async eraseDevice() {
    applySession(null);
    await get().eraseLocalData();
  },

  async eraseLocalData() {
    set({ expiredUser: null });
    await clearUserData(() => eraseAllData(getDatabase()));
  },

  setUser(user) {
    const isUnchanged = JSON.stringify(user) === JSON.stringify(get().user);
    if (user.id !== get().user?.id || isUnchanged) return;
    set({ user });
    void persistSession();
  },

  clearSignOutReason: () => set({ signOutReason: null }),
}));

/** Returns the owner whose records are shown beside the guest's. */
export function getOwnerId(): string {
  const { user, expiredUser } = useSessionStore.getState();
  return (user ?? expiredUser)?.id ?? GUEST_OWNER_ID;
}

export function getCredentials(): Credentials {
  const { sessionToken, installId } = useSessionStore.getState();
  return { sessionToken, installId };
}

/** Calls `listener` synchronously when a session starts, ends or is replaced. */
export function onSessionChange(listener: () => void): () => void {
  return useSessionStore.subscribe((state, previous) => {
    if (state.sessionToken !== previous.sessionToken) listener();
  });
}

export async function restoreSession(): Promise<void> {
  const { secureStorage } = getServices();
  const storedInstallId = await secureStorage.getItem(INSTALL_ID_KEY);
  if (!(await AsyncStorage.getItem(HAS_LAUNCHED_KEY))) {
    // The iOS keychain outlives the app. A reinstall signs out, but keeps the guest's metered id.
    if (storedInstallId) await secureStorage.deleteItem(SESSION_KEY);
    await AsyncStorage.setItem(HAS_LAUNCHED_KEY, 'true');
  }
  const installId = storedInstallId ?? createId();
  if (!storedInstallId) await secureStorage.setItem(INSTALL_ID_KEY, installId);
  const storedSession = await secureStorage.getItem(SESSION_KEY);
  useSessionStore.setState({ installId, signOutReason: null });
  applySession(storedSession ? (JSON.parse(storedSession) as StoredSession) : null);
}

/** Only `account_deleted` erases the device. Any other 401 keeps the records and their edits. */
export async function handleSessionRejection(error: ApiError): Promise<void> {
  const { user, eraseDevice } = useSessionStore.getState();
  if (!user) return;
  if (error.code === 'account_deleted') {
    useSessionStore.setState({ signOutReason: 'account_deleted' });
    await eraseDevice();
  } else {
    applySession({ sessionToken: null, user });
    useSessionStore.setState({ signOutReason: 'expired' });
    await persistSession();
  }
}
