import { format } from 'date-fns/format';

import type { TranslationJob } from '../api/types';
import { getServices } from '../services/registry';
import { formatCsvHeader, formatCsvRows, type CsvFormat } from '../utils/historyCsv';
import { useHistoryStore } from './historyStore';

const EXPORT_PAGE_SIZE = 200;

interface ExportOptions {
  csvFormat: CsvFormat;
  favouritesOnly: boolean;
}

async function buildCsv({ csvFormat, favouritesOnly }: ExportOptions): Promise<string> {
  const { listEntries } = useHistoryStore.getState();
  const chunks = [formatCsvHeader(csvFormat)];
  let jobs: TranslationJob[] = [];
  do {
    const entries = await listEntries({
      favouritesOnly,
      limit: EXPORT_PAGE_SIZE,
      after: jobs.at(-1),
    });
    jobs = entries.map((entry) => entry.data);
    chunks.push(formatCsvRows(jobs, csvFormat));
  } while (jobs.length === EXPORT_PAGE_SIZE);
  return chunks.join('');
}

/** Opens the share sheet with a CSV file of the history. */
export async function exportHistory(options: ExportOptions): Promise<void> {
  const subject = options.favouritesOnly ? 'favourites' : 'history';
  const suffix = options.csvFormat === 'anki' ? ' for Anki' : '';
  await getServices().files.shareTextFile({
    fileName: `Tutti ${subject} ${format(Date.now(), 'yyyy-MM-dd')}${suffix}.csv`,
    mimeType: 'text/csv',
    text: await buildCsv(options),
  });
}
