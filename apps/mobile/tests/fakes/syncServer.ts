import { ApiError } from '../../src/api/errors';
import type { Schemas, SyncChange, SyncPage, SyncPushResult } from '../../src/api/types';

export type SyncPushRequest = Schemas['SyncPushRequest'];

interface ServerRecord {
  change: SyncChange;
  revision: number;
  installId: string;
}

/** One account on the server, with the conflict rule of `POST /sync/push`. */
export class FakeSyncServer {
  pageSize = 500;
  getTime = () => Date.now();
  /** A push that holds one of these ids fails validation as a whole. */
  readonly invalidIds = new Set<string>();
  private readonly records = new Map<string, ServerRecord>();
  private revision = 0;

  pushChanges({ sentAt, changes }: SyncPushRequest, installId: string): SyncPushResult {
    if (changes.some(({ id }) => this.invalidIds.has(id))) {
      throw new ApiError('invalid_request', { status: 422 });
    }
    const now = this.getTime();
    const previousRevision = this.revision;
    const newerChanges: SyncChange[] = [];
    for (const change of changes) {
      const editTime = Math.min(now, Date.parse(change.editedAt) + now - Date.parse(sentAt));
      const stored = this.records.get(change.id);
      if (
        stored &&
        stored.installId !== installId &&
        Date.parse(stored.change.editedAt) > editTime
      ) {
        newerChanges.push(stored.change);
      } else {
        this.storeChange({ ...change, editedAt: new Date(editTime).toISOString() }, installId);
      }
    }
    return { newerChanges, rejectedIds: [], previousRevision, revision: this.revision };
  }

  pullPage(afterRevision: number): SyncPage {
    const newer = [...this.records.values()]
      .filter(({ revision }) => revision > afterRevision)
      .sort((first, second) => first.revision - second.revision);
    const page = newer.slice(0, this.pageSize);
    return {
      changes: page.map(({ change }) => change),
      revision: page.at(-1)?.revision ?? afterRevision,
      hasMore: newer.length > page.length,
    };
  }

  storeChange(change: SyncChange, installId = 'other-device'): void {
    this.revision += 1;
    this.records.set(change.id, { change, installId, revision: this.revision });
  }

  /** Returns the data of every record that is not deleted, by id. */
  getLiveData(): Record<string, unknown> {
    const changes = [...this.records.values()].map(({ change }) => change);
    return Object.fromEntries(changes.filter(({ data }) => data).map(({ id, data }) => [id, data]));
  }
}
