import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';

import { ListSection } from '../../components/ListSection';
import { countChangesAfterSync, deleteAccount, signOut } from '../../stores/accountActions';
import { useSessionStore } from '../../stores/sessionStore';
import { useUsageStore } from '../../stores/usageStore';
import { formatCount } from '../../utils/formatting';
import { ConfirmedActionRow, type ConfirmationText } from './ConfirmedActionRow';

async function getSignOutText(): Promise<ConfirmationText> {
  const changeCount = await countChangesAfterSync();
  if (changeCount > 0) {
    return {
      title: `${formatCount(changeCount, 'change hasn’t', 'changes haven’t')} synced`,
      message:
        'If you sign out now, what hasn’t synced will be lost. To keep it, connect to the internet and try again.',
      confirmLabel: 'Sign out anyway',
    };
  }
  return {
    title: 'Sign out?',
    message:
      'Your history, presets and glossary will be removed from this phone. They stay in your account for when you sign in again.',
    confirmLabel: 'Sign out of this phone',
  };
}

function getAccountDeletionText(): ConfirmationText {
  const subscriptionNote =
    useUsageStore.getState().plan === 'premium'
      ? ' It doesn’t cancel your subscription: do that in your app store.'
      : '';
  return {
    title: 'Delete your account?',
    message: `Your account, history, documents, presets and glossary will be erased from our server and all your devices. This can’t be undone.${subscriptionNote}`,
    confirmLabel: 'Delete my account',
  };
}

export function SessionSection() {
  const isSignedIn = useSessionStore((state) => state.user !== null);
  const hasExpiredSession = useSessionStore((state) => state.expiredUser !== null);
  if (!isSignedIn && !hasExpiredSession) return null;
  return (
    <ListSection>
      <ConfirmedActionRow
        icon={LogOut}
        title="Sign out"
        getConfirmationText={getSignOutText}
        performAction={signOut}
        successMessage="Signed out"
      />
      {isSignedIn && (
        <ConfirmedActionRow
          icon={Trash}
          title="Delete account"
          color="danger"
          getConfirmationText={getAccountDeletionText}
          performAction={deleteAccount}
          successMessage="Your account has been deleted."
        />
      )}
    </ListSection>
  );
}
