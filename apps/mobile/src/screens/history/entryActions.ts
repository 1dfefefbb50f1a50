import type { TranslationJob } from '../../api/types';
import { openTab } from '../../navigation/navigationRef';
import { useHistoryStore } from '../../stores/historyStore';
import { showErrorToast } from '../../stores/toastStore';
import { useTranslationStore } from '../../stores/translationStore';
import { offerUndo } from '../../stores/undoableDeletion';
import { playLightHaptic } from '../../utils/haptics';

export function openEntry(job: TranslationJob): void {
  useTranslationStore.getState().openJob(job);
  openTab('Translate');
}

export function deleteEntry(job: TranslationJob): void {
  void offerUndo(useHistoryStore.getState().deleteJob(job.id), 'Translation deleted');
}

export function toggleFavourite(job: TranslationJob): void {
  playLightHaptic();
  useHistoryStore.getState().setFavourite(job.id, !job.favourite).catch(showErrorToast);
}
