import { useIsFocused } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { TextButton } from '../../components/TextButton';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useNetworkStore } from '../../stores/networkStore';
import { useSessionStore } from '../../stores/sessionStore';
import { useSyncStore } from '../../stores/syncStore';
import { useUsageStore } from '../../stores/usageStore';
import { createThemedStyles, radius, spacing } from '../../theme';
import { formatRelativeTime } from '../../utils/formatting';

const AVATAR_SIZE = 44;

interface IdentityProps {
  email?: string;
  status: string;
  action?: ReactNode;
}

function Identity({ email, status, action }: IdentityProps) {
  const styles = useStyles();
  return (
    <View style={styles.identity}>
      {email ? (
        <View aria-hidden style={styles.avatar}>
          <AppText variant="header" color="accent" allowFontScaling={false}>
            {[...email][0]?.toUpperCase()}
          </AppText>
        </View>
      ) : (
        <IconTile icon={UserRound} hue="grey" size={AVATAR_SIZE} isRound />
      )}
      <View style={styles.texts}>
        <AppText variant="cardTitle" numberOfLines={1} ellipsizeMode="middle">
          {email ?? 'Guest'}
        </AppText>
        <AppText variant="secondary">{status}</AppText>
      </View>
      {action}
    </View>
  );
}

function SignedInIdentity({ email }: { email: string }) {
  const plan = useUsageStore((state) => state.plan);
  const isOffline = useNetworkStore((state) => state.isOffline);
  const { status, lastSyncedAt, syncNow } = useSyncStore();
  // Rendering again on focus keeps the relative time current.
  useIsFocused();

  function describeSync(): string {
    if (isOffline) return 'offline';
    if (status === 'failed') return 'couldn’t sync';
    if (status === 'syncing' || lastSyncedAt === null) return 'syncing…';
    return `synced ${formatRelativeTime(lastSyncedAt)}`;
  }

  return (
    <Identity
      email={email}
      status={`${plan === 'premium' ? 'Premium' : 'Free plan'} · ${describeSync()}`}
      action={
        status === 'failed' &&
        !isOffline && <TextButton label="Retry" aria-label="Retry sync" onPress={syncNow} />
      }
    />
  );
}

export function ProfileCard() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const user = useSessionStore((state) => state.user);
  const expiredUser = useSessionStore((state) => state.expiredUser);

  if (user) {
    return (
      <Card>
        <SignedInIdentity email={user.email} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Identity
        email={expiredUser?.email}
        status={
          expiredUser
            ? 'You’ve been signed out. Your changes are kept on this phone until you sign in again.'
            : 'Sign in to sync your history and translate documents.'
        }
      />
      <Button
        label={expiredUser ? 'Sign in again' : 'Sign in'}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ hues }) => ({
  card: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: hues.blue.tint,
  },
  texts: { flex: 1 },
}));
