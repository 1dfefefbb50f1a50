import { useMemo, useState } from 'react';
import { Text } from 'react-native';

import { addDirectionMarks, LanguageText } from '../../components/LanguageText';
import { TextButton } from '../../components/TextButton';
import { createThemedStyles, spacing } from '../../theme';
import { findLanguage } from '../../utils/languages';
import { computeExcerptSpans, MAX_UNCOLLAPSED_LENGTH } from './excerpt';
import { computeDiffSpans } from './textDiff';

interface DiffTextProps {
  text: string;
  referenceText: string;
  languageCode: string;
  engineLabel: string;
}

/** Shows `text` with its differences from `referenceText` marked. */
export function DiffText({ text, referenceText, languageCode, engineLabel }: DiffTextProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = text.length > MAX_UNCOLLAPSED_LENGTH;
  const computeSpans = isCollapsible && !isExpanded ? computeExcerptSpans : computeDiffSpans;
  const spans = useMemo(
    () =>
      computeSpans(
        addDirectionMarks(text, languageCode),
        addDirectionMarks(referenceText, languageCode),
        findLanguage(languageCode)?.script ?? 'Latn',
      ),
    [computeSpans, text, referenceText, languageCode],
  );
  const toggleLabel = isExpanded ? 'Show less' : 'Show all';

  const renderSpans = () =>
    spans.map((span, index) =>
      span.isDifferent ? (
        <Text key={index} testID="difference" style={styles.difference}>
          {span.text}
        </Text>
      ) : (
        span.text
      ),
    );

  return (
    <>
      <LanguageText selectable languageCode={languageCode} renderText={renderSpans}>
        {text}
      </LanguageText>
      {isCollapsible && (
        <TextButton
          label={toggleLabel}
          aria-label={`${toggleLabel}: ${engineLabel}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  difference: { backgroundColor: colors.highlight, borderRadius: spacing.xs },
  toggle: { alignSelf: 'flex-start', marginTop: -spacing.sm, marginBottom: -spacing.md },
}));
