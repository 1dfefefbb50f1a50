import BadgeCheck from 'lucide-react-native/icons/badge-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useLayoutEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { planLimits } from '../../api/generated/catalog';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HeaderButton } from '../../components/HeaderButton';
import { Hero } from '../../components/Hero';
import { IconMessage } from '../../components/IconMessage';
import { Logo } from '../../components/Logo';
import { ScrollScreen } from '../../components/ScrollScreen';
import { TextButton } from '../../components/TextButton';
import { useCloseButton } from '../../hooks/useCloseButton';
import type { ScreenProps } from '../../navigation/types';
import { usePurchaseStore } from '../../stores/purchaseStore';
import { useUsageStore } from '../../stores/usageStore';
import { spacing } from '../../theme';
import { getLimitMessage } from '../../utils/errorMessages';
import { PlanComparison } from './PlanComparison';
import { PlanOffer } from './PlanOffer';
import { useCheckout } from './useCheckout';

/** In a shorter window, the comparison would push the offer out of view, so it comes second. */
const MIN_FULL_LAYOUT_HEIGHT = 780;
const TAGLINE = `${planLimits.premium.targetsPerJob} languages at once, from every engine.`;

function ActiveSubscription({ onClose }: { onClose: () => void }) {
  return (
    <>
      <Card>
        <IconMessage
          icon={BadgeCheck}
          hue="green"
          title="You have Premium"
          message="It works on every device where you sign in."
        />
      </Card>
      <Button label="Continue" onPress={onClose} />
    </>
  );
}

function UnconfirmedPurchase({ isBusy, onRestore }: { isBusy: boolean; onRestore: () => void }) {
  return (
    <>
      <Card>
        <IconMessage
          icon={TriangleAlert}
          hue="orange"
          title="One more step"
          message="The app store has your purchase, but Tutti hasn’t confirmed it. You won’t pay twice."
        />
      </Card>
      <Button label="Restore my purchase" isLoading={isBusy} onPress={onRestore} />
    </>
  );
}

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const isPremium = useUsageStore((state) => state.plan === 'premium');
  const isBusy = usePurchaseStore((state) => state.activity !== null);
  const { subscribeToPlan, restoreSubscription, isUnconfirmed } = useCheckout();
  const reason = isPremium ? undefined : route.params?.reason;
  const { height, fontScale } = useWindowDimensions();
  const isOfferFirst = height < MIN_FULL_LAYOUT_HEIGHT * fontScale;
  const closePaywall = () => navigation.goBack();

  useCloseButton();
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <HeaderButton label="Restore" disabled={isBusy} onPress={restoreSubscription} />
      ),
    });
  }, [navigation, isBusy, restoreSubscription]);

  function renderOffer() {
    if (isPremium) return <ActiveSubscription onClose={closePaywall} />;
    if (isUnconfirmed)
      return <UnconfirmedPurchase isBusy={isBusy} onRestore={restoreSubscription} />;
    return <PlanOffer onSubscribe={subscribeToPlan} onClose={closePaywall} />;
  }

  return (
    <ScrollScreen>
      <Hero
        image={<Logo size={56} />}
        title="Tutti Premium"
        message={reason ? getLimitMessage(reason, planLimits.free) : TAGLINE}
      />
      {isOfferFirst && renderOffer()}
      <PlanComparison reason={reason} />
      {!isOfferFirst && renderOffer()}
      <View style={styles.legalLinks}>
        <TextButton label="Terms" onPress={() => navigation.navigate('Terms')} />
        <TextButton label="Privacy" onPress={() => navigation.navigate('Privacy')} />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  legalLinks: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xl,
    marginTop: -spacing.md,
  },
});
