import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LanguageText } from '../../components/LanguageText';
import { LanguageTile } from '../../components/LanguageTile';
import { ListRow } from '../../components/ListRow';
import { ListSection, SectionTitle } from '../../components/ListSection';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useSettingsStore } from '../../stores/settingsStore';
import { spacing } from '../../theme';
import { APPEARANCE_OPTIONS } from './appearanceOptions';

export function AppearanceScreen() {
  const selectedAppearance = useSettingsStore((state) => state.appearance);
  const setAppearance = useSettingsStore((state) => state.setAppearance);
  return (
    <ScrollScreen>
      <View role="radiogroup" aria-label="Appearance">
        <ListSection footer="System follows your phone’s light or dark setting.">
          {APPEARANCE_OPTIONS.map(({ appearance, label, icon }) => (
            <ListRow
              key={appearance}
              icon={icon}
              title={label}
              isSelected={appearance === selectedAppearance}
              onPress={() => setAppearance(appearance)}
            />
          ))}
        </ListSection>
      </View>
      <View>
        <SectionTitle>Preview</SectionTitle>
        <Card style={styles.preview}>
          <View style={styles.previewHeader}>
            <LanguageTile code="it" />
            <AppText variant="cardTitle">Italian</AppText>
          </View>
          <LanguageText variant="translation" languageCode="it">
            Buongiorno a tutti!
          </LanguageText>
        </Card>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm },
  previewHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
