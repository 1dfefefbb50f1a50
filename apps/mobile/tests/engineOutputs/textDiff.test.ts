import { assert, constantFrom, property, string } from 'fast-check';

import { computeExcerptSpans } from '../../src/screens/engineOutputs/excerpt';
import { computeDiffSpans, type DiffSpan } from '../../src/screens/engineOutputs/textDiff';

const joinSpans = (spans: DiffSpan[]) => spans.map(({ text }) => text).join('');

function getDifferences(text: string, referenceText: string, script = 'Latn') {
  return computeDiffSpans(text, referenceText, script)
    .filter(({ isDifferent }) => isDifferent)
    .map((span) => span.text);
}

const buildWords = (prefix: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${prefix}${index}`).join(' ');

test.each([
  [
    'one word',
    'Latn',
    'Pouvons-nous reporter l’appel ?',
    'Pouvons-nous déplacer l’appel ?',
    ['reporter'],
  ],
  [
    'adjacent words as one span',
    'Latn',
    'Peut-on décaler l’appel ?',
    'Pouvons-nous déplacer l’appel ?',
    ['Peut-on décaler'],
  ],
  ['punctuation without its word', 'Latn', 'Hola, Ana!', 'Hola, Ana.', ['!']],
  ['nothing for different spacing', 'Latn', 'Où est\u00A0la gare ?', 'Où est la gare?', []],
  ['each line separately', 'Latn', 'leche\nhuevos', 'pan', ['leche', 'huevos']],
  ['an Arabic word', 'Arab', 'أين تقع المحطة؟', 'أين المحطة؟', ['تقع']],
  ['a Korean word', 'Kore', '역은 어디입니까?', '역은 어디예요?', ['어디입니까']],
  ['Chinese characters', 'Hans', '火车站在哪儿？', '车站在哪里？', ['火', '儿']],
  ['a Thai consonant with its vowel and tone mark', 'Thai', 'ที่ไหน', 'ทีไหน', ['ที่']],
  ['a character outside the basic plane', 'Jpan', '𠮷田です', '𠮟田です', ['𠮷']],
  ['a whole emoji sequence', 'Jpan', '家族👨‍👩‍👧です', '家族👨‍👩‍👦です', ['👨‍👩‍👧']],
])('marks %s', (_description, script, text, referenceText, expectedDifferences) => {
  expect(getDifferences(text, referenceText, script)).toEqual(expectedDifferences);
});

test('stays aligned after a long passage that only one text has', () => {
  const sharedText = buildWords('shared', 1000);
  const addedText = buildWords('added', 400);
  expect(getDifferences(`${addedText} ${sharedText}`, sharedText)).toEqual([addedText]);
});

test('marks nothing when the text only omits a long passage', () => {
  const sharedText = buildWords('shared', 1000);
  expect(getDifferences(sharedText, `${buildWords('omitted', 400)} ${sharedText}`)).toEqual([]);
});

test('marks only the change in a long text that repeats one sentence', () => {
  const differences = getDifferences(
    '駅はどちらですか。'.repeat(1000),
    '駅はどこですか。'.repeat(1000),
    'Jpan',
  );
  expect(new Set(differences)).toEqual(new Set(['ちら']));
});

test('the spans always concatenate to the text', () => {
  const anyText = string({ unit: 'binary', maxLength: 300, size: 'max' });
  assert(
    property(anyText, anyText, constantFrom('Latn', 'Thai'), (text, referenceText, script) => {
      expect(joinSpans(computeDiffSpans(text, referenceText, script))).toBe(text);
    }),
    { seed: 1 },
  );
});

test.each([
  ['a word', 'estación ', /^(estación )+estación…$/],
  ['a grapheme cluster', 'a👨‍👩‍👧', /^(a👨‍👩‍👧)+a?…$/u],
])('an excerpt does not end inside %s', (_description, unit, expectedPattern) => {
  const text = unit.repeat(200);
  expect(joinSpans(computeExcerptSpans(text, text, 'Latn'))).toMatch(expectedPattern);
});
