/** Devices that run the app's real sync code and SQL against one fake server. */

import { ApiError, hasErrorCode } from '../../src/api/errors';
import type { SyncApi } from '../../src/api/sync';
import { clearHistory } from '../../src/database/historyRepository';
import { listRecords, writeRecord } from '../../src/database/recordRepository';
import { RECORD_KINDS, type RecordData, type RecordKind } from '../../src/database/records';
import type { Database } from '../../src/services/database/types';
import { syncRecords } from '../../src/sync/syncRecords';
import { buildJob } from '../fakes/fixtures';
import { FakeSyncServer } from '../fakes/syncServer';

export const OWNER_ID = 'user-ana';

export interface Device {
  installId: string;
  database: Database;
  clockSkewMs: number;
}

export interface Edit {
  kind: RecordKind;
  recordIndex: number;
  isDeletion: boolean;
}

/** What happens to one request. An Edit is made on the device while the request is in flight. */
export type RequestOutcome = 'ok' | 'request_lost' | 'response_lost' | Edit;

function buildData(kind: RecordKind, id: string, text: string): RecordData[RecordKind] {
  if (kind === 'job') return buildJob({ id, sourceText: text });
  return kind === 'preset' ? { name: text, langs: ['es'] } : { term: text, translations: {} };
}

export async function getDeviceData({ database }: Device): Promise<Record<string, unknown>> {
  const lists = await Promise.all(
    RECORD_KINDS.map((kind) => listRecords(database, kind, OWNER_ID)),
  );
  return Object.fromEntries(lists.flat().map(({ id, data }) => [id, data]));
}

export class Simulation {
  readonly server = new FakeSyncServer();
  /** The outcome of applying every edit in the order of true time. */
  readonly expectedData = new Map<string, unknown>();
  private trueTime = Date.UTC(2027, 0, 1);

  constructor() {
    this.server.pageSize = 2;
    this.server.getTime = () => this.trueTime;
  }

  async editRecord(device: Device, { kind, recordIndex, isDeletion }: Edit): Promise<void> {
    this.advanceTime(device);
    const id = `${kind}-${recordIndex}`;
    const data = isDeletion ? null : buildData(kind, id, `Edited at ${this.trueTime}`);
    await writeRecord(device.database, kind, { id, data, ownerId: OWNER_ID });
    if (data) this.expectedData.set(id, data);
    else this.expectedData.delete(id);
  }

  async clearHistory(device: Device): Promise<void> {
    this.advanceTime(device);
    const jobs = await listRecords(device.database, 'job', OWNER_ID);
    await clearHistory(device.database, { ownerId: OWNER_ID, keepFavourites: false });
    jobs.forEach(({ id }) => this.expectedData.delete(id));
  }

  /** Requests past the end of `outcomes` succeed. */
  async syncDevice(device: Device, outcomes: RequestOutcome[] = []): Promise<void> {
    const api = this.createApi(device, [...outcomes]);
    const { signal } = new AbortController();
    try {
      await syncRecords({ database: device.database, api, ownerId: OWNER_ID, signal });
    } catch (error) {
      if (!hasErrorCode(error, 'offline', 'timeout')) throw error;
    }
  }

  private createApi(device: Device, outcomes: RequestOutcome[]): SyncApi {
    const sendRequest = async <Response>(handleRequest: () => Response) => {
      this.advanceTime(device);
      const outcome = outcomes.shift() ?? 'ok';
      if (outcome === 'request_lost') throw new ApiError('offline');
      const response = handleRequest();
      if (outcome === 'response_lost') throw new ApiError('timeout');
      if (outcome !== 'ok') await this.editRecord(device, outcome);
      return response;
    };
    return {
      pushChanges: (changes) =>
        sendRequest(() =>
          this.server.pushChanges({ sentAt: new Date().toISOString(), changes }, device.installId),
        ),
      pullPage: (afterRevision) => sendRequest(() => this.server.pullPage(afterRevision)),
    };
  }

  /** Moves true time on, and sets the system clock to what `device` believes. */
  private advanceTime(device: Device): void {
    this.trueTime += 1_000;
    jest.setSystemTime(this.trueTime + device.clockSkewMs);
  }
}
