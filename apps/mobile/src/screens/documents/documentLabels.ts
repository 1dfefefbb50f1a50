import { getDocumentFormat } from '../../utils/documentFiles';
import { formatCount, formatList } from '../../utils/formatting';

/** Joins the details that are known, as in "English · 8 pages". */
export function joinDetails(...details: (string | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Returns null until the server has counted the pages. */
export function formatPageCount(pageCount: number): string | null {
  return pageCount > 0 ? formatCount(pageCount, 'page') : null;
}

export function getFormatLabel(fileName: string, mimeType: string): string | undefined {
  const format = getDocumentFormat(fileName, mimeType);
  return format && { pdf: 'PDF', docx: 'Word' }[format];
}

/** Returns, for example, "Page 2" or "Pages 2–4 and 7". `pageNumbers` is in ascending order. */
export function formatPageRanges(pageNumbers: readonly number[]): string {
  const starts = pageNumbers.filter((pageNumber) => !pageNumbers.includes(pageNumber - 1));
  const ends = pageNumbers.filter((pageNumber) => !pageNumbers.includes(pageNumber + 1));
  const ranges = starts.map((start, index) =>
    start === ends[index] ? `${start}` : `${start}–${ends[index]}`,
  );
  return `${pageNumbers.length === 1 ? 'Page' : 'Pages'} ${formatList(ranges)}`;
}

/** Adds a zero-width space after each underscore, so that a long name wraps between its words. */
export function addBreakOpportunities(fileName: string): string {
  return fileName.replaceAll('_', '_\u200B');
}
