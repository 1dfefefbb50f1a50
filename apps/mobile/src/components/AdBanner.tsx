import { useAppNavigation } from '../navigation/useAppNavigation';
import { getServices } from '../services/registry';
import { useUsageStore } from '../stores/usageStore';

/** Renders nothing on a plan without ads. */
export function AdBanner() {
  const navigation = useAppNavigation();
  const showsAds = useUsageStore((state) => state.limits.showsAds);
  if (!showsAds) return null;
  const { adSlot } = getServices();
  return <adSlot.Banner onOpenPaywall={() => navigation.navigate('Paywall')} />;
}
