import { subscribeToEvent } from '../api/events';
import type { Schemas } from '../api/types';
import { combineCleanups } from '../utils/cleanups';
import { findResult, mergeResults, upsertResult } from '../utils/jobResults';
import { useComposerStore } from './composerStore';
import { useHistoryStore } from './historyStore';
import { onUserDataCleared } from './sessionStore';
import { useSettingsStore } from './settingsStore';
import { cancelPendingJobs, useTranslationStore } from './translationStore';

function applyDraft({ jobId, targetLang, engine, text }: Schemas['DraftEvent']): void {
  const { job, drafts, isSending } = useTranslationStore.getState();
  if (!isSending || job?.id !== jobId) return;
  useTranslationStore.setState({ drafts: { ...drafts, [targetLang]: { engine, text } } });
}

function applyResult({ jobId, detectedLang, result }: Schemas['ResultEvent']): void {
  const { job, isSending } = useTranslationStore.getState();
  if (!isSending || job?.id !== jobId) return;
  const mergedResult = mergeResults(findResult(job, result.targetLang), result);
  useTranslationStore.setState({
    job: { ...upsertResult(job, mergedResult), detectedLang: detectedLang ?? job.detectedLang },
  });
}

/** Shows an edit or deletion that History or another device made to the open job. */
async function reloadOpenJob(): Promise<void> {
  const { job, isInHistory, isSending, closeJob } = useTranslationStore.getState();
  if (!job || !isInHistory || isSending) return;
  const storedJob = await useHistoryStore.getState().getJob(job.id);
  if (useTranslationStore.getState().job !== job) return;
  if (storedJob) useTranslationStore.setState({ job: storedJob });
  else closeJob();
}

function clearUserInput(): void {
  useTranslationStore.getState().closeJob();
  cancelPendingJobs();
  useComposerStore.getState().resetInput();
  useSettingsStore.getState().clearRecentLanguages();
}

export function startTranslation(): () => void {
  return combineCleanups(
    subscribeToEvent('draft', applyDraft),
    subscribeToEvent('result', applyResult),
    useHistoryStore.subscribe(() => void reloadOpenJob()),
    onUserDataCleared(clearUserInput),
  );
}
