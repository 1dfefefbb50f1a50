import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { planLimits } from '../../api/generated/catalog';
import type { EngineName, PlanLimits } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useOfferedEngines } from '../../hooks/useOfferedEngines';
import type { PaywallReason } from '../../navigation/types';
import { createThemedStyles, spacing } from '../../theme';
import { formatFileSize, formatNumber } from '../../utils/formatting';

const MIN_LABEL_WIDTH = 90;
const FREE_COLUMN_WIDTH = 62;
const PREMIUM_COLUMN_WIDTH = 84;
/** Above this scale, the two value columns alone are wider than a small phone. */
const MAX_VALUE_FONT_SCALE = 1.7;

interface Feature {
  label: string;
  reason?: PaywallReason;
  formatValue: (limits: PlanLimits, configuredEngines: EngineName[]) => string;
}

const FEATURES: Feature[] = [
  {
    label: 'Languages at once',
    reason: 'targets_per_job',
    formatValue: (limits) => formatNumber(limits.targetsPerJob),
  },
  {
    label: 'Characters per text',
    reason: 'characters_per_job',
    formatValue: (limits) => formatNumber(limits.charactersPerJob),
  },
  {
    label: 'Characters a month',
    reason: 'characters_per_month',
    formatValue: (limits) => formatNumber(limits.charactersPerMonth),
  },
  {
    label: 'Documents a month',
    reason: 'documents_per_month',
    formatValue: (limits) => formatNumber(limits.documentsPerMonth),
  },
  {
    label: 'Pages per document',
    reason: 'pages_per_document',
    formatValue: (limits) => formatNumber(limits.pagesPerDocument),
  },
  {
    label: 'File size',
    reason: 'document_size',
    formatValue: (limits) => formatFileSize(limits.documentSizeBytes),
  },
  {
    label: 'Engines',
    reason: 'engines',
    formatValue: ({ engines }, configuredEngines) =>
      formatNumber(engines.filter((engine) => configuredEngines.includes(engine)).length),
  },
  {
    label: 'Queue',
    formatValue: (limits) => (limits === planLimits.premium ? 'Priority' : 'Standard'),
  },
  { label: 'Ads', formatValue: (limits) => (limits.showsAds ? 'Yes' : 'None') },
];

function ValueColumns({ freeValue, premiumValue }: { freeValue: string; premiumValue: string }) {
  const styles = useStyles();
  const scale = Math.min(useWindowDimensions().fontScale, MAX_VALUE_FONT_SCALE);
  return (
    <View style={styles.values}>
      <AppText
        variant="secondary"
        maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
        style={[styles.value, { minWidth: FREE_COLUMN_WIDTH * scale }]}
      >
        {freeValue}
      </AppText>
      <AppText
        variant="label"
        color="accent"
        maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
        style={[styles.value, { minWidth: PREMIUM_COLUMN_WIDTH * scale }]}
      >
        {premiumValue}
      </AppText>
    </View>
  );
}

/** Compares the plans, and highlights the row of the limit that opened the Paywall. */
export function PlanComparison({ reason }: { reason?: PaywallReason }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const engines = useOfferedEngines();
  return (
    <Card isPadded={false}>
      <View aria-hidden style={styles.row}>
        <ValueColumns freeValue="Free" premiumValue="Premium" />
      </View>
      <View role="list">
        {FEATURES.map((feature) => {
          const freeValue = feature.formatValue(planLimits.free, engines);
          const premiumValue = feature.formatValue(planLimits.premium, engines);
          return (
            <View
              key={feature.label}
              accessible
              role="listitem"
              aria-label={`${feature.label}. Free: ${freeValue}. Premium: ${premiumValue}.`}
              style={reason && feature.reason === reason ? styles.highlighted : undefined}
            >
              <View style={[styles.row, styles.separated]}>
                <AppText style={[styles.label, { minWidth: MIN_LABEL_WIDTH * fontScale }]}>
                  {feature.label}
                </AppText>
                <ValueColumns freeValue={freeValue} premiumValue={premiumValue} />
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, hues }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginLeft: spacing.lg,
    paddingRight: spacing.lg,
    paddingVertical: 6,
  },
  separated: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.separator },
  highlighted: { backgroundColor: hues.blue.tint },
  label: { flex: 1, fontSize: 14, lineHeight: 19 },
  values: { flexDirection: 'row', alignItems: 'center' },
  value: { textAlign: 'right' },
}));
