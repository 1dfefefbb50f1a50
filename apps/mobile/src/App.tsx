import { NavigationContainer } from '@react-navigation/native';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AccountOverlays } from './components/AccountOverlays';
import { ErrorBoundary } from './components/ErrorBoundary';
import { RecoveryScreen } from './components/RecoveryScreen';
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
                <RecoveryScreen
                  icon={DatabaseZap}
                  title="Tutti couldn’t open your data"
                  message="Nothing has been deleted. Check that your phone has some free storage, then try again."
                  action={{ label: 'Try again', onPress: retryStartup }}
                />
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
