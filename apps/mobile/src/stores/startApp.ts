import { registerServices } from '../services/registry';
import type { Services } from '../services/types';
import { combineCleanups } from '../utils/cleanups';
import { useComposerStore } from './composerStore';
import { useSettingsStore } from './settingsStore';
import { startAccount } from './startAccount';
import { startData } from './startData';
import { startDocuments } from './startDocuments';
import { startTranslation } from './startTranslation';
import { startVoice } from './startVoice';

/** Loads the device's data and starts every store. Resolves with the cleanup. */
export async function startApp(services: Services): Promise<() => void> {
  registerServices(services);
  await Promise.all([useSettingsStore.persist.rehydrate(), useComposerStore.persist.rehydrate()]);
  const stopData = await startData();
  return combineCleanups(
    stopData,
    await startTranslation(),
    await startAccount(),
    startDocuments(),
    startVoice(),
  );
}
