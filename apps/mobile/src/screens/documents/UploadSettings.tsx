import { useFocusEffect } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { LanguageChip } from '../../components/LanguageChip';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useLanguagePicker } from '../../hooks/useLanguagePicker';
import { useSyncStore } from '../../stores/syncStore';
import { useUploadStore } from '../../stores/uploadStore';
import { createThemedStyles, spacing } from '../../theme';
import { getLanguageName } from '../../utils/languages';
import { OptionsSheet } from '../options/OptionsSheet';
import { OptionsSummary } from '../options/OptionsSummary';

const GUEST_TERMS_NOTE =
  'Glossary terms added as a guest apply to documents once they’re in your account.';

function useHasGuestTerms(): boolean {
  const countGuestRecords = useSyncStore((state) => state.countGuestRecords);
  const [hasGuestTerms, setHasGuestTerms] = useState(false);
  useFocusEffect(
    useCallback(() => {
      void countGuestRecords().then(({ termCount }) => setHasGuestTerms(termCount > 0));
    }, [countGuestRecords]),
  );
  return hasGuestTerms;
}

export function UploadSettings() {
  const styles = useStyles();
  const hasGuestTerms = useHasGuestTerms();
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const openOptions = () => setAreOptionsOpen(true);

  return (
    <>
      <UploadLanguages />
      <ListSection footer={hasGuestTerms ? GUEST_TERMS_NOTE : undefined}>
        <ListRow
          title="Options"
          subtitle="Tone, context and glossary"
          icon={SlidersHorizontal}
          hasChevron
          onPress={openOptions}
        />
        <View style={styles.summary}>
          <OptionsSummary onPress={openOptions} />
        </View>
      </ListSection>
      <OptionsSheet visible={areOptionsOpen} onClose={() => setAreOptionsOpen(false)} />
    </>
  );
}

function UploadLanguages() {
  const styles = useStyles();
  const { sourceLang, targetLangs, setLanguages } = useUploadStore();
  const { pickSource, pickTargets } = useLanguagePicker();
  const sourceName = getLanguageName(sourceLang);

  const editSource = () =>
    pickSource({
      selectedCode: sourceLang,
      onSelect: (code) => setLanguages({ sourceLang: code }),
    });
  const editTargets = () =>
    pickTargets({
      selectedCodes: targetLangs,
      onSelect: (codes) => setLanguages({ targetLangs: codes }),
    });

  return (
    <Card isPadded={false}>
      <View style={styles.row}>
        <AppText variant="row" style={styles.label}>
          From
        </AppText>
        <ChipRow style={styles.chips}>
          <Chip
            label={sourceName}
            aria-label={`Document language: ${sourceName}`}
            hue="blue"
            trailingIcon={ChevronDown}
            onPress={editSource}
          />
        </ChipRow>
      </View>
      <View style={[styles.row, styles.separated]}>
        <AppText variant="row" style={styles.label}>
          Into
        </AppText>
        <ChipRow style={styles.chips}>
          {targetLangs.map((code) => (
            <LanguageChip key={code} code={code} onPress={editTargets} />
          ))}
          <Chip
            label={targetLangs.length === 0 ? 'Add languages' : 'Add'}
            aria-label="Add languages"
            icon={Plus}
            hue={targetLangs.length === 0 ? 'blue' : undefined}
            onPress={editTargets}
          />
        </ChipRow>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    marginLeft: spacing.lg,
    paddingRight: spacing.lg,
    paddingVertical: 6,
  },
  separated: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.separator },
  label: { minWidth: 40, paddingTop: 11 },
  chips: { flex: 1 },
  summary: { top: -spacing.xs, paddingLeft: 48, paddingRight: spacing.xs },
}));
