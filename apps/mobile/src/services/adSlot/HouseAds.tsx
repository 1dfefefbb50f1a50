import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import Languages from 'lucide-react-native/icons/languages';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';

import { planLimits } from '../../api/generated/catalog';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Hero } from '../../components/Hero';
import { IconMessage, type IconMessageProps } from '../../components/IconMessage';
import { InterstitialFrame } from '../../components/InterstitialFrame';
import { Logo } from '../../components/Logo';
import { Touchable } from '../../components/Touchable';
import { spacing, useTheme } from '../../theme';
import type { BannerAdProps, InterstitialAdProps } from './types';

const { targetsPerJob, documentsPerMonth, pagesPerDocument } = planLimits.premium;

const BENEFITS: IconMessageProps[] = [
  {
    icon: Languages,
    hue: 'blue',
    title: `${targetsPerJob} languages at once`,
    message: 'One tap for the whole group',
  },
  {
    icon: Sparkles,
    hue: 'purple',
    title: 'Every engine',
    message: 'More versions for AI to combine',
  },
  {
    icon: FileText,
    hue: 'orange',
    title: `${documentsPerMonth} documents a month`,
    message: `Up to ${pagesPerDocument} pages each`,
  },
  { icon: MegaphoneOff, hue: 'green', title: 'No ads', message: 'Not even this one' },
];

export function HouseBanner({ onOpenPaywall }: BannerAdProps) {
  const { colors } = useTheme();
  const message = `${targetsPerJob} languages at once, and no ads.`;
  return (
    <Touchable aria-label={`Ad: Tutti Premium. ${message}`} onPress={onOpenPaywall}>
      <Card style={styles.row}>
        <Logo size={40} />
        <View style={styles.texts}>
          <View style={styles.bannerTitle}>
            <AppText variant="cardTitle">Tutti Premium</AppText>
            <Badge label="Ad" />
          </View>
          <AppText variant="secondary" style={styles.bannerMessage}>
            {message}
          </AppText>
        </View>
        <ChevronRight size={18} color={colors.outline} />
      </Card>
    </Touchable>
  );
}

export function HouseInterstitial({ onClose, onOpenPaywall }: InterstitialAdProps) {
  return (
    <InterstitialFrame onClose={onClose}>
      <View style={styles.pitch}>
        <Hero
          image={<Logo size={84} />}
          title="Say it to more people"
          message="Tutti Premium has room for everyone."
        />
        <Card style={styles.benefits}>
          {BENEFITS.map((benefit) => (
            <IconMessage key={benefit.title} {...benefit} />
          ))}
        </Card>
      </View>
      <Button label="See Premium" onPress={onOpenPaywall} />
      <Button label="Back to my translation" variant="plain" onPress={onClose} />
    </InterstitialFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  bannerTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  bannerMessage: { textAlign: 'left' },
  pitch: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  benefits: { gap: spacing.lg },
});
