import diffSequences from 'diff-sequences';

/** A Myers diff takes quadratic time on dissimilar input, so longer pairs are split first. */
const MAX_DIFF_TOKEN_COUNT = 120;
const ANCHOR_TOKEN_COUNT = 4;
const MAX_ANCHOR_ATTEMPT_COUNT = 60;

/** Encodes each distinct token as one UTF-16 code unit, so that a run of tokens is a substring. */
function encodeTokens(tokens: string[], codes: Map<string, string>): string {
  return tokens
    .map((token) => {
      const code = codes.get(token) ?? String.fromCharCode(codes.size);
      codes.set(token, code);
      return code;
    })
    .join('');
}

function findUniqueIndex(sequence: string, anchor: string): number {
  const index = sequence.indexOf(anchor);
  return index >= 0 && !sequence.includes(anchor, index + 1) ? index : -1;
}

/** Splits at a run of tokens that occurs once in each sequence, or else at both midpoints. */
function findSplitIndexes(sequence: string, reference: string): [number, number] {
  const middleIndex = Math.ceil(sequence.length / 2);
  const lastIndex = Math.min(
    middleIndex + MAX_ANCHOR_ATTEMPT_COUNT,
    sequence.length - ANCHOR_TOKEN_COUNT,
  );
  for (let index = middleIndex; index <= lastIndex; index += 1) {
    const anchor = sequence.slice(index, index + ANCHOR_TOKEN_COUNT);
    const referenceIndex = findUniqueIndex(reference, anchor);
    if (referenceIndex >= 0 && findUniqueIndex(sequence, anchor) >= 0) {
      return [index, referenceIndex];
    }
  }
  return [middleIndex, Math.ceil(reference.length / 2)];
}

function alignSequences(sequence: string, reference: string): boolean[] {
  if (sequence.length + reference.length > MAX_DIFF_TOKEN_COUNT) {
    const [index, referenceIndex] = findSplitIndexes(sequence, reference);
    return alignSequences(sequence.slice(0, index), reference.slice(0, referenceIndex)).concat(
      alignSequences(sequence.slice(index), reference.slice(referenceIndex)),
    );
  }
  const matchFlags = new Array<boolean>(sequence.length).fill(false);
  diffSequences(
    sequence.length,
    reference.length,
    (index, referenceIndex) => sequence.charCodeAt(index) === reference.charCodeAt(referenceIndex),
    (matchCount, index) => matchFlags.fill(true, index, index + matchCount),
  );
  return matchFlags;
}

/** Returns, for each of `tokens`, whether it has a counterpart in `referenceTokens`. */
export function alignTokens(tokens: string[], referenceTokens: string[]): boolean[] {
  const codes = new Map<string, string>();
  return alignSequences(encodeTokens(tokens, codes), encodeTokens(referenceTokens, codes));
}
