import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { getFocusedTab, navigationRef, openTab } from '../navigation/navigationRef';
import { onInterstitialDue, recordInterstitial } from '../stores/adStore';
import { useSessionStore, type SignOutReason } from '../stores/sessionStore';
import { useSignInStore } from '../stores/signInStore';
import { showToast, useToastStore } from '../stores/toastStore';
import { selectIsSheetOpen } from './Sheet';

const SIGN_OUT_MESSAGES: Record<SignOutReason, string> = {
  expired: 'You’ve been signed out. Sign in again to keep syncing.',
  account_deleted: 'Your account has been deleted.',
};

/** Reopens the screen on which the sign-in began, when its link launched the app. */
function useLaunchRoute(): void {
  useEffect(() => {
    const { launchRoute } = useSignInStore.getState();
    if (!launchRoute) return;
    useSignInStore.setState({ launchRoute: null });
    if (launchRoute === 'Paywall') navigationRef.navigate('Paywall');
    else openTab(launchRoute);
  }, []);
}

function useSignInPresentation(): void {
  const verification = useSignInStore((state) => state.verification);
  // iOS cannot present a modal screen while a sheet is open.
  const isSheetOpen = useToastStore(selectIsSheetOpen);
  useEffect(() => {
    if (verification && !isSheetOpen) navigationRef.navigate('SignIn', undefined, { pop: true });
  }, [verification, isSheetOpen]);
}

function useSignOutNotice(): void {
  const signOutReason = useSessionStore((state) => state.signOutReason);
  useEffect(() => {
    if (!signOutReason) return;
    showToast(SIGN_OUT_MESSAGES[signOutReason]);
    useSessionStore.getState().clearSignOutReason();
  }, [signOutReason]);
}

function showInterstitialIfIdle(): void {
  const isSheetOpen = selectIsSheetOpen(useToastStore.getState());
  if (getFocusedTab() !== 'Translate' || isSheetOpen || Keyboard.isVisible()) return;
  recordInterstitial();
  navigationRef.navigate('Interstitial');
}

/** Presents what no tap opens: sign-in links, interstitials and sign-outs by the server. */
export function AccountOverlays() {
  useLaunchRoute();
  useSignInPresentation();
  useSignOutNotice();
  useEffect(() => onInterstitialDue(showInterstitialIfIdle), []);
  return null;
}
