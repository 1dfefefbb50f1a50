import type { ScreenProps } from '../../navigation/types';
import { getServices } from '../../services/registry';

export function InterstitialScreen({ navigation }: ScreenProps<'Interstitial'>) {
  const { adSlot } = getServices();
  return (
    <adSlot.Interstitial
      onClose={() => navigation.goBack()}
      onOpenPaywall={() => navigation.replace('Paywall')}
    />
  );
}
