import { View } from 'react-native';
import { create } from 'zustand';

import { AppText } from '../src/components/AppText';
import { InterstitialFrame } from '../src/components/InterstitialFrame';
import { deviceAdSlot } from '../src/services/adSlot/device';
import type { AdSlot, BannerAdProps, InterstitialAdProps } from '../src/services/adSlot/types';
import { createThemedStyles, radius } from '../src/theme';

/** The dev panel's switch between the placeholders and the production ads. */
export const useAdPreviewStore = create(() => ({ showsHouseAds: false }));

function PlaceholderBanner(props: BannerAdProps) {
  const styles = useStyles();
  const { showsHouseAds } = useAdPreviewStore();
  if (showsHouseAds) return <deviceAdSlot.Banner {...props} />;
  return (
    <View style={styles.placeholder}>
      <AppText variant="secondary">Banner ad</AppText>
    </View>
  );
}

function PlaceholderInterstitial(props: InterstitialAdProps) {
  const styles = useStyles();
  const { showsHouseAds } = useAdPreviewStore();
  if (showsHouseAds) return <deviceAdSlot.Interstitial {...props} />;
  return (
    <InterstitialFrame onClose={props.onClose}>
      <View style={[styles.placeholder, styles.fullHeight]}>
        <AppText variant="secondary">Interstitial ad</AppText>
      </View>
    </InterstitialFrame>
  );
}

export const placeholderAdSlot: AdSlot = {
  Banner: PlaceholderBanner,
  Interstitial: PlaceholderInterstitial,
};

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: {
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.card,
  },
  fullHeight: { flexGrow: 1 },
}));
