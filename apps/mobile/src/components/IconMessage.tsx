import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { spacing, type HueName } from '../theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

export interface IconMessageProps {
  icon: LucideIcon;
  hue: HueName;
  title: string;
  message: string;
}

/** An icon tile beside a title and one short sentence. */
export function IconMessage({ icon, hue, title, message }: IconMessageProps) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} hue={hue} />
      <View style={styles.texts}>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="secondary">{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
