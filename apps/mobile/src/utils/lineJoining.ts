const PARAGRAPH_SEPARATOR = /(\n\s*\n)/;
const LIST_ITEM_START = /^\s*(?:[-–—*•·▪◦>#|]|\(?(?:\d{1,3}|[a-z])[.)]\s)|^\s*[・●]/;
const SENTENCE_END = /[.!?:;…。！？：；؟।]["'”’»)」]?$/;
const BROKEN_WORD_END = /[^\s\d-][-\u00AD\u2010]$/;
/** Thai, Lao, Burmese, Khmer, Japanese and Chinese. */
const UNSPACED_CHARACTER = /[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3000-\u9FFF\uFF00-\uFFEF]/;

/** Longer than any plan accepts. */
const MAX_TEXT_LENGTH = 50_000;
const MIN_WRAPPED_WORD_COUNT = 4;
const MIN_WRAPPED_UNSPACED_LENGTH = 12;
/** A wrapped line is at least this fraction of its paragraph's longest line. */
const MIN_LINE_FILL = 0.6;
const MIN_SENTENCE_END_LINE_FILL = 0.85;

function endsWithUnspacedScript(line: string): boolean {
  return UNSPACED_CHARACTER.test(line.slice(-1));
}

function startsWithUpperCaseOrDigit(line: string): boolean {
  const initial = line.trimStart().charAt(0);
  return initial !== initial.toLowerCase() || /\d/.test(initial);
}

/** Whether `line` seems to end only because it reached `maxLength`. */
function isWrapped(line: string, nextLine: string | undefined, maxLength: number): boolean {
  if (!nextLine || LIST_ITEM_START.test(nextLine)) return false;
  const isProse = endsWithUnspacedScript(line)
    ? line.length >= MIN_WRAPPED_UNSPACED_LENGTH
    : line.trim().split(/\s+/).length >= MIN_WRAPPED_WORD_COUNT || BROKEN_WORD_END.test(line);
  const minFill = SENTENCE_END.test(line) ? MIN_SENTENCE_END_LINE_FILL : MIN_LINE_FILL;
  return isProse && line.length >= maxLength * minFill;
}

function appendLine(text: string, line: string): string {
  if (endsWithUnspacedScript(text)) return text + line;
  if (!BROKEN_WORD_END.test(text.slice(-2))) return `${text} ${line}`;
  // The hyphen of "Franco-German" or "COVID-19" belongs to the word.
  return startsWithUpperCaseOrDigit(line) ? text + line : text.slice(0, -1) + line;
}

function joinParagraph(paragraph: string): string {
  const lines = paragraph.split('\n').map((line) => line.trimEnd());
  const maxLength = Math.max(...lines.map((line) => line.length));
  const wrappedFlags = lines.map((line, index) => isWrapped(line, lines[index + 1], maxLength));
  const hasBrokenSentence = lines.some(
    (line, index) =>
      wrappedFlags[index] &&
      !SENTENCE_END.test(line) &&
      !startsWithUpperCaseOrDigit(lines[index + 1] ?? ''),
  );
  if (!hasBrokenSentence) return paragraph;
  return lines.reduce((text, line, index) =>
    wrappedFlags[index - 1] ? appendLine(text, line.trimStart()) : `${text}\n${line}`,
  );
}

/** Removes the line breaks of hard wrapping. Returns null when `text` has none. */
export function joinWrappedLines(text: string): string | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const normalisedText = text.replace(/\r\n?/g, '\n');
  const joinedText = normalisedText.split(PARAGRAPH_SEPARATOR).map(joinParagraph).join('');
  return joinedText === normalisedText ? null : joinedText;
}
