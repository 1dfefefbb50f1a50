import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { spacing } from '../theme';
import { AppText } from './AppText';

interface HeroProps {
  /** A `Logo` or an `IconTile`. */
  image: ReactNode;
  title: string;
  message: ReactNode;
}

/** The centred picture, title and message at the top of a single-purpose screen. */
export function Hero({ image, title, message }: HeroProps) {
  useAnnouncement(title);
  return (
    <View style={styles.hero}>
      {image}
      <AppText role="heading" variant="largeTitle" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
  title: { marginTop: spacing.md, marginBottom: spacing.xs },
  message: { width: '100%', maxWidth: 340 },
});
