import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { alignTokens } from './tokenAlignment';

export interface DiffSpan {
  text: string;
  isDifferent: boolean;
}

/** ISO 15924 codes of the scripts that put no spaces between words. */
const UNSPACED_SCRIPTS = new Set(['Hans', 'Hant', 'Jpan', 'Khmr', 'Laoo', 'Mymr', 'Thai', 'Tibt']);

/** A word with its inner punctuation (`Peut-on`, `3.50`), or one punctuation mark. */
const WORD_TOKEN_PATTERN = /[^\s\p{P}]+(?:\p{P}[^\s\p{P}]+)*|\p{P}\p{M}*/gu;

function splitTokens(text: string, script: string): string[] {
  if (UNSPACED_SCRIPTS.has(script)) {
    return [...splitGraphemes(text)].filter((grapheme) => grapheme.trim() !== '');
  }
  return text.match(WORD_TOKEN_PATTERN) ?? [];
}

function appendSpan(spans: DiffSpan[], text: string, isDifferent: boolean): void {
  const lastSpan = spans[spans.length - 1];
  if (lastSpan?.isDifferent === isDifferent) lastSpan.text += text;
  else if (text) spans.push({ text, isDifferent });
}

/** Splits `text` into spans that concatenate to it, marking those that `referenceText` lacks. */
export function computeDiffSpans(text: string, referenceText: string, script: string): DiffSpan[] {
  const tokens = splitTokens(text, script);
  const matchFlags = alignTokens(tokens, splitTokens(referenceText, script));
  const spans: DiffSpan[] = [];
  let offset = 0;
  tokens.forEach((token, index) => {
    const tokenOffset = text.indexOf(token, offset);
    const whitespace = text.slice(offset, tokenOffset);
    const isDifferent = !matchFlags[index];
    const continuesDifference = isDifferent && matchFlags[index - 1] === false;
    appendSpan(spans, whitespace, continuesDifference && !whitespace.includes('\n'));
    appendSpan(spans, token, isDifferent);
    offset = tokenOffset + token.length;
  });
  appendSpan(spans, text.slice(offset), false);
  return spans;
}
