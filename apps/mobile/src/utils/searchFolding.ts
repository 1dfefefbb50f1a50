/** Latin, Greek and Cyrillic accents, Hebrew points, and Arabic vowel marks and tatweel. */
const OPTIONAL_MARKS = /[\u0300-\u036F\u0591-\u05BD\u05BF\u05C1\u05C2\u064B-\u065F\u0670]|\u0640/g;

/** Characters that Unicode decomposition leaves unchanged. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  ʻ: "'",
  // On iOS, expo-sqlite cuts a bound string at its first NUL.
  '\0': ' ',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes case and accents. Marks that form a letter, as in Hindi, Thai or Japanese, stay. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character)
    .normalize('NFC');
}
