import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface ListSectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function SectionTitle({ children }: { children: string }) {
  return (
    <AppText role="heading" variant="secondary" style={styles.title}>
      {children}
    </AppText>
  );
}

/** A card of `ListRow`s. */
export function ListSection({ title, footer, children }: ListSectionProps) {
  return (
    <View>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card isPadded={false}>
        <View style={styles.rows}>{children}</View>
      </Card>
      {footer !== undefined && (
        <AppText variant="secondary" style={styles.footer}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  // Every row has a top separator. This moves the first one outside the card, which clips it.
  rows: { marginTop: -StyleSheet.hairlineWidth },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
