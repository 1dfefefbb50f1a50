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

interface PendingChange {
  change: SyncChange;
  /** Identifies the pushed version, so that an edit made during the push stays pending. */
  editCount: number;
}

export interface PushBatch {
  kind: RecordKind;
  pendingChanges: PendingChange[];
}

interface SyncState {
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

/** A device that was up to date before its push has no need to pull the pushed records. */
async function skipPushedRevisions(
  database: Database,
  ownerId: string,
  { previousRevision, revision }: SyncPushResult,
): Promise<void> {
  const state = await getSyncState(database, ownerId);
  if (state.revision !== previousRevision) return;
  await writeSyncState(database, ownerId, { revision, syncedAt: null });
}

async function markPushedVersions(
  database: Database,
  { kind, pendingChanges }: PushBatch,
  rejectedIds: string[],
): Promise<void> {
  const rows = pendingChanges.map(({ change: { id }, editCount }) => [
    id,
    editCount,
    rejectedIds.includes(id) ? 'rejected' : 'synced',
  ]);
  await database.runAsync(
    `WITH pushed (id, edit_count, sync_status) AS (VALUES ${rows.map(() => '(?, ?, ?)').join()})
     UPDATE ${TABLE_NAMES[kind]} AS record SET sync_status = pushed.sync_status
     FROM pushed WHERE record.id = pushed.id AND record.edit_count = pushed.edit_count`,
    rows.flat(),
  );
}

/** Marks the pushed versions as synced or rejected, and stores the server's newer versions. */
export function applyPushResult(
  database: Database,
  ownerId: string,
  batch: PushBatch,
  result: SyncPushResult,
): Promise<RecordKind[]> {
  return runInTransaction(database, async () => {
    await markPushedVersions(database, batch, result.rejectedIds);
    await skipPushedRevisions(database, ownerId, result);
    return upsertServerChanges(database, ownerId, result.newerChanges);
  });
}

export function rejectBatch(database: Database, batch: PushBatch): Promise<void> {
  const rejectedIds = batch.pendingChanges.map(({ change }) => change.id);
  return runInTransaction(database, () => markPushedVersions(database, batch, rejectedIds));
}

export function applyPulledPage(
  database: Database,
  ownerId: string,
  page: SyncPage,
): Promise<RecordKind[]> {
  return runInTransaction(database, async () => {
    const syncedAt = page.hasMore ? null : new Date().toISOString();
    await writeSyncState(database, ownerId, { revision: page.revision, syncedAt });
    return upsertServerChanges(database, ownerId, page.changes);
  });
}

/** A null `syncedAt` keeps the stored one. */
async function writeSyncState(
  database: Database,
  ownerId: string,
  { revision, syncedAt }: SyncState,
): Promise<void> {
  await database.runAsync(
    `INSERT INTO sync_state (owner_id, revision, synced_at) VALUES (?, ?, ?)
     ON CONFLICT (owner_id) DO UPDATE
     SET revision = excluded.revision, synced_at = ifnull(excluded.synced_at, synced_at)`,
    [ownerId, revision, syncedAt],
  );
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
