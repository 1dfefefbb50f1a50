import { AppState } from 'react-native';

import { subscribeToEvent, type EventOfType } from '../api/events';
import { getServices } from '../services/registry';
import { onForeground } from '../utils/appState';
import { combineCleanups } from '../utils/cleanups';
import {
  findDocument,
  isDocumentActive,
  resetDocumentList,
  updateDocument,
  useDocumentStore,
} from './documentStore';
import { onReconnect } from './networkStore';
import { onSessionChange, onUserDataCleared } from './sessionStore';
import { useUploadStore } from './uploadStore';

const POLL_INTERVAL_MS = 3_000;

function loadDocuments(): void {
  void useDocumentStore.getState().loadDocuments();
}

function reloadFromEmpty(): void {
  resetDocumentList();
  loadDocuments();
}

/** Never rejects: the next poll repeats a failed request. */
function refreshDocuments(documentIds: string[]): Promise<unknown> {
  return Promise.allSettled(documentIds.map(useDocumentStore.getState().refreshDocument));
}

function getActiveDocumentIds(): string[] {
  const { documents } = useDocumentStore.getState();
  return documents.filter(isDocumentActive).map(({ id }) => id);
}

/** Polls while a job is active and the app is in the foreground. */
function startPolling(): () => void {
  let intervalId: ReturnType<typeof setInterval> | undefined;
  let isInForeground = AppState.currentState !== 'background';

  function stopTimer(): void {
    clearInterval(intervalId);
    intervalId = undefined;
  }

  function updateTimer(): void {
    if (!isInForeground || getActiveDocumentIds().length === 0) return stopTimer();
    intervalId ??= setInterval(() => refreshDocuments(getActiveDocumentIds()), POLL_INTERVAL_MS);
  }

  const subscription = AppState.addEventListener('change', (status) => {
    isInForeground = status === 'active';
    updateTimer();
  });
  return combineCleanups(
    useDocumentStore.subscribe(updateTimer),
    () => subscription.remove(),
    stopTimer,
  );
}

function handleProgressEvent(event: EventOfType<'document_progress'>): void {
  const document = findDocument(useDocumentStore.getState(), event.documentId);
  if (!document) {
    loadDocuments();
  } else if (isDocumentActive(event) && isDocumentActive(document)) {
    updateDocument({ ...document, status: event.status, progress: event.progress });
  } else {
    // The event carries neither the outputs nor the reason for a failure.
    void refreshDocuments([document.id]);
  }
}

export function startDocuments(): () => void {
  reloadFromEmpty();
  return combineCleanups(
    startPolling(),
    onSessionChange(reloadFromEmpty),
    onUserDataCleared(() => {
      useUploadStore.getState().discardDraft();
      getServices().files.deleteAllFiles();
      reloadFromEmpty();
    }),
    onForeground(loadDocuments),
    onReconnect(loadDocuments),
    subscribeToEvent('document_progress', handleProgressEvent),
    // A data deletion on another device is announced only by this event.
    subscribeToEvent('sync_changed', () => {
      if (useDocumentStore.getState().documents.length > 0) loadDocuments();
    }),
  );
}
