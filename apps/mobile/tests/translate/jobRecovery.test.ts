import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TranslationJob } from '../../src/api/types';
import { useComposerStore } from '../../src/stores/composerStore';
import { useGlossaryStore } from '../../src/stores/glossaryStore';
import { useHistoryStore } from '../../src/stores/historyStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { startTranslation } from '../../src/stores/startTranslation';
import { useSyncStore } from '../../src/stores/syncStore';
import { useTranslationStore } from '../../src/stores/translationStore';
import { advanceTime, ana, failRoute, getVisibleTexts, startDataLayer } from '../data/dataLayer';
import type { FakeApi } from '../fakes/api';
import { buildJob, buildResult } from '../fakes/fixtures';
import type { FakeSyncServer } from '../fakes/syncServer';
import { answerJobs, deferJobs, getSentJobs, TRANSLATE_ROUTE } from '../fakes/translateRoute';

const getOpenJob = () => useTranslationStore.getState().job!;

const getStoredJob = ({ id }: TranslationJob) => useHistoryStore.getState().getJob(id);

/** Returns the job without waiting for its response. */
async function sendText(sourceText: string) {
  useComposerStore.getState().updateInput({ sourceText, targetLangs: ['es'] });
  void useTranslationStore.getState().translateInput();
  await advanceTime();
  return getOpenJob();
}

async function starFirstResult(api: FakeApi) {
  const jobId = getOpenJob().id;
  api.emitEvent({ type: 'result', jobId, detectedLang: 'en', result: buildResult() });
  await advanceTime();
  await useTranslationStore.getState().toggleFavourite();
}

async function deliverBySync(server: FakeSyncServer, { id, sourceText }: TranslationJob) {
  const data = buildJob({ id, sourceText, userId: ana.id });
  server.storeChange({ kind: 'job', id, editedAt: data.createdAt, data });
  await useSyncStore.getState().syncNow();
  await advanceTime();
}

describe('a job that is interrupted by a restart', () => {
  test('is not resent without the user', async () => {
    const { api, restartApp } = await startDataLayer(undefined, startTranslation);
    deferJobs(api);
    await sendText('Hello');
    await restartApp();
    expect(getSentJobs(api)).toHaveLength(1);
  });

  test('keeps its id, so that translating it again is free', async () => {
    const { api, restartApp } = await startDataLayer(undefined, startTranslation);
    deferJobs(api);
    await sendText('Hello');
    await restartApp();
    await sendText('Hello');
    const [firstRequest, secondRequest] = getSentJobs(api);
    expect(secondRequest).toEqual(firstRequest);
  });

  test('leaves no text on the device after sign-out', async () => {
    const { api, restartApp } = await startDataLayer(ana, startTranslation);
    deferJobs(api);
    await sendText('Private');
    await restartApp();
    await useSessionStore.getState().endSession();
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries)).not.toContain('Private');
  });
});

test.each<[string, (api: FakeApi) => void]>([
  ['answered', answerJobs],
  ['refused', (api) => failRoute(api, TRANSLATE_ROUTE, 'limit_exceeded', 402)],
])('a job that the server %s is not reopened after a restart', async (_outcome, configureApi) => {
  const { api, restartApp } = await startDataLayer(undefined, startTranslation);
  configureApi(api);
  await sendText('Hello');
  await restartApp();
  expect(getOpenJob()).toBeNull();
});

describe('a lost response', () => {
  test('is replaced by the copy that sync delivers', async () => {
    const { api, anaServer } = await startDataLayer(ana, startTranslation);
    failRoute(api, TRANSLATE_ROUTE, 'timeout');
    await deliverBySync(anaServer, await sendText('Hello'));
    expect(useTranslationStore.getState()).toMatchObject({
      job: { status: 'done' },
      requestError: null,
    });
  });

  test('keeps the star that was set on the first result', async () => {
    const { api, anaServer } = await startDataLayer(ana, startTranslation);
    const requests = deferJobs(api);
    const job = await sendText('Hello');
    await starFirstResult(api);
    await deliverBySync(anaServer, job);
    await requests[0]!.loseResponse();
    await advanceTime();
    expect(anaServer.getLiveData()[job.id]).toMatchObject({ favourite: true });
  });

  test('is retried with the same glossary, which the server does not bill again', async () => {
    const { api } = await startDataLayer(undefined, startTranslation);
    failRoute(api, TRANSLATE_ROUTE, 'timeout');
    await sendText('Hello');
    await useGlossaryStore.getState().saveTerm({ term: 'Hello', translations: {} });
    await useTranslationStore.getState().retryJob();
    expect(getSentJobs(api)[1]?.glossary).toEqual([]);
  });
});

test('Translate after a failure applies a term that was added since', async () => {
  const { api } = await startDataLayer(undefined, startTranslation);
  failRoute(api, TRANSLATE_ROUTE, 'timeout');
  await sendText('Hello');
  await useGlossaryStore.getState().saveTerm({ term: 'Hello', translations: {} });
  await sendText('Hello');
  expect(getSentJobs(api)[1]?.glossary).toHaveLength(1);
});

test('a star is kept when another job replaces its job before the response', async () => {
  const { api } = await startDataLayer(undefined, startTranslation);
  const requests = deferJobs(api);
  const job = await sendText('red wine');
  await starFirstResult(api);
  await sendText('water');
  await requests[0]!.sendResponse();
  expect(await getStoredJob(job)).toMatchObject({ favourite: true });
});

test('a response does not undo a deletion on another device during the request', async () => {
  const { api, anaServer } = await startDataLayer(ana, startTranslation);
  const requests = deferJobs(api);
  const { id } = await sendText('Private');
  await advanceTime(1_000);
  anaServer.storeChange({ kind: 'job', id, editedAt: new Date().toISOString(), data: null });
  await advanceTime(1_000);
  await requests[0]!.sendResponse({ userId: ana.id, syncedAt: null });
  await advanceTime();
  expect(anaServer.getLiveData()).toEqual({});
});

test('half of an emoji is sent as a replacement character', async () => {
  const { api } = await startDataLayer(undefined, startTranslation);
  await sendText('We landed 🎉 \uD83C');
  expect(getSentJobs(api)[0]?.sourceText).toBe('We landed 🎉 \uFFFD');
});

describe('the Retry of a History entry', () => {
  async function startRetry() {
    const { api } = await startDataLayer(undefined, startTranslation);
    answerJobs(api, { createdAt: '2026-05-01T09:00:00Z' });
    const job = await sendText('Hello');
    const requests = deferJobs(api);
    void useTranslationStore.getState().retryJob();
    return { job, sendResponse: requests[0]!.sendResponse };
  }

  test('does not bring back an entry that was deleted meanwhile', async () => {
    const { job, sendResponse } = await startRetry();
    await useHistoryStore.getState().deleteJob(job.id);
    await sendResponse();
    expect(await getVisibleTexts()).toEqual([]);
  });

  test('keeps a star that was set in History meanwhile', async () => {
    const { job, sendResponse } = await startRetry();
    await useHistoryStore.getState().setFavourite(job.id, true);
    await sendResponse();
    expect(await getStoredJob(job)).toMatchObject({ favourite: true });
  });

  test('keeps the entry’s date', async () => {
    const { job, sendResponse } = await startRetry();
    await sendResponse();
    expect(await getStoredJob(job)).toMatchObject({ createdAt: job.createdAt });
  });
});
