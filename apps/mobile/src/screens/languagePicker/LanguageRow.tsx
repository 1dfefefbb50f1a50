import Check from 'lucide-react-native/icons/check';
import ScanText from 'lucide-react-native/icons/scan-text';
import { View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { LanguageTile } from '../../components/LanguageTile';
import { ListRow } from '../../components/ListRow';
import { createThemedStyles, radius, useTheme } from '../../theme';
import { AUTO_DETECT, findLanguage, getLanguageName } from '../../utils/languages';

interface LanguageRowProps {
  code: string;
  isSelected: boolean;
  isMultiSelect: boolean;
  onPress: (code: string) => void;
}

/** Returns the `ListRow` props with a language's names and tile. */
export function getLanguageRowProps(code: string) {
  if (code === AUTO_DETECT) {
    return {
      title: 'Detect language',
      subtitle: 'Tutti works it out from the text',
      leading: <IconTile icon={ScanText} size={32} />,
    };
  }
  const { nativeName = '', script } = findLanguage(code) ?? {};
  // Georgian has upper-case letters but doesn't start words with them.
  const initial = script === 'Geor' ? nativeName.charAt(0) : nativeName.charAt(0).toUpperCase();
  return {
    title: getLanguageName(code),
    subtitle: initial + nativeName.slice(1),
    leading: <LanguageTile code={code} />,
  };
}

export function LanguageRow({ code, isSelected, isMultiSelect, onPress }: LanguageRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const content = getLanguageRowProps(code);
  const rowProps = { ...content, 'aria-label': content.title, onPress: () => onPress(code) };
  if (!isMultiSelect) return <ListRow {...rowProps} isSelected={isSelected} />;

  const checkbox = (
    <View style={[styles.checkbox, isSelected && styles.checked]}>
      {isSelected && <Check size={14} strokeWidth={3} color={colors.onFill} />}
    </View>
  );
  return <ListRow {...rowProps} role="checkbox" aria-checked={isSelected} trailing={checkbox} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  checkbox: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.round,
    borderColor: colors.outline,
  },
  checked: { borderWidth: 0, backgroundColor: colors.accentFill },
}));
