import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useState } from 'react';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSignInStore, type ReturnRoute } from '../../stores/signInStore';

export function useLinkRequest(onSent: () => void) {
  const navigation = useAppNavigation();
  const requestLink = useSignInStore((state) => state.requestLink);
  const [isSending, setIsSending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  function getReturnRoute(): ReturnRoute {
    const { routes } = navigation.getState();
    if (routes.some(({ name }) => name === 'Paywall')) return 'Paywall';
    const tabName = routes[0] && getFocusedRouteNameFromRoute(routes[0]);
    return (tabName as ReturnRoute | undefined) ?? 'Translate';
  }

  async function sendLink(email: string) {
    if (isSending) return;
    setIsSending(true);
    setError(null);
    try {
      await requestLink(email, getReturnRoute());
      onSent();
    } catch (requestError) {
      setError(requestError);
    }
    setIsSending(false);
  }

  return { sendLink, isSending, error, clearError: () => setError(null) };
}
