import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanText from 'lucide-react-native/icons/scan-text';

import { IconTile } from '../../components/IconTile';
import { LanguageTile } from '../../components/LanguageTile';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../theme';
import { AUTO_DETECT, findLanguage, getLanguageName } from '../../utils/languages';

interface LanguageRowProps {
  code: string;
  isSelected: boolean;
  isMultiSelect: boolean;
  onPress: (code: string) => void;
}

function getRowContent(code: string) {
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
  const { colors } = useTheme();
  const content = getRowContent(code);
  const rowProps = { ...content, 'aria-label': content.title, onPress: () => onPress(code) };
  if (!isMultiSelect) return <ListRow {...rowProps} isSelected={isSelected} />;

  const Icon = isSelected ? CircleCheck : Circle;
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isSelected}
      trailing={
        <Icon
          size={24}
          color={isSelected ? colors.accent : colors.outline}
          strokeWidth={isSelected ? 2 : 1.5}
        />
      }
    />
  );
}
