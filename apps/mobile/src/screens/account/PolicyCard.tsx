import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { spacing, type HueName } from '../../theme';

interface PolicyCardProps {
  icon: LucideIcon;
  hue: HueName;
  title: string;
  children: string;
}

/** One topic of the Privacy or Terms screen. */
export function PolicyCard({ icon, hue, title, children }: PolicyCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} hue={hue} size={36} />
        <AppText role="heading" variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="secondaryText">{children}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
