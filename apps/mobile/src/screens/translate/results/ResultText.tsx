import { useState } from 'react';

import { LanguageText } from '../../../components/LanguageText';
import { TextButton } from '../../../components/TextButton';
import { getTextVariant } from '../textSize';

const COLLAPSED_LINE_COUNT = 8;
/** More than the collapsed lines hold. Text past them would be laid out although it is hidden. */
const MAX_COLLAPSED_LENGTH = 1000;
const MAX_UNCOLLAPSED_LENGTH = 600;
const MAX_UNCOLLAPSED_LINE_COUNT = 14;

interface ResultTextProps {
  text: string;
  languageCode: string;
  isDraft?: boolean;
}

/** A long text starts collapsed, so that the card's actions and the next card stay in reach. */
export function ResultText({ text, languageCode, isDraft = false }: ResultTextProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > MAX_UNCOLLAPSED_LINE_COUNT;
  const isCollapsed = isLong && !isExpanded;
  return (
    <>
      <LanguageText
        testID={isDraft ? 'draft-text' : 'result-text'}
        languageCode={languageCode}
        variant={getTextVariant(text)}
        color={isDraft ? 'secondaryText' : 'text'}
        // Android does not truncate selectable text.
        selectable={!isDraft && !isCollapsed}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      >
        {isCollapsed ? [...text].slice(0, MAX_COLLAPSED_LENGTH).join('') : text}
      </LanguageText>
      {isLong && (
        <TextButton
          label={isExpanded ? 'Show less' : 'Show all'}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={{ alignItems: 'flex-start' }}
        />
      )}
    </>
  );
}
