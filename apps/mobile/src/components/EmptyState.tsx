import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { spacing, type HueName } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  hue?: HueName;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, hue, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} hue={hue} size={92} isRound />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: 20, marginBottom: spacing.sm },
  message: { width: '100%', maxWidth: 320 },
  action: { marginTop: 20, minWidth: 180 },
});
