import { create } from 'zustand';

import { translationApi } from '../api/translation';
import type { EngineOutput, GlossaryTerm, Schemas, TranslationJob } from '../api/types';
import { createId } from '../utils/ids';
import {
  applyOutput,
  areJobsEqual,
  findResult,
  mergeJobs,
  upsertResult,
} from '../utils/jobResults';
import { recordFinishedJob } from './adStore';
import { selectInput, type ComposerInput, useComposerStore } from './composerStore';
import { useGlossaryStore } from './glossaryStore';
import { useHistoryStore } from './historyStore';
import { useSpeechStore } from './speechStore';
import { showToast } from './toastStore';
import { useUsageStore } from './usageStore';

export type Draft = Pick<Schemas['DraftEvent'], 'engine' | 'text'>;

export interface OpenJob {
  /** The job on the Translate screen, with the results that have arrived so far. */
  job: TranslationJob | null;
  /** The terms of the latest request. The server bills a resend with other terms again. */
  sentGlossary: GlossaryTerm[] | null;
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
  sentGlossary: null,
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
    if (isResend(input)) {
      // Unlike Retry, Translate applies the current glossary.
      set({ sentGlossary: null });
      return get().retryJob();
    }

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
    const isAwaitingResponse = job.id === get().job?.id && get().isSending;
    if (!isAwaitingResponse) set({ ...NO_JOB, job, isInHistory: true });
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
  const { isInHistory: wasInHistory, sentGlossary } = useTranslationStore.getState();
  const glossary = sentGlossary ?? useGlossaryStore.getState().findTermsInText(sentJob.sourceText);
  // The user can edit the job's first results, and then open another job before the response.
  let shownJob = sentJob;
  const unsubscribe = useTranslationStore.subscribe(() => {
    shownJob = findOpenJob(jobId) ?? shownJob;
  });
  updateOpenJob(jobId, { isSending: true, requestError: null, sentGlossary: glossary });
  try {
    const request = { ...selectInput(sentJob), jobId, glossary };
    const requestedAt = new Date().toISOString();
    const response = await translationApi.translateText(request, pendingRequests.signal);
    const job = mergeJobs(shownJob, response);
    updateOpenJob(jobId, { job });
    if (job.status === 'failed') return;
    await storeJob(response, job, { wasInHistory, requestedAt });
    if (!wasInHistory) recordFinishedJob();
  } catch (requestError) {
    updateOpenJob(jobId, { requestError });
  } finally {
    unsubscribe();
    updateOpenJob(jobId, { isSending: false, drafts: {} });
    void useUsageStore.getState().refreshUsage();
  }
}

/** Stores `response`, and then whatever `job` changes in it as an edit that syncs. */
async function storeJob(
  response: TranslationJob,
  job: TranslationJob,
  { wasInHistory, requestedAt }: { wasInHistory: boolean; requestedAt: string },
): Promise<void> {
  const { getJob, saveJob, updateJob } = useHistoryStore.getState();
  try {
    // During a resend, the user can star or delete the job's History entry.
    const entry = wasInHistory ? await getJob(job.id) : job;
    if (!entry) return;
    const editedJob = { ...job, favourite: entry.favourite, createdAt: entry.createdAt };
    await saveJob(editedJob, requestedAt);
    if (!areJobsEqual(editedJob, response)) await updateJob(editedJob);
    updateOpenJob(job.id, { isInHistory: true });
  } catch {
    showToast('This translation couldn’t be saved to History.', { kind: 'error' });
  }
}

/** Shows an edit or deletion of the open job in History, or the copy that sync delivered. */
export async function reloadOpenJob(): Promise<void> {
  const { job } = useTranslationStore.getState();
  if (!job) return;
  const storedJob = await useHistoryStore.getState().getJob(job.id);
  const { job: currentJob, isInHistory, isSending, closeJob } = useTranslationStore.getState();
  if (currentJob !== job || isSending) return;

  if (!storedJob) {
    if (isInHistory) closeJob();
  } else if (!isInHistory) {
    // The response was lost, but the server had stored the job.
    const mergedJob = mergeJobs(job, storedJob);
    useTranslationStore.setState({ job: mergedJob, isInHistory: true, requestError: null });
    if (!areJobsEqual(mergedJob, storedJob)) await editJob(storedJob, mergedJob);
  } else if (!areJobsEqual(job, storedJob)) {
    useTranslationStore.setState({ job: storedJob });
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
