import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';

import type { Usage } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Meter } from '../../components/Meter';
import { Skeleton } from '../../components/Skeleton';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSessionStore } from '../../stores/sessionStore';
import { useUsageStore } from '../../stores/usageStore';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/formatting';

function Meters({ usage }: { usage: Usage }) {
  const limits = useUsageStore((state) => state.limits);
  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="cardTitle">
          {format(parseISO(usage.month), 'MMMM')}
        </AppText>
        <AppText variant="secondary">Resets {format(usage.resetsAt, 'd MMM')}</AppText>
      </View>
      <Meter label="Characters" usedCount={usage.chars} limit={limits.charactersPerMonth} />
      <Meter label="Documents" usedCount={usage.documents} limit={limits.documentsPerMonth} />
    </>
  );
}

function MetersPlaceholder() {
  const hasLoadFailed = useUsageStore((state) => state.hasLoadFailed);
  const refreshUsage = useUsageStore((state) => state.refreshUsage);
  if (hasLoadFailed) {
    return (
      <Banner
        message="Couldn’t load this month’s usage."
        action={{ label: 'Retry', onPress: refreshUsage }}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading usage" style={styles.card}>
      <Skeleton width="35%" height={21} />
      <Skeleton height={32} />
      <Skeleton height={32} />
    </View>
  );
}

export function UsageCard() {
  const navigation = useAppNavigation();
  const usage = useUsageStore((state) => state.usage);
  const isPremium = useUsageStore((state) => state.plan === 'premium');
  const user = useSessionStore((state) => state.user);

  return (
    <Card style={styles.card}>
      {usage ? <Meters usage={usage} /> : <MetersPlaceholder />}
      {user?.planExpiresAt && (
        <AppText variant="secondary">
          {isPremium
            ? `Premium is active until ${formatDate(user.planExpiresAt)}.`
            : `Premium ended on ${formatDate(user.planExpiresAt)}. Your history is still here.`}
        </AppText>
      )}
      {!isPremium && (
        <Button
          label="Upgrade to Premium"
          icon={Sparkles}
          variant={user ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
