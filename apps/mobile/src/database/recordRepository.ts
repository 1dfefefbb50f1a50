/** Reads and local edits of jobs, presets and glossary terms. */

import type { SyncChange } from '../api/types';
import type { Database } from '../services/database/types';
import {
  IS_VISIBLE,
  pruneTombstones,
  selectRecords,
  upsertRows,
  type RecordData,
  type RecordKind,
  type StoredRecord,
} from './records';
import { runInTransaction } from './transaction';

export interface RecordEdit<Kind extends RecordKind> {
  id: string;
  ownerId: string;
  /** Null deletes the record. */
  data: RecordData[Kind] | null;
  /** Defaults to now. */
  editedAt?: string;
}

export function listRecords<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  ownerId: string,
): Promise<StoredRecord<Kind>[]> {
  return selectRecords(database, kind, `WHERE ${IS_VISIBLE} AND data IS NOT NULL`, [ownerId]);
}

export async function findRecord<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  ownerId: string,
  id: string,
): Promise<StoredRecord<Kind> | null> {
  const clauses = `WHERE id = ? AND ${IS_VISIBLE} AND data IS NOT NULL`;
  const [record] = await selectRecords(database, kind, clauses, [id, ownerId]);
  return record ?? null;
}

/** Stores a local edit, which the next sync of its owner pushes. */
export function writeRecord<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  { id, ownerId, data, editedAt = new Date().toISOString() }: RecordEdit<Kind>,
): Promise<void> {
  const change = { kind, id, data, editedAt } as SyncChange;
  return runInTransaction(database, async () => {
    await upsertRows(database, kind, [change], { ownerId, syncStatus: 'pending' });
    await pruneTombstones(database, kind);
  });
}
