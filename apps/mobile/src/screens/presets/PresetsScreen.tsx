import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { LanguageBadges } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { HeaderButton } from '../../components/HeaderButton';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SwipeableCard } from '../../components/SwipeableCard';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePresetStore } from '../../stores/presetStore';
import { offerUndo } from '../../stores/undoableDeletion';
import { spacing, useTheme } from '../../theme';
import { formatList } from '../../utils/formatting';
import { getLanguageName } from '../../utils/languages';

export function PresetsScreen() {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { presets, deletePreset } = usePresetStore();

  useLayoutEffect(() => {
    const onPress = () => navigation.navigate('PresetEditor');
    navigation.setOptions({
      headerRight: () => (
        <HeaderButton label="New preset" icon={Plus} isIconOnly onPress={onPress} />
      ),
    });
  }, [navigation]);

  return (
    <ScrollScreen>
      {presets.map(({ id, name, langs }) => (
        <SwipeableCard
          key={id}
          aria-label={`${name}, ${formatList(langs.map(getLanguageName))}`}
          onPress={() => navigation.navigate('PresetEditor', { presetId: id })}
          onDelete={() => offerUndo(deletePreset(id), 'Preset deleted')}
        >
          <View style={styles.row}>
            <View style={styles.details}>
              <AppText variant="cardTitle">{name}</AppText>
              <LanguageBadges codes={langs} />
            </View>
            <ChevronRight size={18} color={colors.outline} />
          </View>
        </SwipeableCard>
      ))}
      {presets.length > 0 ? (
        <AppText variant="secondary" style={styles.footer}>
          Your presets appear at the top when you choose languages.
        </AppText>
      ) : (
        <EmptyState
          icon={Bookmark}
          title="No presets yet"
          message="Save the languages you use together, for a trip or a team, and pick them all with one tap."
          action={{ label: 'Create a preset', onPress: () => navigation.navigate('PresetEditor') }}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  details: { flex: 1, gap: spacing.sm, paddingVertical: 2 },
  footer: { paddingHorizontal: spacing.lg },
});
