const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const PAIRED_OR_LONE_SURROGATE = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Counts Unicode code points, as the server does. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

/** Replaces each lone surrogate, such as half of a cut emoji, with U+FFFD. The server refuses them. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(PAIRED_OR_LONE_SURROGATE, (match) => (match.length === 2 ? match : '\uFFFD'));
}
