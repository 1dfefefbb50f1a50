/**
 * One sync of one account: push the local edits, then pull the pages after the stored revision.
 * The server alone decides conflicts. Every step can be repeated, so a failure loses nothing.
 */

import { ApiError, hasErrorCode } from '../api/errors';
import { inputLimits } from '../api/generated/catalog';
import type { SyncApi } from '../api/sync';
import type { SyncChange, SyncPage, SyncPushResult } from '../api/types';
import { RECORD_KINDS, type RecordKind } from '../database/records';
import {
  applyPulledPage,
  applyPushResult,
  getSyncState,
  listPendingChanges,
  rejectBatch,
  type PushBatch,
} from '../database/syncRepository';
import type { Database } from '../services/database/types';

const BATCH_LIMITS = {
  maxChangeCount: inputLimits.maxSyncPushChangeCount,
  // Far below the server's size limit, so that a batch beats its timeout on a slow connection.
  maxCharacterCount: 500_000,
};

export interface SyncContext {
  database: Database;
  api: SyncApi;
  ownerId: string;
  /** Once it is aborted, the sync sends no request and starts no write. */
  signal: AbortSignal;
  onRecordsChanged?: (kinds: RecordKind[]) => Promise<void>;
}

// React Native's AbortSignal has no throwIfAborted.
function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new ApiError('cancelled');
}

/** Resolves to null when the server refuses the content of `changes`. */
async function sendChanges(
  { api, signal }: SyncContext,
  changes: SyncChange[],
): Promise<SyncPushResult | null> {
  throwIfAborted(signal);
  try {
    return await api.pushChanges(changes, signal);
  } catch (error) {
    if (hasErrorCode(error, 'invalid_request', 'request_too_large')) return null;
    throw error;
  }
}

/** The server refuses a whole batch for one invalid record, so bisect a refused batch. */
async function pushBatch(context: SyncContext, batch: PushBatch): Promise<void> {
  const { database, ownerId, signal } = context;
  const { kind, pendingChanges } = batch;
  const changes = pendingChanges.map(({ change }) => change);
  const result = await sendChanges(context, changes);
  throwIfAborted(signal);
  if (result) {
    const changedKinds = await applyPushResult(database, ownerId, batch, result);
    await context.onRecordsChanged?.(changedKinds);
  } else if (changes.length === 1) {
    await rejectBatch(database, batch);
    await context.onRecordsChanged?.([kind]);
  } else {
    const middleIndex = Math.ceil(changes.length / 2);
    await pushBatch(context, { kind, pendingChanges: pendingChanges.slice(0, middleIndex) });
    await pushBatch(context, { kind, pendingChanges: pendingChanges.slice(middleIndex) });
  }
}

async function pushPendingChanges(context: SyncContext, kind: RecordKind): Promise<void> {
  const { database, ownerId } = context;
  for (;;) {
    const pendingChanges = await listPendingChanges(database, kind, ownerId, BATCH_LIMITS);
    if (pendingChanges.length === 0) return;
    await pushBatch(context, { kind, pendingChanges });
  }
}

async function storePage(context: SyncContext, page: SyncPage): Promise<void> {
  throwIfAborted(context.signal);
  const changedKinds = await applyPulledPage(context.database, context.ownerId, page);
  await context.onRecordsChanged?.(changedKinds);
}

/** Each page is stored while the next one downloads. */
async function pullChanges(context: SyncContext): Promise<void> {
  const { database, api, ownerId, signal } = context;
  const { revision } = await getSyncState(database, ownerId);
  let page = await api.pullPage(revision, signal);
  while (page.hasMore) {
    [page] = await Promise.all([api.pullPage(page.revision, signal), storePage(context, page)]);
  }
  await storePage(context, page);
}

export async function syncRecords(context: SyncContext): Promise<void> {
  for (const kind of RECORD_KINDS) await pushPendingChanges(context, kind);
  await pullChanges(context);
}
