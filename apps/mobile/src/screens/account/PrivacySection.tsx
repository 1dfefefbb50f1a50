import Bug from 'lucide-react-native/icons/bug';
import Eraser from 'lucide-react-native/icons/eraser';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Switch } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Spinner } from '../../components/Spinner';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { deleteData, setCrashReportsEnabled } from '../../stores/accountActions';
import { useCrashReportStore } from '../../stores/crashReportStore';
import { usePurchaseStore } from '../../stores/purchaseStore';
import { useSessionStore } from '../../stores/sessionStore';
import { useTheme } from '../../theme';
import { showPurchaseOutcome } from '../paywall/purchaseMessages';
import { ConfirmedActionRow, type ConfirmationText } from './ConfirmedActionRow';

function getDataDeletionMessage(): string {
  const { user, expiredUser } = useSessionStore.getState();
  if (user) {
    return 'Your history, documents, presets and glossary will be erased from our server and all your devices. Your account and plan stay. This can’t be undone.';
  }
  const deviceMessage = 'Your history, presets and glossary will be erased from this phone.';
  return expiredUser
    ? `${deviceMessage} To erase them from our server too, sign in again first.`
    : `${deviceMessage} Our server has no copy, so this can’t be undone.`;
}

function getDataDeletionText(): ConfirmationText {
  return {
    title: 'Delete your data?',
    message: getDataDeletionMessage(),
    confirmLabel: 'Delete my data',
  };
}

function CrashReportsRow() {
  const { colors } = useTheme();
  const isEnabled = useCrashReportStore((state) => state.isEnabled);
  return (
    <ListRow
      icon={Bug}
      title="Send crash reports"
      trailing={
        <Switch
          // The native Switch ignores aria-label.
          accessibilityLabel="Send crash reports"
          value={isEnabled}
          onValueChange={setCrashReportsEnabled}
          trackColor={{ true: colors.accentFill, false: colors.outline }}
          thumbColor={colors.onFill}
          style={{ alignSelf: 'center' }}
        />
      }
    />
  );
}

function RestorePurchasesRow() {
  const navigation = useAppNavigation();
  const isSignedIn = useSessionStore((state) => state.user !== null);
  const isRestoring = usePurchaseStore((state) => state.activity === 'restoring');
  const restorePurchase = usePurchaseStore((state) => state.restorePurchase);

  async function handlePress() {
    if (isSignedIn) showPurchaseOutcome(await restorePurchase());
    else navigation.navigate('SignIn');
  }

  return (
    <ListRow
      icon={RotateCcw}
      title="Restore purchases"
      aria-busy={isRestoring}
      disabled={isRestoring}
      trailing={isRestoring && <Spinner />}
      onPress={handlePress}
    />
  );
}

export function PrivacySection() {
  return (
    <ListSection title="Privacy and purchases">
      <CrashReportsRow />
      <RestorePurchasesRow />
      <ConfirmedActionRow
        icon={Eraser}
        title="Request data deletion"
        hasChevron
        getConfirmationText={getDataDeletionText}
        performAction={deleteData}
        successMessage="Your data has been deleted."
      />
    </ListSection>
  );
}
