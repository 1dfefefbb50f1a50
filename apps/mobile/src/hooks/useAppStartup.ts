import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { Services } from '../services/types';
import { reportCrash } from '../stores/crashReportStore';
import { startApp } from '../stores/startApp';
import { showToast } from '../stores/toastStore';

void preventAutoHideAsync();

/** Starts the stores behind the splash screen, and stops them on unmount. */
export function useAppStartup(services: Services) {
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    const startup = startApp(services).then(
      (stopApp) => {
        setStatus('ready');
        return stopApp;
      },
      (error: unknown) => {
        setStatus('failed');
        if (attemptIndex > 0)
          showToast('That didn’t work. Restart your phone and try again.', { kind: 'error' });
        void reportCrash(error);
      },
    );
    return () => void startup.then((stopApp) => stopApp?.());
  }, [services, attemptIndex]);

  useEffect(() => {
    if (status !== 'starting') hideSplashScreen();
  }, [status]);

  return { status, retryStartup: () => setAttemptIndex(attemptIndex + 1) };
}
