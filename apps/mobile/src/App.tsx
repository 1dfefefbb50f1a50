import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AccountOverlays } from './components/AccountOverlays';
import { ErrorBoundary } from './components/ErrorBoundary';
import { StartupFailure } from './components/StartupFailure';
import { ThemeProvider } from './components/ThemeProvider';
import { RootToastHost } from './components/ToastHost';
import { useAppStartup } from './hooks/useAppStartup';
import { navigationRef } from './navigation/navigationRef';
import { getNavigationTheme } from './navigation/navigationTheme';
import { RootNavigator } from './navigation/RootNavigator';
import { IncomingShareHandler } from './screens/documents/IncomingShareHandler';
import type { Services } from './services/types';
import { useTheme } from './theme';

interface AppProps {
  services: Services;
  /** Rendered at the end of the Account screen. */
  accountFooter?: ReactNode;
}

export function App({ services, accountFooter }: AppProps) {
  const { status, retryStartup } = useAppStartup(services);
  if (status === 'starting') return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <ErrorBoundary>
              {status === 'ready' ? (
                <AppNavigation accountFooter={accountFooter} />
              ) : (
                <StartupFailure onRetry={retryStartup} />
              )}
            </ErrorBoundary>
            <RootToastHost />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppNavigation({ accountFooter }: Pick<AppProps, 'accountFooter'>) {
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={getNavigationTheme(useTheme())}
      documentTitle={{ enabled: false }}
    >
      <RootNavigator accountFooter={accountFooter} />
      <AccountOverlays />
      <IncomingShareHandler />
    </NavigationContainer>
  );
}
