import { create } from 'zustand';

import type { TranslationJob } from '../api/types';
import { getDatabase } from '../database/connection';
import {
  clearHistory,
  listHistory,
  type HistoryEntry,
  type HistoryQuery,
} from '../database/historyRepository';
import { GUEST_OWNER_ID } from '../database/records';
import { applyServerChange } from '../database/syncRepository';
import {
  commitEdit,
  deleteLocalRecord,
  findLocalRecord,
  publishLocalEdit,
  type UndoDeletion,
} from './localRecords';
import { reloadStores } from './recordEvents';
import { getOwnerId } from './sessionStore';

export type { HistoryEntry };

interface HistoryState {
  /** Increases whenever the stored jobs change, by a local edit or by sync. */
  changeCount: number;
  listEntries: (query: Omit<HistoryQuery, 'ownerId'>) => Promise<HistoryEntry[]>;
  getJob: (jobId: string) => Promise<TranslationJob | null>;
  /** Stores a response of `POST /translate`, unless it failed. Keeps the stored favourite. */
  saveJob: (job: TranslationJob, requestedAt?: string) => Promise<void>;
  /** Stores the user's edit of a job. Does nothing if the job is not in History. */
  updateJob: (job: TranslationJob) => Promise<void>;
  setFavourite: (jobId: string, favourite: boolean) => Promise<void>;
  deleteJob: (jobId: string) => Promise<UndoDeletion>;
  clearHistory: (options: { keepFavourites: boolean }) => Promise<void>;
}

async function patchJob(jobId: string, patch: Partial<TranslationJob>): Promise<void> {
  const stored = await findLocalRecord('job', jobId);
  if (stored) await commitEdit('job', { ...stored, data: { ...stored.data, ...patch } });
}

export const useHistoryStore = create<HistoryState>()(() => ({
  changeCount: 0,

  listEntries: (query) => listHistory(getDatabase(), { ...query, ownerId: getOwnerId() }),

  getJob: async (jobId) => (await findLocalRecord('job', jobId))?.data ?? null,

  async saveJob(job, requestedAt) {
    const { id, userId } = job;
    const stored = await findLocalRecord('job', id);
    const hasOwnerSignedOut = userId !== null && userId !== getOwnerId();
    if (job.status === 'failed' || hasOwnerSignedOut) return;

    const data = { ...job, favourite: stored?.data.favourite ?? job.favourite };
    if (userId === null || stored?.syncStatus === 'pending') {
      await commitEdit('job', { id, data, ownerId: userId ?? stored?.ownerId ?? GUEST_OWNER_ID });
    } else if (job.syncedAt === null) {
      // Dating the upload by the request lets a deletion on another device since then win.
      await commitEdit('job', { id, data, ownerId: userId, editedAt: requestedAt });
    } else {
      // The server stored this job while translating it, so there is nothing to push.
      const change = { kind: 'job', id, data, editedAt: job.createdAt } as const;
      await reloadStores(await applyServerChange(getDatabase(), userId, change));
    }
  },

  updateJob: (job) => patchJob(job.id, job),

  setFavourite: (jobId, favourite) => patchJob(jobId, { favourite }),

  deleteJob: (jobId) => deleteLocalRecord('job', jobId),

  async clearHistory({ keepFavourites }) {
    await clearHistory(getDatabase(), { ownerId: getOwnerId(), keepFavourites });
    await publishLocalEdit('job');
  },
}));

export function markHistoryChanged(): void {
  useHistoryStore.setState(({ changeCount }) => ({ changeCount: changeCount + 1 }));
}
