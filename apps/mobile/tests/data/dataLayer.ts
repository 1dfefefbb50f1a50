/** Runs the stores, sync and SQL without any screen. */

import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError, type ApiErrorCode } from '../../src/api/errors';
import type { Account } from '../../src/api/types';
import { getDatabase } from '../../src/database/connection';
import { TABLE_NAMES } from '../../src/database/records';
import { registerServices } from '../../src/services/registry';
import type { Services } from '../../src/services/types';
import { useGlossaryStore } from '../../src/stores/glossaryStore';
import { useHistoryStore } from '../../src/stores/historyStore';
import { usePresetStore } from '../../src/stores/presetStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { startData } from '../../src/stores/startData';
import { combineCleanups } from '../../src/utils/cleanups';
import { installFakeApi, type FakeApi, type FakeRequest } from '../fakes/api';
import { createFakeDatabase } from '../fakes/database';
import { createFakeFiles } from '../fakes/files';
import { buildAccount, buildJob } from '../fakes/fixtures';
import { createFakeNetwork } from '../fakes/network';
import { createFakeSecureStorage } from '../fakes/secureStorage';
import { FakeSyncServer, type SyncPushRequest } from '../fakes/syncServer';
import { resetStores } from '../support/zustandMock';

export const ana = buildAccount();
export const ben = buildAccount({ id: 'user-ben', email: 'ben@example.com' });

type StartFeature = () => (() => void) | Promise<() => void>;

let stopData = () => {};

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => {
  stopData();
  jest.useRealTimers();
});

export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

export function failRoute(api: FakeApi, route: string, code: ApiErrorCode, status?: number) {
  api.on(route, () => Promise.reject(new ApiError(code, { status })));
}

/** A user's session token is their id. */
export async function signIn(user: Account) {
  await useSessionStore.getState().startSession({ sessionToken: user.id, user });
  await advanceTime();
}

/** `startFeature` starts further stores, on a restart too, and returns their cleanup. */
export async function startDataLayer(user?: Account, startFeature?: StartFeature) {
  const api = installFakeApi();
  const [anaServer, benServer] = [new FakeSyncServer(), new FakeSyncServer()];
  const network = createFakeNetwork();
  const database = createFakeDatabase();
  const secureStorage = createFakeSecureStorage(user && { sessionToken: user.id, user });
  const services: Partial<Services> = {
    apiUrl: 'https://api.tutti.test',
    database,
    files: createFakeFiles(),
    network,
    secureStorage,
  };
  registerServices(services as Services);

  function serveSync() {
    const getServer = ({ headers }: FakeRequest) =>
      headers.Authorization === `Bearer ${ben.id}` ? benServer : anaServer;
    api.on<SyncPushRequest>('POST /sync/push', (request) =>
      getServer(request).pushChanges(request.body, String(request.headers['X-Install-Id'])),
    );
    api.on('GET /sync/pull', (request) =>
      getServer(request).pullPage(Number(request.query.afterRevision)),
    );
  }

  async function restartApp() {
    stopData();
    resetStores();
    stopData = await startData();
    if (startFeature) stopData = combineCleanups(stopData, await startFeature());
    await advanceTime();
  }

  serveSync();
  await AsyncStorage.clear();
  await restartApp();
  return { api, anaServer, benServer, network, secureStorage, serveSync, restartApp };
}

/** Saves a job, a preset and a glossary term that all have `text`. */
export async function saveOneOfEachKind(text: string) {
  const userId = useSessionStore.getState().user?.id ?? null;
  await useHistoryStore.getState().saveJob(buildJob({ sourceText: text, userId }));
  await usePresetStore.getState().savePreset({ name: text, langs: ['es'] });
  await useGlossaryStore.getState().saveTerm({ term: text, translations: {} });
  await advanceTime();
}

/** Returns the text of every job, preset and glossary term that the user can see. */
export async function getVisibleTexts() {
  const entries = await useHistoryStore.getState().listEntries({ limit: 1_000 });
  return [
    ...entries.map((entry) => entry.data.sourceText),
    ...usePresetStore.getState().presets.map((preset) => preset.name),
    ...useGlossaryStore.getState().terms.map((entry) => entry.term),
  ];
}

/** Counts hidden rows and tombstones too. */
export async function countStoredRows() {
  const selects = Object.values(TABLE_NAMES).map((table) => `SELECT id FROM ${table}`);
  return (await getDatabase().getAllAsync(selects.join(' UNION ALL '), [])).length;
}
