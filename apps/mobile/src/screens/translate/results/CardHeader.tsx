import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { LanguageTile } from '../../../components/LanguageTile';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { getLanguageName } from '../../../utils/languages';

interface CardHeaderProps {
  targetLang: string;
  badge: ReactNode;
  menu?: ReactNode;
}

export function CardHeader({ targetLang, badge, menu }: CardHeaderProps) {
  return (
    <View style={styles.header}>
      <LanguageTile code={targetLang} />
      <View style={styles.titles}>
        <AppText role="heading" variant="cardTitle" style={styles.name}>
          {getLanguageName(targetLang)}
        </AppText>
        {badge}
      </View>
      {menu && <View style={styles.menu}>{menu}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.xs,
  },
  name: { flexShrink: 1 },
  menu: { marginLeft: -2, marginRight: -spacing.md },
});
