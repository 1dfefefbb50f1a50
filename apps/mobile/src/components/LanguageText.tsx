import type { ReactNode } from 'react';

import { isRightToLeft } from '../utils/languages';
import { AppText, type AppTextProps } from './AppText';

const RIGHT_TO_LEFT_MARK = '\u200F';
const LINE_START_WITHOUT_RTL_LETTER = /^(?=[^\u0590-\u08FF\n])/gm;
/** Their stacked or Nastaliq letters need the font's own line height. */
const TALL_SCRIPT_LANGUAGES = new Set(['my', 'shn', 'km', 'bo', 'dz', 'ur', 'ks', 'pa-Arab']);

interface LanguageTextProps extends AppTextProps {
  languageCode: string;
  children: string;
  /** Turns the text into styled spans. */
  renderText?: (text: string) => ReactNode;
}

export function getDirectionStyle(languageCode: string) {
  return isRightToLeft(languageCode)
    ? ({ writingDirection: 'rtl', textAlign: 'right' } as const)
    : ({ writingDirection: 'ltr', textAlign: 'left' } as const);
}

/** Android ignores `writingDirection` and uses each paragraph's first strong character. */
export function addDirectionMarks(text: string, languageCode: string): string {
  return isRightToLeft(languageCode)
    ? text.replace(LINE_START_WITHOUT_RTL_LETTER, RIGHT_TO_LEFT_MARK)
    : text;
}

/** Text whose direction and screen-reader voice follow `languageCode`. */
export function LanguageText({
  languageCode,
  children,
  renderText = (text) => text,
  style,
  ...textProps
}: LanguageTextProps) {
  return (
    <AppText
      accessibilityLanguage={languageCode}
      style={[
        getDirectionStyle(languageCode),
        style,
        TALL_SCRIPT_LANGUAGES.has(languageCode) && { lineHeight: undefined },
      ]}
      {...textProps}
    >
      {renderText(addDirectionMarks(children, languageCode))}
    </AppText>
  );
}
