import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { iconSize, spacing, useTheme } from '../../theme';

interface ProblemCardProps {
  title: string;
  advice: string;
  children?: ReactNode;
}

export function ProblemCard({ title, advice, children }: ProblemCardProps) {
  const { colors } = useTheme();
  useAnnouncement(`${title}. ${advice}`);
  return (
    <Card style={styles.card}>
      <TriangleAlert size={iconSize.row} color={colors.danger} />
      <View style={styles.texts}>
        <AppText role="heading" variant="cardTitle" color="danger">
          {title}
        </AppText>
        <AppText>{advice}</AppText>
        {children && <View style={styles.footer}>{children}</View>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  footer: { marginTop: spacing.sm },
});
