import type { SyncChange, SyncPage, SyncPushResult } from '../api/types';
import type { Database } from '../services/database/types';
import {
  countRows,
  pruneTombstones,
  RECORD_KINDS,
  TABLE_NAMES,
  upsertRows,
  type RecordKind,
} from './records';
import { runInTransaction } from './transaction';

export interface PendingChange {
  change: SyncChange;
  /** Identifies the pushed version, so that an edit made during the push stays pending. */
  editCount: number;
}

export interface SyncState {
  revision: number;
  /** When a pull last reached the final page. */
  syncedAt: string | null;
}

interface BatchLimits {
  maxChangeCount: number;
  maxCharacterCount: number;
}

interface PendingRow {
  id: string;
  editedAt: string;
  editCount: number;
  data: string | null;
}

/** Returns the next batch to push. It ends with the record that reaches `maxCharacterCount`. */
export async function listPendingChanges(
  database: Database,
  kind: RecordKind,
  ownerId: string,
  limits: BatchLimits,
): Promise<PendingChange[]> {
  const rows = await database.getAllAsync<PendingRow>(
    `WITH candidates AS (
       SELECT id, ifnull(length(data), 0) AS size FROM ${TABLE_NAMES[kind]}
       WHERE owner_id = ? AND sync_status = 'pending' LIMIT ?
     ), offsets AS (SELECT id, SUM(size) OVER (ORDER BY id) - size AS start FROM candidates)
     SELECT id, edited_at AS editedAt, edit_count AS editCount, data
     FROM offsets JOIN ${TABLE_NAMES[kind]} USING (id) WHERE start < ?`,
    [ownerId, limits.maxChangeCount, limits.maxCharacterCount],
  );
  return rows.map(({ id, editedAt, editCount, data }) => ({
    change: { kind, id, editedAt, data: data === null ? null : JSON.parse(data) } as SyncChange,
    editCount,
  }));
}

/** Returns the kinds of which a row was written. */
async function upsertServerChanges(
  database: Database,
  ownerId: string,
  changes: SyncChange[],
): Promise<RecordKind[]> {
  const changedKinds: RecordKind[] = [];
  for (const kind of RECORD_KINDS) {
    const changesOfKind = changes.filter((change) => change.kind === kind);
    const options = { ownerId, syncStatus: 'synced' } as const;
    if ((await upsertRows(database, kind, changesOfKind, options)) > 0) changedKinds.push(kind);
    await pruneTombstones(database, kind);
  }
  return changedKinds;
}

export function applyServerChange(
  database: Database,
  ownerId: string,
  change: SyncChange,
): Promise<RecordKind[]> {
  return runInTransaction(database, () => upsertServerChanges(database, ownerId, [change]));
}

/** Marks the pushed versions as synced or rejected, and stores the server's newer versions. */
export function applyPushResult(
  database: Database,
  ownerId: string,
  batch: { kind: RecordKind; pendingChanges: PendingChange[] },
  result: SyncPushResult,
): Promise<RecordKind[]> {
  const rows = batch.pendingChanges.map(({ change: { id }, editCount }) => [
    id,
    editCount,
    result.rejectedIds.includes(id) ? 'rejected' : 'synced',
  ]);
  return runInTransaction(database, async () => {
    await database.runAsync(
      `WITH pushed (id, edit_count, sync_status) AS (VALUES ${rows.map(() => '(?, ?, ?)').join()})
       UPDATE ${TABLE_NAMES[batch.kind]} AS record SET sync_status = pushed.sync_status
       FROM pushed WHERE record.id = pushed.id AND record.edit_count = pushed.edit_count`,
      rows.flat(),
    );
    return upsertServerChanges(database, ownerId, result.newerChanges);
  });
}

export function applyPulledPage(
  database: Database,
  ownerId: string,
  page: SyncPage,
): Promise<RecordKind[]> {
  return runInTransaction(database, async () => {
    await database.runAsync(
      `INSERT INTO sync_state (owner_id, revision, synced_at) VALUES (?, ?, ?)
       ON CONFLICT (owner_id) DO UPDATE
       SET revision = excluded.revision, synced_at = ifnull(excluded.synced_at, synced_at)`,
      [ownerId, page.revision, page.hasMore ? null : new Date().toISOString()],
    );
    return upsertServerChanges(database, ownerId, page.changes);
  });
}

export async function getSyncState(database: Database, ownerId: string): Promise<SyncState> {
  const [state] = await database.getAllAsync<SyncState>(
    'SELECT revision, synced_at AS syncedAt FROM sync_state WHERE owner_id = ?',
    [ownerId],
  );
  return state ?? { revision: 0, syncedAt: null };
}

export async function countUnsyncedChanges(database: Database, ownerId: string): Promise<number> {
  const condition = `owner_id = ? AND sync_status != 'synced'`;
  let total = 0;
  for (const kind of RECORD_KINDS) total += await countRows(database, kind, condition, [ownerId]);
  return total;
}

/** Makes rejected records pending again, since a newer server may accept them. */
export function requeueRejectedChanges(database: Database, ownerId: string): Promise<void> {
  return runInTransaction(database, async () => {
    for (const table of Object.values(TABLE_NAMES)) {
      await database.runAsync(
        `UPDATE ${table} SET sync_status = 'pending' WHERE owner_id = ? AND sync_status = 'rejected'`,
        [ownerId],
      );
    }
  });
}
