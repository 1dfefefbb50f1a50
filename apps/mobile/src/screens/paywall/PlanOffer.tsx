import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconMessage } from '../../components/IconMessage';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Skeleton } from '../../components/Skeleton';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useNetworkStore } from '../../stores/networkStore';
import { usePurchaseStore } from '../../stores/purchaseStore';
import { useSessionStore } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import { PlanOption } from './PlanOption';
import { formatPrice, getSavingPercent, PERIOD_WORDS } from './pricing';

interface PlanOfferProps {
  onSubscribe: (planId: string) => void;
  onClose: () => void;
}

function PlansLoading() {
  return (
    <View accessible role="progressbar" aria-label="Loading prices" style={styles.options}>
      {Object.keys(PERIOD_WORDS).map((period) => (
        <Card key={period} style={styles.skeleton}>
          <Skeleton width="45%" />
          <Skeleton width="70%" height={28} />
        </Card>
      ))}
    </View>
  );
}

function PlansFailed({ onRetry }: { onRetry: () => void }) {
  return (
    <>
      <Card>
        <IconMessage
          icon={CloudOff}
          hue="orange"
          title="Couldn’t load the prices"
          message="Check your connection and try again."
        />
      </Card>
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </>
  );
}

function PlansUnavailable({ onClose }: { onClose: () => void }) {
  return (
    <>
      <Card>
        <IconMessage
          icon={CalendarClock}
          hue="blue"
          title="Subscriptions aren’t available yet"
          message="You can keep translating on the free plan."
        />
      </Card>
      <Button label="Continue with the free plan" variant="secondary" onPress={onClose} />
    </>
  );
}

export function PlanOffer({ onSubscribe, onClose }: PlanOfferProps) {
  const { plans, plansStatus, activity, loadPlans } = usePurchaseStore();
  const isSignedIn = useSessionStore((state) => state.user !== null);
  const isOffline = useNetworkStore((state) => state.isOffline);
  const isStacked = useHasLargeText();
  const [selectedPeriod, setSelectedPeriod] = useState('yearly');
  const selectedPlan = plans.find(({ period }) => period === selectedPeriod) ?? plans[0];

  useEffect(() => {
    void loadPlans();
  }, [loadPlans]);

  if (plansStatus === 'loading') return <PlansLoading />;
  if (plansStatus === 'failed') return <PlansFailed onRetry={loadPlans} />;
  if (!selectedPlan) return <PlansUnavailable onClose={onClose} />;

  const price = formatPrice(selectedPlan.price, selectedPlan.currencyCode);
  return (
    <>
      <View
        role="radiogroup"
        aria-label="Plan"
        style={[styles.options, isStacked && styles.stacked]}
      >
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            savingPercent={getSavingPercent(plan, plans)}
            isSelected={plan === selectedPlan}
            onPress={() => setSelectedPeriod(plan.period)}
            style={!isStacked && styles.column}
          />
        ))}
      </View>
      {isOffline ? (
        <OfflineBanner message="Offline — connect to subscribe" />
      ) : (
        <Button
          label={isSignedIn ? 'Subscribe' : 'Sign in to subscribe'}
          isLoading={activity !== null}
          onPress={() => onSubscribe(selectedPlan.id)}
        />
      )}
      <AppText variant="secondary" isCentered>
        Renews at {price} a {PERIOD_WORDS[selectedPlan.period].noun} until you cancel.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: 10 },
  stacked: { flexDirection: 'column' },
  column: { flex: 1 },
  skeleton: { flex: 1, gap: spacing.sm },
});
