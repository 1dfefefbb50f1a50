import { useIsFocused } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useNetworkStore } from '../stores/networkStore';
import { Banner } from './Banner';

/** Renders nothing while the server is reachable. */
export function OfflineBanner({
  message = 'Offline — connect to translate',
}: {
  message?: string;
}) {
  const { isOffline, isConnected, checkConnection } = useNetworkStore();
  const isFocused = useIsFocused();
  if (!isOffline) return null;
  return (
    <Banner
      icon={WifiOff}
      message={message}
      isAnnounced={isFocused}
      action={isConnected ? { label: 'Reconnect', onPress: checkConnection } : undefined}
    />
  );
}
