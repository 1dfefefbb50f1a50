/** The record operations of the stores, for the current owner. */

import { getDatabase } from '../database/connection';
import {
  findRecord,
  listRecords,
  writeRecord,
  type RecordEdit,
} from '../database/recordRepository';
import type { RecordData, RecordKind, StoredRecord } from '../database/records';
import { localEdits, reloadStores } from './recordEvents';
import { getOwnerId, useSessionStore } from './sessionStore';

/** Restores a deleted record, unless the user has signed out or erased their data since. */
export type UndoDeletion = () => Promise<void>;

export function findLocalRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string,
): Promise<StoredRecord<Kind> | null> {
  return findRecord(getDatabase(), kind, getOwnerId(), id);
}

export async function listLocalRecords<Kind extends RecordKind>(
  kind: Kind,
): Promise<(RecordData[Kind] & { id: string })[]> {
  const records = await listRecords(getDatabase(), kind, getOwnerId());
  return records.map(({ id, data }) => ({ ...data, id }));
}

export async function publishLocalEdit(kind: RecordKind): Promise<void> {
  await reloadStores([kind]);
  localEdits.emit();
}

export async function commitEdit<Kind extends RecordKind>(
  kind: Kind,
  edit: RecordEdit<Kind>,
): Promise<void> {
  await writeRecord(getDatabase(), kind, edit);
  await publishLocalEdit(kind);
}

/** An existing record keeps its owner, so editing a guest's record doesn't upload it. */
export async function saveLocalRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string,
  data: RecordData[Kind],
): Promise<void> {
  const currentOwnerId = getOwnerId();
  const stored = await findLocalRecord(kind, id);
  await commitEdit(kind, { id, data, ownerId: stored?.ownerId ?? currentOwnerId });
}

export async function deleteLocalRecord(kind: RecordKind, id: string): Promise<UndoDeletion> {
  const { clearCount } = useSessionStore.getState();
  const stored = await findLocalRecord(kind, id);
  if (stored) await commitEdit(kind, { ...stored, data: null });
  return async () => {
    const wasDataCleared = useSessionStore.getState().clearCount !== clearCount;
    if (stored && !wasDataCleared) await commitEdit(kind, stored);
  };
}
