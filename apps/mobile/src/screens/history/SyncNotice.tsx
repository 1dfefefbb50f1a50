import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Banner } from '../../components/Banner';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useNetworkStore } from '../../stores/networkStore';
import { useSessionStore } from '../../stores/sessionStore';
import { useSyncStore } from '../../stores/syncStore';
import { showErrorToast } from '../../stores/toastStore';
import { formatCount } from '../../utils/formatting';

/** Says why some of the history is not in the user's account, if that is so. */
export function SyncNotice({ guestJobCount }: { guestJobCount: number }) {
  const navigation = useAppNavigation();
  const { user, expiredUser } = useSessionStore();
  const { status, syncNow, uploadGuestRecords } = useSyncStore();
  const isOffline = useNetworkStore((state) => state.isOffline);

  if (expiredUser) {
    const action = { label: 'Sign in', onPress: () => navigation.navigate('SignIn') };
    return <Banner icon={CloudOff} message="Sync is paused until you sign in." action={action} />;
  }
  if (!user) return null;
  if (isOffline) {
    return <Banner hue="grey" icon={WifiOff} message="Changes will sync when you reconnect." />;
  }
  if (status === 'failed') {
    const action = { label: 'Retry', onPress: syncNow };
    return <Banner message="Couldn’t sync. Your changes are safe on this phone." action={action} />;
  }
  if (guestJobCount === 0) return null;
  return (
    <Banner
      hue="blue"
      icon={CloudOff}
      message={`${formatCount(guestJobCount, 'translation is', 'translations are')} only on this phone.`}
      action={{ label: 'Upload', onPress: () => uploadGuestRecords().catch(showErrorToast) }}
    />
  );
}
