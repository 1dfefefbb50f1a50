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
  const fullName = getLanguageName(targetLang);
  // "Portuguese (Brazil)" takes two lines, which leaves room for the badge.
  const [name, variant] = fullName.split(/ \(|\)/);
  return (
    <View style={styles.header}>
      <LanguageTile code={targetLang} />
      <View style={styles.titles}>
        <View style={styles.name}>
          <AppText role="heading" aria-label={fullName} variant="cardTitle">
            {name}
          </AppText>
          {variant !== undefined && (
            <AppText aria-hidden variant="secondary" style={styles.variant}>
              {variant}
            </AppText>
          )}
        </View>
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
    columnGap: spacing.xs,
    rowGap: 2,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.xs,
  },
  name: { flexShrink: 1 },
  variant: { marginTop: -3 },
  menu: { marginLeft: -2, marginRight: -spacing.md },
});
