import fc from 'fast-check';

import { countCharacters } from '../../src/utils/characters';
import { searchLanguages } from '../../src/utils/languages';
import { joinWrappedLines } from '../../src/utils/lineJoining';
import { foldForSearch } from '../../src/utils/searchFolding';

test('the character count is the number of code points', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(countCharacters(text)).toBe([...text].length);
    }),
  );
});

describe('joinWrappedLines', () => {
  test.each([
    [
      'a hyphenated word',
      'The parcel will be deliv-\nered to the front\ndesk.',
      'The parcel will be delivered to the front desk.',
    ],
    [
      'Windows line endings',
      'Please leave the keys at the \r\nfront desk.',
      'Please leave the keys at the front desk.',
    ],
    [
      'a compound name',
      'They have just signed the new Franco-\nGerman treaty on trade and\ntravel.',
      'They have just signed the new Franco-German treaty on trade and travel.',
    ],
    [
      'two paragraphs',
      'Dear Ana,\n\nPlease leave the keys at the\nfront desk.\n',
      'Dear Ana,\n\nPlease leave the keys at the front desk.\n',
    ],
    [
      'a wrapped list item',
      '- bring the keys to the\n  front desk\n- sign the form',
      '- bring the keys to the front desk\n- sign the form',
    ],
    [
      'Japanese',
      'お荷物は明日の午前中にフロントへお\n届けします。',
      'お荷物は明日の午前中にフロントへお届けします。',
    ],
  ])('joins %s', (_description, text, expected) => {
    expect(joinWrappedLines(text)).toBe(expected);
  });

  test.each([
    ['a list', 'Bring:\n- milk\n- eggs\n\nThanks'],
    ['a list without bullets', 'milk\nbrown bread\neggs'],
    ['an address', 'Ana Silva\n12 Rue de la Paix\n75002 Paris'],
    ['a poem', 'The rain is on the roof\nAnd we are warm inside'],
    ['one sentence a line', 'We land at six tonight.\nMeet us at gate four.'],
    ['empty text', ''],
  ])('leaves %s alone', (_description, text) => {
    expect(joinWrappedLines(text)).toBeNull();
  });

  test('removes only whitespace and hyphens', () => {
    const removeSeparators = (text: string) => text.replace(/[\s-]/g, '');
    const unit = fc.constantFrom('one two ', 'Three', '-', '.', '\n', '\r\n', '駅', '😀');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 60, size: 'max' }), (text) => {
        expect(removeSeparators(joinWrappedLines(text) ?? text)).toBe(removeSeparators(text));
      }),
    );
  });
});

test.each([
  ['SPAN', 'es'],
  ['espanol', 'es'],
  ['日本', 'ja'],
  ['de', 'de'],
  ['maori', 'mi'],
  ['tieng viet', 'vi'],
  ['zh-hant', 'zh-Hant'],
  ['traditional chinese', 'zh-Hant'],
])('the language search for "%s" lists %s first', (query, expectedCode) => {
  expect(searchLanguages(query)[0]?.code).toBe(expectedCode);
});

test.each(['がっこう', 'किताब', 'ที่นี่', '한국어'])(
  'folding keeps the marks that form the letters of %s',
  (text) => {
    expect(foldForSearch(text)).toBe(text);
  },
);
