import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Turtle from 'lucide-react-native/icons/turtle';
import Volume2 from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { LanguageText } from '../../components/LanguageText';
import { LanguageTile } from '../../components/LanguageTile';
import type { ScreenProps } from '../../navigation/types';
import { createThemedStyles, spacing } from '../../theme';
import { countCharacters } from '../../utils/characters';
import { getLanguageName } from '../../utils/languages';
import { StopIcon } from './StopIcon';
import { usePlayback } from './usePlayback';

// Thai and Devanagari stack marks above and below the line.
const LINE_HEIGHT_RATIO = 1.3;
const MIN_FONT_SIZE = 30;
const LETTER_WIDTH_RATIO = 0.6;
const LATIN_GREEK_OR_CYRILLIC_WORD = /[A-Za-z\u00C0-\u052F]+/g;

/** Shorter text is larger, as long as its longest word fits on one line. */
function getFontSize(text: string, lineWidth: number): number {
  const characterCount = countCharacters(text);
  if (characterCount > 120) return MIN_FONT_SIZE;
  const wordLengths = (text.match(LATIN_GREEK_OR_CYRILLIC_WORD) ?? []).map((word) => word.length);
  const fittingSize = Math.floor(lineWidth / (Math.max(1, ...wordLengths) * LETTER_WIDTH_RATIO));
  return Math.max(MIN_FONT_SIZE, Math.min(characterCount > 40 ? 40 : 52, fittingSize));
}

export function FullScreenScreen({ navigation, route }: ScreenProps<'FullScreen'>) {
  const { text, languageCode } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isRotated, setIsRotated] = useState(false);
  const fontSize = getFontSize(text, useWindowDimensions().width - 2 * spacing.xl);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.header}>
        <LanguageTile code={languageCode} />
        <AppText role="heading" variant="header" numberOfLines={1} style={styles.title}>
          {getLanguageName(languageCode)}
        </AppText>
        <Chip
          icon={ArrowUpDown}
          label={isRotated ? 'Flip back' : 'Flip'}
          accessibilityHint="Turns the text towards the person opposite"
          hue={isRotated ? 'blue' : 'grey'}
          onPress={() => setIsRotated(!isRotated)}
        />
        <IconButton icon={X} label="Close" size={24} onPress={navigation.goBack} />
      </View>
      <View style={[styles.body, isRotated && styles.rotated]}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <LanguageText
            languageCode={languageCode}
            maxFontSizeMultiplier={1.3}
            style={[styles.text, { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }]}
          >
            {text}
          </LanguageText>
        </ScrollView>
      </View>
      <View style={styles.controls}>
        <PlaybackControls text={text} languageCode={languageCode} />
      </View>
    </View>
  );
}

function PlaybackControls({ text, languageCode }: { text: string; languageCode: string }) {
  const styles = useStyles();
  const { isPlaying, unsupportedReason, startPlayback, stopPlayback } = usePlayback({
    id: 'full-screen',
    text,
    languageCode,
  });

  if (unsupportedReason) {
    return (
      <AppText variant="secondary" isCentered>
        {unsupportedReason}
      </AppText>
    );
  }
  return (
    <>
      <Button
        label={isPlaying ? 'Stop' : 'Read aloud'}
        icon={isPlaying ? StopIcon : Volume2}
        onPress={isPlaying ? stopPlayback : () => startPlayback()}
        style={styles.mainButton}
      />
      <Button
        label="Slowly"
        aria-label="Read slowly"
        icon={Turtle}
        variant="secondary"
        onPress={() => startPlayback({ isSlow: true })}
        style={styles.slowButton}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, marginLeft: spacing.md },
  body: { flex: 1 },
  rotated: { transform: [{ rotate: '180deg' }] },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  text: { fontWeight: '600' },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  mainButton: { flexGrow: 1, paddingHorizontal: spacing.lg },
  slowButton: { paddingHorizontal: spacing.lg },
}));
