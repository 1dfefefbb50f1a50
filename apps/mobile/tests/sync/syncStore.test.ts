import { AppState } from 'react-native';

import type { SyncChange, SyncPage, TranslationJob } from '../../src/api/types';
import { useHistoryStore } from '../../src/stores/historyStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { useSyncStore } from '../../src/stores/syncStore';
import {
  advanceTime,
  ana,
  ben,
  countStoredRows,
  failRoute,
  getVisibleTexts,
  saveOneOfEachKind,
  signIn,
  startDataLayer,
} from '../data/dataLayer';
import { buildJob } from '../fakes/fixtures';
import type { FakeSyncServer, SyncPushRequest } from '../fakes/syncServer';

function buildJobChange(job: TranslationJob): SyncChange {
  return { kind: 'job', id: job.id, editedAt: job.createdAt, data: job };
}

function getLiveIds(server: FakeSyncServer) {
  return Object.keys(server.getLiveData());
}

async function saveJobs(jobs: TranslationJob[]) {
  for (const job of jobs) await useHistoryStore.getState().saveJob(job);
  await advanceTime();
}

describe('triggers', () => {
  test('a local edit is pushed at once', async () => {
    const { anaServer } = await startDataLayer(ana);
    await saveOneOfEachKind('Lisbon');
    expect(getLiveIds(anaServer)).toHaveLength(3);
  });

  test('edits made offline are pushed on reconnect', async () => {
    const { anaServer, network } = await startDataLayer(ana);
    network.setConnected(false);
    await saveOneOfEachKind('Lisbon');
    expect(getLiveIds(anaServer)).toHaveLength(0);

    network.setConnected(true);
    await advanceTime();
    expect(getLiveIds(anaServer)).toHaveLength(3);
  });

  test.each(['sync_changed', 'ready'] as const)('a %s event starts a pull', async (type) => {
    const { api, anaServer } = await startDataLayer(ana);
    anaServer.storeChange(buildJobChange(buildJob({ sourceText: 'Remote' })));
    api.emitEvent({ type });
    await advanceTime();
    expect(await getVisibleTexts()).toEqual(['Remote']);
  });

  test('returning to the foreground starts a pull', async () => {
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    const { anaServer } = await startDataLayer(ana);
    anaServer.storeChange(buildJobChange(buildJob({ sourceText: 'Remote' })));
    addListener.mock.calls.forEach(([, listener]) => listener('active'));
    await advanceTime();
    expect(await getVisibleTexts()).toEqual(['Remote']);
  });

  test('a failed sync is retried without any user action', async () => {
    const { api, anaServer, serveSync } = await startDataLayer(ana);
    failRoute(api, 'POST /sync/push', 'service_unavailable', 503);
    await saveOneOfEachKind('Lisbon');
    expect(useSyncStore.getState().status).toBe('failed');

    serveSync();
    await advanceTime(10_000);
    expect(getLiveIds(anaServer)).toHaveLength(3);
  });

  test('a job that the server stored while translating is not pushed back', async () => {
    const { api } = await startDataLayer(ana);
    await saveJobs([buildJob({ userId: ana.id, syncedAt: new Date().toISOString() })]);
    await useSyncStore.getState().syncNow();
    expect(api.getRequests('POST /sync/push')).toEqual([]);
  });
});

describe('transfer', () => {
  test('a pull follows every page', async () => {
    const { anaServer } = await startDataLayer();
    anaServer.pageSize = 2;
    for (let count = 0; count < 5; count += 1) anaServer.storeChange(buildJobChange(buildJob()));
    await signIn(ana);
    expect(await getVisibleTexts()).toHaveLength(5);
  });

  test('a pull after a restart resumes from the stored revision', async () => {
    const { api, restartApp } = await startDataLayer(ana);
    await saveOneOfEachKind('Lisbon');
    await restartApp();
    expect(api.getRequests('GET /sync/pull').at(-1)?.query).toEqual({ afterRevision: 3 });
  });

  test.each(['Bring:\n- milk\n- eggs\n\nThanks', 'We landed 🎉 Meet us at gate 4.'])(
    '%j is unchanged after a push and a pull',
    async (sourceText) => {
      await startDataLayer(ana);
      const job = buildJob({ sourceText, userId: ana.id, translations: { es: sourceText } });
      await saveJobs([job]);
      await useSessionStore.getState().endSession();
      await signIn(ana);
      expect(await useHistoryStore.getState().getJob(job.id)).toEqual(job);
    },
  );

  test('a device does not pull back what it pushed', async () => {
    const { anaServer } = await startDataLayer(ana);
    const pullPage = jest.spyOn(anaServer, 'pullPage');
    await saveOneOfEachKind('Lisbon');
    expect(pullPage.mock.results.flatMap(({ value }) => value.changes)).toEqual([]);
  });

  test('a push does not skip another device’s earlier change', async () => {
    const { anaServer } = await startDataLayer(ana);
    anaServer.storeChange(buildJobChange(buildJob({ sourceText: 'Remote' })));
    await saveJobs([buildJob({ userId: ana.id })]);
    expect(await getVisibleTexts()).toContain('Remote');
  });

  test('large jobs are pushed in several requests', async () => {
    const { api, network } = await startDataLayer(ana);
    network.setConnected(false);
    const translations = { es: 'a'.repeat(100_000) };
    await saveJobs([1, 2, 3].map(() => buildJob({ userId: ana.id, translations })));
    network.setConnected(true);
    await advanceTime();

    const requests = api.getRequests<SyncPushRequest>('POST /sync/push');
    expect(requests.map(({ body }) => body.changes.length)).toEqual([2, 1]);
  });

  test('undoing a synced deletion restores the job on the server', async () => {
    const { anaServer } = await startDataLayer(ana);
    await saveJobs([buildJob({ id: 'job', userId: ana.id })]);
    const undoDeletion = await useHistoryStore.getState().deleteJob('job');
    await advanceTime();
    expect(getLiveIds(anaServer)).toEqual([]);

    await undoDeletion();
    await advanceTime();
    expect(getLiveIds(anaServer)).toEqual(['job']);
  });
});

