import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

const KIBIBYTE = 1024;
const MEBIBYTE = 1024 * KIBIBYTE;

const numberFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 1 });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Returns, for example, "1 page" or "2,000 characters". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns, for example, "Spanish, French and German". */
export function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function formatFileSize(byteCount: number): string {
  return byteCount < MEBIBYTE
    ? `${formatNumber(Math.ceil(byteCount / KIBIBYTE))} KB`
    : `${formatNumber(byteCount / MEBIBYTE)} MB`;
}

/** Returns, for example, "just now", "5 min ago", "yesterday" or "4 Jan". */
export function formatRelativeTime(timestamp: string): string {
  const minuteCount = differenceInMinutes(Date.now(), timestamp);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (isToday(timestamp)) return `${formatCount(Math.floor(minuteCount / 60), 'hour')} ago`;
  if (isYesterday(timestamp)) return 'yesterday';
  return format(timestamp, isThisYear(timestamp) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns, for example, "4 January 2027". */
export function formatDate(timestamp: string): string {
  return format(timestamp, 'd MMMM yyyy');
}
