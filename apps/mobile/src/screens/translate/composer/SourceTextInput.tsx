import CircleX from 'lucide-react-native/icons/circle-x';
import { useRef } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { getDirectionStyle } from '../../../components/LanguageText';
import { useComposerStore } from '../../../stores/composerStore';
import { replaceInput, useTranslationStore } from '../../../stores/translationStore';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing, typography, useTheme } from '../../../theme';
import { isRightToLeft } from '../../../utils/languages';
import { getTextVariant } from '../textSize';

// Fractions of the window's height. The maximum keeps the Translate button above the keyboard.
const EMPTY_HEIGHT_FRACTION = 0.17;
const MAX_HEIGHT_FRACTION = 0.24;

export function SourceTextInput() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const textInput = useRef<TextInput>(null);
  const { sourceText, sourceLang, updateInput } = useComposerStore();
  const hasJob = useTranslationStore((state) => state.job !== null);

  function clearText(): void {
    replaceInput({ sourceText: '' }, 'Text cleared');
    useTranslationStore.getState().closeJob();
    textInput.current?.focus();
  }

  return (
    <View style={styles.row}>
      <TextInput
        ref={textInput}
        aria-label="Text to translate"
        multiline
        placeholder="Type, paste or speak"
        placeholderTextColor={colors.secondaryText}
        value={sourceText}
        onChangeText={(text) => updateInput({ sourceText: text })}
        style={[
          typography[getTextVariant(sourceText)],
          styles.input,
          isRightToLeft(sourceLang) && getDirectionStyle(sourceLang),
          {
            minHeight: hasJob ? MIN_TOUCH_SIZE : height * EMPTY_HEIGHT_FRACTION,
            maxHeight: height * MAX_HEIGHT_FRACTION,
          },
        ]}
      />
      {sourceText !== '' && (
        <IconButton
          icon={CircleX}
          label="Clear text"
          onPress={clearText}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', marginBottom: 2 },
  input: {
    flex: 1,
    paddingHorizontal: 0,
    paddingTop: 7,
    paddingBottom: 7,
    fontWeight: '400',
    color: colors.text,
    textAlignVertical: 'top',
  },
  clearButton: { marginRight: -spacing.md },
}));
