import { getServices } from '../services/registry';
import { playLightHaptic } from '../utils/haptics';
import { useComposerStore } from './composerStore';
import { showErrorToast, showToast } from './toastStore';

export async function pasteIntoComposer(): Promise<void> {
  try {
    const text = await getServices().textSharing.readClipboard();
    if (text === '') showToast('There’s no text to paste.');
    else useComposerStore.getState().appendText(text);
  } catch (error) {
    showErrorToast(error);
  }
}

export async function copyText(text: string, toastMessage: string): Promise<void> {
  try {
    await getServices().textSharing.copyText(text);
    playLightHaptic();
    showToast(toastMessage, { kind: 'success' });
  } catch (error) {
    showErrorToast(error);
  }
}

export function shareText(text: string): Promise<void> {
  return getServices().textSharing.shareText(text).catch(showErrorToast);
}
