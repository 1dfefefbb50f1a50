import type { UndoDeletion } from './localRecords';
import { showErrorToast, showToast } from './toastStore';

/** Reports the outcome of `deletion` in a toast, which offers Undo. Never rejects. */
export async function offerUndo(deletion: Promise<UndoDeletion>, message: string): Promise<void> {
  try {
    const undoDeletion = await deletion;
    const onPress = () => void undoDeletion().catch(showErrorToast);
    showToast(message, { action: { label: 'Undo', onPress } });
  } catch (error) {
    showErrorToast(error);
  }
}
