import type { TranslationJob } from '../api/types';
import type { Database, SqlValue } from '../services/database/types';
import { splitSearchTerms } from '../utils/searchTerms';
import { IS_VISIBLE, pruneTombstones, selectRecords, type StoredRecord } from './records';
import { runInTransaction } from './transaction';

export type HistoryEntry = StoredRecord<'job'>;

export interface HistoryQuery {
  ownerId: string;
  limit: number;
  searchText?: string;
  favouritesOnly?: boolean;
  /** The last job of the previous page. */
  after?: TranslationJob;
}

/** Returns one page of jobs, newest first. */
export function listHistory(database: Database, query: HistoryQuery): Promise<HistoryEntry[]> {
  const conditions = ['created_at IS NOT NULL', IS_VISIBLE];
  const parameters: SqlValue[] = [query.ownerId];
  if (query.favouritesOnly) conditions.push('favourite');
  if (query.after) {
    conditions.push('(created_at, id) < (?, ?)');
    parameters.push(Date.parse(query.after.createdAt), query.after.id);
  }
  for (const searchTerm of splitSearchTerms(query.searchText ?? '')) {
    conditions.push('instr(search_text, ?)');
    parameters.push(searchTerm);
  }
  return selectRecords(
    database,
    'job',
    `INDEXED BY jobs_by_time WHERE ${conditions.join(' AND ')}
     ORDER BY created_at DESC, id DESC LIMIT ?`,
    [...parameters, query.limit],
  );
}

export function clearHistory(
  database: Database,
  { ownerId, keepFavourites }: { ownerId: string; keepFavourites: boolean },
): Promise<void> {
  return runInTransaction(database, async () => {
    await database.runAsync(
      `UPDATE jobs
       SET data = NULL, created_at = NULL, favourite = NULL, search_text = NULL,
           sync_status = 'pending', edit_count = edit_count + 1, edited_at = ?
       WHERE ${IS_VISIBLE} AND created_at IS NOT NULL AND NOT (favourite AND ?)`,
      [new Date().toISOString(), ownerId, Number(keepFavourites)],
    );
    await pruneTombstones(database, 'job');
  });
}
