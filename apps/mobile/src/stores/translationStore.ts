import { create } from 'zustand';

import { translationApi } from '../api/translation';
import type { EngineOutput, Schemas, TranslationJob } from '../api/types';
import { createId } from '../utils/ids';
import { applyOutput, findResult, mergeJobs, upsertResult } from '../utils/jobResults';
import { recordFinishedJob } from './adStore';
import { selectInput, type ComposerInput, useComposerStore } from './composerStore';
import { useGlossaryStore } from './glossaryStore';
import { useHistoryStore } from './historyStore';
import { useSpeechStore } from './speechStore';
import { showToast } from './toastStore';
import { useUsageStore } from './usageStore';

export type Draft = Pick<Schemas['DraftEvent'], 'engine' | 'text'>;

interface OpenJob {
  /** The job on the Translate screen, with the results that have arrived so far. */
  job: TranslationJob | null;
  /** By target language. */
  drafts: Record<string, Draft>;
  isSending: boolean;
  isInHistory: boolean;
  /** Why the latest request got no job back. */
  requestError: unknown;
}

interface TranslationState extends OpenJob {
  /** Sends the composer's input. Never rejects: a failure sets `requestError`. */
  translateInput: () => Promise<void>;
  retryJob: () => Promise<void>;
  /** Shows a stored job and fills the composer with its input, without a request. */
  openJob: (job: TranslationJob) => void;
  closeJob: () => void;
  toggleFavourite: () => Promise<void>;
  selectOutput: (targetLang: string, output: EngineOutput) => Promise<void>;
}

const NO_JOB: OpenJob = {
  job: null,
  drafts: {},
  isSending: false,
  isInHistory: false,
  requestError: null,
};

let pendingRequests = new AbortController();

export const useTranslationStore = create<TranslationState>()((set, get) => ({
  ...NO_JOB,

  async translateInput() {
    const input = selectInput(useComposerStore.getState());
    if (isResend(input)) return get().retryJob();

    const pendingJob = createPendingJob(input);
    useSpeechStore.getState().stopSpeaking();
    set({ ...NO_JOB, job: pendingJob });
    await sendJob(pendingJob);
  },

  async retryJob() {
    const { job, isSending } = get();
    if (job && !isSending) await sendJob(job);
  },

  openJob(job) {
    replaceInput(selectInput(job), 'Replaced the text you had typed');
    if (job.id !== get().job?.id) set({ ...NO_JOB, job, isInHistory: true });
  },

  closeJob: () => set(NO_JOB),

  async toggleFavourite() {
    const { job } = get();
    if (job) await editJob(job, { ...job, favourite: !job.favourite });
  },

  async selectOutput(targetLang, output) {
    const { job } = get();
    const result = findResult(job, targetLang);
    if (job && result) await editJob(job, upsertResult(job, applyOutput(result, output)));
  },
}));

/** Changes the composer, and offers Undo if that discards text which is not in History. */
export function replaceInput(changes: Partial<ComposerInput>, toastMessage: string): void {
  const { job, isInHistory } = useTranslationStore.getState();
  const composer = useComposerStore.getState();
  const safeTexts = [changes.sourceText, isInHistory ? job?.sourceText : ''];
  composer.updateInput(changes);
  if (composer.sourceText.trim() === '' || safeTexts.includes(composer.sourceText)) return;
  showToast(toastMessage, {
    action: { label: 'Undo', onPress: () => composer.updateInput(selectInput(composer)) },
  });
}

/** Keeps the responses that are still on their way out of History. */
export function cancelPendingJobs(): void {
  pendingRequests.abort();
  pendingRequests = new AbortController();
}

export function hasInput(job: TranslationJob | null, input: ComposerInput): boolean {
  return job !== null && JSON.stringify(selectInput(job)) === JSON.stringify(selectInput(input));
}

/** A resend keeps the job's id, so the server bills a double tap or a lost response only once. */
export function isResend(input: ComposerInput): boolean {
  const { job, isInHistory } = useTranslationStore.getState();
  return !isInHistory && hasInput(job, input);
}

function createPendingJob(input: ComposerInput): TranslationJob {
  return {
    ...input,
    id: createId(),
    userId: null,
    detectedLang: null,
    status: 'pending',
    favourite: false,
    createdAt: new Date().toISOString(),
    syncedAt: null,
    results: [],
  };
}

/** Returns null once another job has replaced `jobId` on the screen. */
function findOpenJob(jobId: string): TranslationJob | null {
  const { job } = useTranslationStore.getState();
  return job?.id === jobId ? job : null;
}

function updateOpenJob(jobId: string, changes: Partial<OpenJob>): void {
  if (findOpenJob(jobId)) useTranslationStore.setState(changes);
}

async function sendJob(sentJob: TranslationJob): Promise<void> {
  const jobId = sentJob.id;
  const wasInHistory = useTranslationStore.getState().isInHistory;
  const glossary = useGlossaryStore.getState().findTermsInText(sentJob.sourceText);
  updateOpenJob(jobId, { isSending: true, requestError: null });
  try {
    const request = { ...selectInput(sentJob), jobId, glossary };
    const response = await translationApi.translateText(request, pendingRequests.signal);
    const job = mergeJobs(findOpenJob(jobId) ?? sentJob, response);
    updateOpenJob(jobId, { job });
    if (job.status === 'failed') return;
    await storeJob(response, job);
    if (!wasInHistory) recordFinishedJob();
  } catch (requestError) {
    updateOpenJob(jobId, { requestError });
  } finally {
    updateOpenJob(jobId, { isSending: false, drafts: {} });
    void useUsageStore.getState().refreshUsage();
  }
}

/** Stores `response`, and then whatever `job` changes in it as an edit that syncs. */
async function storeJob(response: TranslationJob, job: TranslationJob): Promise<void> {
  const { saveJob, updateJob } = useHistoryStore.getState();
  try {
    await saveJob(job);
    if (JSON.stringify(job) !== JSON.stringify(response)) await updateJob(job);
    updateOpenJob(job.id, { isInHistory: true });
  } catch {
    showToast('This translation couldn’t be saved to History.', { kind: 'error' });
  }
}

async function editJob(job: TranslationJob, editedJob: TranslationJob): Promise<void> {
  useTranslationStore.setState({ job: editedJob });
  // sendJob stores the edit together with the response.
  if (job.status === 'pending') return;
  try {
    await useHistoryStore.getState().updateJob(editedJob);
  } catch {
    updateOpenJob(job.id, { job });
    showToast('That change couldn’t be saved. Try again.', { kind: 'error' });
  }
}
