import { useRef } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';

import { AppText } from '../../components/AppText';
import { LanguageText } from '../../components/LanguageText';
import { useDictationStore } from '../../stores/dictationStore';
import { useTheme } from '../../theme';

const LINE_HEIGHT = 34;
const VISIBLE_LINE_COUNT = 4;
/** Keeps three lines in view at the largest text size. */
const MAX_FONT_SCALE = VISIBLE_LINE_COUNT / 3;

/** The words so far, scrolled to the latest. Words that may still change are grey. */
export function Transcript() {
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const finalText = useDictationStore((state) => state.finalText);
  const interimText = useDictationStore((state) => state.interimText);
  const languageCode = useDictationStore((state) => state.languageCode);

  const renderTranscript = (text: string) => (
    <>
      {text.slice(0, text.length - interimText.length)}
      <Text style={{ color: colors.secondaryText }}>{interimText}</Text>
    </>
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      alwaysBounceVertical={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd()}
      style={styles.scrollView}
    >
      {finalText || interimText ? (
        <LanguageText
          languageCode={languageCode}
          renderText={renderTranscript}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.text}
        >
          {finalText + interimText}
        </LanguageText>
      ) : (
        <AppText color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
          Speak now
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { height: LINE_HEIGHT * VISIBLE_LINE_COUNT },
  text: { fontSize: 26, lineHeight: LINE_HEIGHT, fontWeight: '500' },
});
