import { deviceTextSharing } from '../../src/services/textSharing/device';
import type { TextSharing } from '../../src/services/textSharing/types';
import { showToast } from '../../src/stores/toastStore';

/** A desktop browser has no share sheet, so sharing copies the text. */
export const browserTextSharing: TextSharing = {
  ...deviceTextSharing,
  async shareText(text) {
    await deviceTextSharing.copyText(text);
    showToast('Copied. On a phone, this opens the share sheet.');
  },
};
