/**
 * History as CSV, one row per translation. Excel and Anki need different files: Anki imports a
 * header row as a card, merges cards with the same front and guesses the separator from the text.
 */

import { format } from 'date-fns/format';
import { unparse } from 'papaparse';

import type { TranslationJob, TranslationResult } from '../api/types';
import { AUTO_DETECT, getLanguageName } from './languages';

export type CsvFormat = 'spreadsheet' | 'anki';

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
// Papa Parse's own pattern misses a formula in a cell with several lines.
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

const CSV_HEADERS: Record<CsvFormat, string> = {
  spreadsheet: `${BYTE_ORDER_MARK}Text,Translation,Pronunciation,From,To,Favourite,Date`,
  anki: ['#separator:Comma', '#html:true', '#tags column:3'].join(LINE_END),
};

function buildSpreadsheetRow(job: TranslationJob, result: TranslationResult): string[] {
  const sourceLang = job.sourceLang === AUTO_DETECT ? job.detectedLang : job.sourceLang;
  return [
    job.sourceText,
    result.combinedText,
    result.pronunciation ?? '',
    sourceLang ? getLanguageName(sourceLang) : '',
    getLanguageName(result.targetLang),
    job.favourite ? 'Yes' : 'No',
    format(job.createdAt, 'yyyy-MM-dd HH:mm'),
  ];
}

/** The element also keeps the cell from starting with a formula character. */
function formatHtmlBlock(text: string): string {
  const html = text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replace(/\r?\n/g, '<br>');
  return `<div dir="auto">${html}</div>`;
}

function buildAnkiRow(job: TranslationJob, result: TranslationResult): string[] {
  const front = [job.sourceText, `(${getLanguageName(result.targetLang)})`];
  const back = [result.combinedText, ...(result.pronunciation ? [result.pronunciation] : [])];
  const fields = [front, back].map((lines) => lines.map(formatHtmlBlock).join(''));
  return [...fields, `tutti::${result.targetLang}`];
}

export function formatCsvHeader(csvFormat: CsvFormat): string {
  return CSV_HEADERS[csvFormat] + LINE_END;
}

export function formatCsvRows(jobs: TranslationJob[], csvFormat: CsvFormat): string {
  const buildRow = csvFormat === 'anki' ? buildAnkiRow : buildSpreadsheetRow;
  const rows = jobs.flatMap((job) =>
    job.results
      .filter((result) => result.chosenEngine !== 'none')
      .map((result) => buildRow(job, result)),
  );
  if (rows.length === 0) return '';
  return (
    unparse(rows, { quotes: true, escapeFormulae: FORMULA_START, newline: LINE_END }) + LINE_END
  );
}
