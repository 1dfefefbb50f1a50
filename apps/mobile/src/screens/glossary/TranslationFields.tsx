import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { languages } from '../../api/generated/catalog';
import { Button } from '../../components/Button';
import { FieldGroup } from '../../components/FieldGroup';
import { IconButton } from '../../components/IconButton';
import { getDirectionStyle } from '../../components/LanguageText';
import { TextField } from '../../components/TextField';
import { useLanguagePicker } from '../../hooks/useLanguagePicker';
import { spacing } from '../../theme';
import { getLanguageName } from '../../utils/languages';
import type { TermErrors } from './termForm';

interface TranslationFieldsProps {
  translations: Record<string, string>;
  errors: TermErrors | null;
  onChange: (translations: Record<string, string>) => void;
}

export function TranslationFields({ translations, errors, onChange }: TranslationFieldsProps) {
  const { pickTargets } = useLanguagePicker();
  const selectedCodes = Object.keys(translations);

  function selectLanguages(codes: string[]): void {
    onChange(Object.fromEntries(codes.map((code) => [code, translations[code] ?? ''])));
  }

  return (
    <View style={{ gap: spacing.md }}>
      {selectedCodes.map((code) => (
        <TextField
          key={code}
          label={`In ${getLanguageName(code)}`}
          value={translations[code]}
          onChangeText={(text) => onChange({ ...translations, [code]: text })}
          error={errors?.translations?.[code]}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          style={getDirectionStyle(code)}
          trailing={
            <IconButton
              icon={CircleMinus}
              label={`Remove ${getLanguageName(code)}`}
              onPress={() => selectLanguages(selectedCodes.filter((other) => other !== code))}
            />
          }
        />
      ))}
      <FieldGroup hint="Other languages translate the term as usual." error={errors?.languages}>
        <Button
          label="Add languages"
          variant="secondary"
          icon={Plus}
          onPress={() =>
            pickTargets({
              title: 'Languages',
              selectedCodes,
              maxCount: languages.length,
              onSelect: selectLanguages,
            })
          }
        />
      </FieldGroup>
    </View>
  );
}
