import Files from 'lucide-react-native/icons/files';
import Upload from 'lucide-react-native/icons/upload';
import { useLayoutEffect } from 'react';

import { planLimits } from '../../api/generated/catalog';
import { EmptyState } from '../../components/EmptyState';
import { HeaderButton } from '../../components/HeaderButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useNetworkStore } from '../../stores/networkStore';
import { useSessionStore } from '../../stores/sessionStore';
import { DocumentList } from './DocumentList';
import { useStartUpload } from './useStartUpload';

export function DocumentsScreen() {
  const navigation = useAppNavigation();
  const isSignedIn = useSessionStore((state) => state.user !== null);
  const isOffline = useNetworkStore((state) => state.isOffline);
  const startUpload = useStartUpload();

  useLayoutEffect(() => {
    const renderUploadButton = () => (
      <HeaderButton label="Upload" icon={Upload} disabled={isOffline} onPress={startUpload} />
    );
    navigation.setOptions({ headerRight: isSignedIn ? renderUploadButton : undefined });
  }, [isOffline, isSignedIn, navigation, startUpload]);

  if (isSignedIn) return <DocumentList onUpload={startUpload} />;
  return (
    <ScrollScreen>
      <OfflineBanner />
      <EmptyState
        icon={Files}
        title="Translate whole documents"
        message={`Upload a PDF or Word file and get it back in each language, with its layout kept. The first ${planLimits.free.documentsPerMonth} each month are free.`}
        action={{ label: 'Sign in to upload', onPress: () => navigation.navigate('SignIn') }}
      />
    </ScrollScreen>
  );
}