describe('an invalid record', () => {
  async function pushJobsWithInvalidOne() {
    const layer = await startDataLayer(ana);
    layer.anaServer.invalidIds.add('c');
    layer.network.setConnected(false);
    await saveJobs([...'abcde'].map((id) => buildJob({ id, userId: ana.id })));
    layer.network.setConnected(true);
    await advanceTime();
    return layer;
  }

  test('does not block the others', async () => {
    const { anaServer } = await pushJobsWithInvalidOne();
    expect(getLiveIds(anaServer).sort()).toEqual([...'abde']);
  });

  test('stays on the device and counts as unsynced', async () => {
    await pushJobsWithInvalidOne();
    expect(await useHistoryStore.getState().getJob('c')).not.toBeNull();
    expect(await useSyncStore.getState().countUnsyncedChanges()).toBe(1);
  });

  test('is pushed again after a restart', async () => {
    const { anaServer, restartApp } = await pushJobsWithInvalidOne();
    anaServer.invalidIds.clear();
    await restartApp();
    expect(getLiveIds(anaServer)).toContain('c');
  });
});

describe('ownership', () => {
  test('guest records stay on the device when the upload is declined', async () => {
    const { anaServer } = await startDataLayer();
    await saveOneOfEachKind('Guest');
    await signIn(ana);
    expect(getLiveIds(anaServer)).toEqual([]);

    await useSessionStore.getState().endSession();
    expect(await getVisibleTexts()).toEqual(['Guest', 'Guest', 'Guest']);
  });

  test('editing a guest record while signed in does not upload it', async () => {
    const { anaServer } = await startDataLayer();
    await saveJobs([buildJob({ id: 'job' })]);
    await signIn(ana);
    await useHistoryStore.getState().setFavourite('job', true);
    await advanceTime();
    expect(getLiveIds(anaServer)).toEqual([]);
  });

  test('guest records are uploaded on request', async () => {
    const { anaServer } = await startDataLayer();
    await saveOneOfEachKind('Guest');
    await signIn(ana);
    await useSyncStore.getState().uploadGuestRecords();
    await advanceTime();
    expect(getLiveIds(anaServer)).toHaveLength(3);
  });

  test('unsynced records neither show in nor upload to the next account', async () => {
    const { benServer, network } = await startDataLayer(ana);
    network.setConnected(false);
    await saveOneOfEachKind('Private');
    await signIn(ben);
    network.setConnected(true);
    await useSyncStore.getState().uploadGuestRecords();
    await advanceTime();

    expect(await getVisibleTexts()).toEqual([]);
    expect(getLiveIds(benServer)).toEqual([]);
  });

  test('a page that arrives after sign-out is not stored', async () => {
    const { api } = await startDataLayer();
    let sendPage: (page: SyncPage) => void = jest.fn();
    api.on('GET /sync/pull', () => new Promise((resolve) => (sendPage = resolve)));
    await signIn(ana);
    await useSessionStore.getState().endSession();
    sendPage({ changes: [buildJobChange(buildJob())], revision: 1, hasMore: false });
    await advanceTime();
    expect(await countStoredRows()).toBe(0);
  });

  test('a translation that arrives after sign-out is not stored', async () => {
    await startDataLayer(ana);
    await useSessionStore.getState().endSession();
    await saveJobs([buildJob({ userId: ana.id })]);
    expect(await countStoredRows()).toBe(0);
  });

  test('Undo after a data deletion restores nothing', async () => {
    await startDataLayer();
    await saveJobs([buildJob({ id: 'job' })]);
    const undoDeletion = await useHistoryStore.getState().deleteJob('job');
    await useSessionStore.getState().eraseLocalData();
    await undoDeletion();
    expect(await countStoredRows()).toBe(0);
  });
});
