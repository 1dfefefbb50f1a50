import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { authApi } from '../api/auth';
import type { SignInResult } from '../api/types';
import type { RecordCounts } from '../database/ownerRepository';
import { extractSignInToken } from '../utils/signInLink';
import { countChangesAfterSync, revokeSession } from './accountActions';
import { createPersistOptions } from './persistence';
import { useSessionStore } from './sessionStore';
import { useSyncStore } from './syncStore';
import { showToast } from './toastStore';

export type { RecordCounts };

export const LINK_LIFETIME_MINUTES = 15;

/** Where a sign-in began. The app reopens it when the link arrives on a cold start. */
export type ReturnRoute = 'Paywall' | 'Translate' | 'Documents' | 'History' | 'Account';

export interface LinkRequest {
  email: string;
  requestedAtMs: number;
  returnRoute: ReturnRoute;
}

export type Verification =
  | { status: 'confirming_switch'; token: string }
  | { status: 'verifying' }
  | { status: 'failed'; token: string; error: unknown }
  | { status: 'offering_upload'; guestRecordCounts: RecordCounts };

interface PersistedSignInState {
  linkRequest: LinkRequest | null;
  /** The spent token that started this session. Android redelivers it on a launch from Recents. */
  usedToken: string | null;
}

interface SignInState extends PersistedSignInState {
  /** Null unless a link is being handled. */
  verification: Verification | null;
  /** Set when a link launched the app, until the navigator has opened that route. */
  launchRoute: ReturnRoute | null;
  requestLink: (email: string, returnRoute: ReturnRoute) => Promise<void>;
  /** Returns false when `text` holds no sign-in link. */
  receiveLink: (text: string) => boolean;
  /** Never rejects. */
  verifyToken: (token: string) => Promise<void>;
  dismissVerification: () => void;
}

/** Keeps the previous account's records, hidden, if some of them are still unsynced. */
async function closePreviousSession(nextUserId: string): Promise<void> {
  const { user, expiredUser, endSession } = useSessionStore.getState();
  const previousUser = user ?? expiredUser;
  if (!previousUser) return;
  const canEraseRecords = previousUser.id !== nextUserId && (await countChangesAfterSync()) === 0;
  await revokeSession();
  if (canEraseRecords) await endSession();
}

async function completeSignIn(result: SignInResult): Promise<Verification | null> {
  await closePreviousSession(result.user.id);
  await useSessionStore.getState().startSession(result);
  const guestRecordCounts = await useSyncStore.getState().countGuestRecords();
  if (Object.values(guestRecordCounts).some((count) => count > 0)) {
    return { status: 'offering_upload', guestRecordCounts };
  }
  showToast(`Signed in as ${result.user.email}`, { kind: 'success' });
  return null;
}

export const useSignInStore = create<SignInState>()(
  persist(
    (set, get) => ({
      linkRequest: null,
      usedToken: null,
      verification: null,
      launchRoute: null,

      async requestLink(email, returnRoute) {
        await authApi.requestLink(email);
        set({ linkRequest: { email, returnRoute, requestedAtMs: Date.now() } });
      },

      receiveLink(text) {
        const token = extractSignInToken(text);
        if (token === null) return false;
        const { usedToken, verification, verifyToken } = get();
        if (verification?.status === 'verifying') return true;
        if (!useSessionStore.getState().user) void verifyToken(token);
        else if (token !== usedToken) set({ verification: { status: 'confirming_switch', token } });
        return true;
      },

      async verifyToken(token) {
        set({ verification: { status: 'verifying' } });
        try {
          const verification = await completeSignIn(await authApi.verifyLink(token));
          set({ verification, linkRequest: null, usedToken: token });
        } catch (error) {
          set({ verification: { status: 'failed', token, error } });
        }
      },

      dismissVerification() {
        set({ verification: null });
      },
    }),
    {
      ...createPersistOptions<PersistedSignInState>('signIn'),
      partialize: ({ linkRequest, usedToken }) => ({ linkRequest, usedToken }),
    },
  ),
);

/** Returns the latest request while its link can still be used. */
export function getActiveLinkRequest(): LinkRequest | null {
  const { linkRequest } = useSignInStore.getState();
  const oldestActiveMs = Date.now() - LINK_LIFETIME_MINUTES * 60 * 1000;
  return linkRequest && linkRequest.requestedAtMs > oldestActiveMs ? linkRequest : null;
}

export function receiveLaunchUrl(url: string): void {
  const launchRoute = getActiveLinkRequest()?.returnRoute ?? null;
  if (useSignInStore.getState().receiveLink(url)) useSignInStore.setState({ launchRoute });
}

export function clearSignInData(): void {
  useSignInStore.setState({ linkRequest: null, usedToken: null });
}
