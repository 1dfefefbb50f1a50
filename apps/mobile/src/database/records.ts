/** What the three synced tables share: their row format and the statement that writes it. */

import type { GlossaryTerm, SyncChange, TargetPreset, TranslationJob } from '../api/types';
import type { Database, SqlValue } from '../services/database/types';
import { foldForSearch } from '../utils/searchFolding';

export interface RecordData {
  job: TranslationJob;
  preset: TargetPreset;
  glossary_term: GlossaryTerm;
}

export type RecordKind = keyof RecordData;

/** A `rejected` record stays on the device, but the server refused to store it. */
export type SyncStatus = 'pending' | 'synced' | 'rejected';

export interface StoredRecord<Kind extends RecordKind> {
  id: string;
  ownerId: string;
  syncStatus: SyncStatus;
  data: RecordData[Kind];
}

/** Owns what is made while signed out. Its records stay `pending` until an account adopts them. */
export const GUEST_OWNER_ID = 'guest';

/** Matches the guest's rows and those of the owner that is bound to its parameter. */
export const IS_VISIBLE = `owner_id IN (?, '${GUEST_OWNER_ID}')`;

export const RECORD_KINDS: readonly RecordKind[] = ['preset', 'glossary_term', 'job'];

export const TABLE_NAMES: Record<RecordKind, string> = {
  job: 'jobs',
  preset: 'presets',
  glossary_term: 'glossary_terms',
};

/** `clauses` is the SQL after the table name. It must exclude tombstones. */
export async function selectRecords<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  clauses: string,
  parameters: SqlValue[],
): Promise<StoredRecord<Kind>[]> {
  const rows = await database.getAllAsync<Omit<StoredRecord<Kind>, 'data'> & { data: string }>(
    `SELECT id, owner_id AS ownerId, sync_status AS syncStatus, data
     FROM ${TABLE_NAMES[kind]} ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, data: JSON.parse(row.data) as RecordData[Kind] }));
}

export async function countRows(
  database: Database,
  kind: RecordKind,
  condition: string,
  parameters: SqlValue[],
): Promise<number> {
  const [row] = await database.getAllAsync<{ count: number }>(
    `SELECT COUNT(*) AS count FROM ${TABLE_NAMES[kind]} WHERE ${condition}`,
    parameters,
  );
  return row?.count ?? 0;
}

function buildTimelineColumns(job: TranslationJob | null): Record<string, SqlValue> {
  if (!job) return { created_at: null, favourite: null, search_text: null };
  const texts = [job.sourceText, ...job.results.map((result) => result.combinedText)];
  return {
    created_at: Date.parse(job.createdAt),
    favourite: Number(job.favourite),
    search_text: foldForSearch(texts.join('\n')),
  };
}

interface UpsertOptions {
  ownerId: string;
  /** `pending` for a local edit, `synced` for the server's version. */
  syncStatus: 'pending' | 'synced';
}

/**
 * Writes changes of one kind in one statement and returns the count of written rows. The server's
 * version never replaces a pending edit: the next push lets the server decide between them.
 */
export async function upsertRows(
  database: Database,
  kind: RecordKind,
  changes: SyncChange[],
  { ownerId, syncStatus }: UpsertOptions,
): Promise<number> {
  const rows = changes.map((change) => ({
    id: change.id,
    owner_id: ownerId,
    edited_at: change.editedAt,
    sync_status: syncStatus,
    data: change.data && JSON.stringify(change.data),
    ...(change.kind === 'job' && buildTimelineColumns(change.data)),
  }));
  if (!rows[0]) return 0;

  const columns = Object.keys(rows[0]);
  const placeholders = `(${columns.map(() => '?').join()})`;
  const result = await database.runAsync(
    `INSERT INTO ${TABLE_NAMES[kind]} (${columns.join()})
     VALUES ${rows.map(() => placeholders).join()}
     ON CONFLICT (id) DO UPDATE
     SET edit_count = edit_count + 1, ${columns.map((name) => `${name} = excluded.${name}`).join()}
     WHERE excluded.sync_status = 'pending' OR sync_status != 'pending'`,
    rows.flatMap((row) => Object.values(row)),
  );
  return result.changes;
}

/** Deletes the tombstones that the server has already seen or never will. */
export async function pruneTombstones(database: Database, kind: RecordKind): Promise<void> {
  // A job's tombstone is found by `created_at`, which is indexed.
  const isTombstone = kind === 'job' ? 'created_at IS NULL' : 'data IS NULL';
  await database.runAsync(
    `DELETE FROM ${TABLE_NAMES[kind]}
     WHERE ${isTombstone} AND (sync_status != 'pending' OR owner_id = ?)`,
    [GUEST_OWNER_ID],
  );
}
