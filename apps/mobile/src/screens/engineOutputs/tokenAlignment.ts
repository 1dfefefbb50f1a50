import diffSequences from 'diff-sequences';

/** A Myers diff takes quadratic time on dissimilar input, so longer pairs are split first. */
const MAX_DIFF_PAIR_COUNT = 80 * 80;
/** An anchor is a run of tokens that both sequences have. A longer one is less often a coincidence. */
const ANCHOR_LENGTHS = [12, 6, 3];
const MAX_ANCHOR_OFFSET = 60;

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

/** Returns -1 when `sequence` does not contain `anchor`. */
function findNearestIndex(sequence: string, anchor: string, expectedIndex: number): number {
  const previousIndex = sequence.lastIndexOf(anchor, expectedIndex);
  const nextIndex = sequence.indexOf(anchor, expectedIndex);
  if (previousIndex < 0 || nextIndex < 0) return Math.max(previousIndex, nextIndex);
  return expectedIndex - previousIndex < nextIndex - expectedIndex ? previousIndex : nextIndex;
}

/** Splits at an anchor near the middle of `sequence`, or without one at both midpoints. */
function findSplitIndexes(sequence: string, reference: string): [number, number] {
  const middleIndex = Math.ceil(sequence.length / 2);
  for (const anchorLength of ANCHOR_LENGTHS) {
    const lastIndex = Math.min(middleIndex + MAX_ANCHOR_OFFSET, sequence.length - anchorLength);
    for (let index = middleIndex; index <= lastIndex; index += 1) {
      const anchor = sequence.slice(index, index + anchorLength);
      const expectedIndex = Math.round((index * reference.length) / sequence.length);
      const referenceIndex = findNearestIndex(reference, anchor, expectedIndex);
      if (referenceIndex >= 0) return [index, referenceIndex];
    }
  }
  return [middleIndex, Math.ceil(reference.length / 2)];
}

function alignSequences(sequence: string, reference: string): boolean[] {
  if (sequence.length * reference.length > MAX_DIFF_PAIR_COUNT) {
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
