import Bookmark from 'lucide-react-native/icons/bookmark';
import SunMoon from 'lucide-react-native/icons/sun-moon';

import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePresetStore } from '../../stores/presetStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { formatNumber } from '../../utils/formatting';
import { GlossaryLinkRow } from '../options/GlossaryLinkRow';
import { APPEARANCE_OPTIONS } from './appearanceOptions';

export function TranslationSection() {
  const navigation = useAppNavigation();
  const presetCount = usePresetStore((state) => state.presets.length);
  const appearance = useSettingsStore((state) => state.appearance);
  return (
    <ListSection title="Translation">
      <ListRow
        icon={Bookmark}
        title="Target presets"
        value={presetCount > 0 ? formatNumber(presetCount) : 'None'}
        hasChevron
        onPress={() => navigation.navigate('Presets')}
      />
      <GlossaryLinkRow onPress={() => navigation.navigate('Glossary')} />
      <ListRow
        icon={SunMoon}
        title="Appearance"
        value={APPEARANCE_OPTIONS.find((option) => option.appearance === appearance)?.label}
        hasChevron
        onPress={() => navigation.navigate('Appearance')}
      />
    </ListSection>
  );
}
