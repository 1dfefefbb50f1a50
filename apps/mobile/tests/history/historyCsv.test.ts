import { parse } from 'papaparse';

import type { TranslationJob } from '../../src/api/types';
import { formatCsvHeader, formatCsvRows, type CsvFormat } from '../../src/utils/historyCsv';
import { buildJob, buildResult } from '../fakes/fixtures';

function parseRows(job: TranslationJob, csvFormat: CsvFormat = 'spreadsheet') {
  const options = { delimiter: ',', comments: '#', skipEmptyLines: true };
  return parse<string[]>(formatCsvRows([job], csvFormat), options).data;
}

describe('spreadsheet', () => {
  test('starts with the byte order mark that makes Excel read UTF-8', () => {
    expect(formatCsvHeader('spreadsheet')).toBe(
      '\uFEFFText,Translation,Pronunciation,From,To,Favourite,Date\r\n',
    );
  });

  test('has one row per translation', () => {
    const job = buildJob({
      sourceText: 'Thanks',
      favourite: true,
      createdAt: new Date(2027, 0, 8, 9, 38).toISOString(),
      results: [
        buildResult({ targetLang: 'ja', combinedText: 'ありがとう', pronunciation: 'arigatō' }),
        buildResult({ targetLang: 'ar', combinedText: 'شكرًا' }),
        buildResult({ targetLang: 'it', combinedText: '', chosenEngine: 'none' }),
      ],
    });
    expect(parseRows(job)).toEqual([
      ['Thanks', 'ありがとう', 'arigatō', 'English', 'Japanese', 'Yes', '2027-01-08 09:38'],
      ['Thanks', 'شكرًا', '', 'English', 'Arabic', 'Yes', '2027-01-08 09:38'],
    ]);
  });

  test.each(['Bring:\n- milk\n- eggs\n\nThanks', 'The "R&D" room, 🎉', '#1 fan'])(
    'keeps %j in one cell',
    (sourceText) => {
      expect(parseRows(buildJob({ sourceText }))[0]?.[0]).toBe(sourceText);
    },
  );

  test.each(['=1+1', '=SUM(A1)\nsecond line', ' =1', '+44 20', '-2+3', '@cmd', '\tA1', '＝1'])(
    'keeps %j from being a formula',
    (text) => {
      const [row] = parseRows(buildJob({ sourceText: text, translations: { es: text } }));
      expect(row?.slice(0, 2)).toEqual([`'${text}`, `'${text}`]);
    },
  );
});

describe('Anki', () => {
  test('declares the separator and has no row of headings', () => {
    expect(formatCsvHeader('anki')).toBe('#separator:Comma\r\n#html:true\r\n#tags column:3\r\n');
  });

  test('gives each language of a job a different front', () => {
    const rows = parseRows(buildJob({ translations: { es: 'Hola', fr: 'Salut' } }), 'anki');
    expect(new Set(rows.map(([front]) => front)).size).toBe(2);
  });

  test('keeps markup, line breaks and a leading = as text', () => {
    const [row] = parseRows(buildJob({ translations: { es: '=<b>R&D</b>\nsala' } }), 'anki');
    expect(row?.[1]).toBe('<div dir="auto">=&lt;b&gt;R&amp;D&lt;/b&gt;<br>sala</div>');
  });
});
