/** Operations on everything that one owner has on the device. */

import type { Database } from '../services/database/types';
import { countRows, GUEST_OWNER_ID, TABLE_NAMES, type RecordKind } from './records';
import { runInTransaction } from './transaction';

const RECORD_TABLES = Object.values(TABLE_NAMES);
const OWNED_TABLES = [...RECORD_TABLES, 'sync_state'];

export interface RecordCounts {
  jobCount: number;
  presetCount: number;
  termCount: number;
}

export async function countGuestRecords(database: Database): Promise<RecordCounts> {
  const countKind = (kind: RecordKind) =>
    countRows(database, kind, 'owner_id = ?', [GUEST_OWNER_ID]);
  return {
    jobCount: await countKind('job'),
    presetCount: await countKind('preset'),
    termCount: await countKind('glossary_term'),
  };
}

/**
 * Gives the guest's records to `ownerId`, whose next sync uploads them. The transfer counts as an
 * edit, because the server discards edits that precede the account's last data deletion.
 */
export function transferGuestRecords(database: Database, ownerId: string): Promise<void> {
  return runInTransaction(database, async () => {
    for (const table of RECORD_TABLES) {
      const sql = `UPDATE ${table} SET owner_id = ?, edited_at = ? WHERE owner_id = ?`;
      await database.runAsync(sql, [ownerId, new Date().toISOString(), GUEST_OWNER_ID]);
    }
  });
}

/** Leaves no tombstones, so the server keeps its copy. */
export function eraseOwnerData(database: Database, ownerId: string): Promise<void> {
  return runInTransaction(database, async () => {
    for (const table of OWNED_TABLES) {
      await database.runAsync(`DELETE FROM ${table} WHERE owner_id = ?`, [ownerId]);
    }
  });
}

/** Keeps only what the server lacks. The owner's next sync downloads the rest again. */
export function eraseSyncedData(database: Database, ownerId: string): Promise<void> {
  return runInTransaction(database, async () => {
    await database.runAsync('DELETE FROM sync_state WHERE owner_id = ?', [ownerId]);
    for (const table of RECORD_TABLES) {
      const sql = `DELETE FROM ${table} WHERE owner_id = ? AND sync_status = 'synced'`;
      await database.runAsync(sql, [ownerId]);
    }
  });
}

export function eraseAllData(database: Database): Promise<void> {
  return runInTransaction(database, async () => {
    for (const table of OWNED_TABLES) await database.runAsync(`DELETE FROM ${table}`, []);
  });
}
