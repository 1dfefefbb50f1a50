import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Touchable } from '../../components/Touchable';
import type { BillingPlan } from '../../services/billing/types';
import { createThemedStyles, radius, spacing } from '../../theme';
import { formatPrice, getMonthlyPrice, PERIOD_WORDS } from './pricing';

interface PlanOptionProps {
  plan: BillingPlan;
  savingPercent: number;
  isSelected: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function PlanOption({ plan, savingPercent, isSelected, onPress, style }: PlanOptionProps) {
  const styles = useStyles();
  const { label, noun } = PERIOD_WORDS[plan.period];
  const price = formatPrice(plan.price, plan.currencyCode);
  const monthlyPrice = formatPrice(getMonthlyPrice(plan), plan.currencyCode);
  const saving = savingPercent > 0 ? `Save ${savingPercent}%` : null;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[label, `${price} a ${noun}`, saving].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected, style]}
    >
      <View style={styles.header}>
        <AppText variant="secondary">{label}</AppText>
        {saving && <Badge label={saving} hue="green" />}
      </View>
      <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {price}
      </AppText>
      <AppText variant="secondary">
        {plan.period === 'monthly' ? 'per month' : `${monthlyPrice} a month`}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    justifyContent: 'flex-start',
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accentFill },
  header: {
    minHeight: 20,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
