const MAX_SHORT_TEXT_LENGTH = 120;

/** Long texts use smaller type. */
export function getTextVariant(text: string): 'translation' | 'longTranslation' {
  return text.length > MAX_SHORT_TEXT_LENGTH ? 'longTranslation' : 'translation';
}
