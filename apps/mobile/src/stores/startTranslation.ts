import { subscribeToEvent } from '../api/events';
import type { Schemas } from '../api/types';
import { batchCalls } from '../utils/batchCalls';
import { combineCleanups } from '../utils/cleanups';
import { findResult, mergeResults, upsertResult } from '../utils/jobResults';
import { useComposerStore } from './composerStore';
import { useHistoryStore } from './historyStore';
import { onUserDataCleared } from './sessionStore';
import { useSettingsStore } from './settingsStore';
import { cancelPendingJobs, reloadOpenJob, useTranslationStore } from './translationStore';
import { restoreUnansweredJob, trackUnansweredJob } from './unansweredJob';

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

function clearUserInput(): void {
  useTranslationStore.getState().closeJob();
  cancelPendingJobs();
  useComposerStore.getState().resetInput();
  useSettingsStore.getState().clearRecentLanguages();
}

export async function startTranslation(): Promise<() => void> {
  const stopTranslation = combineCleanups(
    subscribeToEvent('draft', batchCalls(applyDraft)),
    subscribeToEvent('result', batchCalls(applyResult)),
    useHistoryStore.subscribe(() => void reloadOpenJob()),
    useTranslationStore.subscribe((state, previous) => {
      if (previous.isSending && !state.isSending) void reloadOpenJob();
    }),
    trackUnansweredJob(),
    onUserDataCleared(clearUserInput),
  );
  await restoreUnansweredJob();
  await reloadOpenJob();
  return stopTranslation;
}
