import { useEffect } from 'react';

import { selectIsSheetOpen } from '../../components/Sheet';
import { navigationRef, openTab } from '../../navigation/navigationRef';
import type { SharedContent } from '../../services/incomingShare/types';
import { getServices } from '../../services/registry';
import { useComposerStore } from '../../stores/composerStore';
import { useDictationStore } from '../../stores/dictationStore';
import { useSessionStore } from '../../stores/sessionStore';
import { showToast, useToastStore } from '../../stores/toastStore';
import { useUploadStore } from '../../stores/uploadStore';

function openSharedContent(content: SharedContent): void {
  useDictationStore.getState().acceptTranscript();
  switch (content.kind) {
    case 'text':
      useComposerStore.getState().appendText(content.text);
      openTab('Translate');
      break;
    case 'file':
      useUploadStore.getState().setFile(content.file);
      openUploadStep();
      break;
    case 'unreadable':
      showToast('Tutti couldn’t read what you shared. Try Upload in Documents.', { kind: 'error' });
  }
}

function openUploadStep(): void {
  // Closing an open upload step would discard the file.
  const isOpen = navigationRef.getRootState()?.routes.some(({ name }) => name === 'DocumentUpload');
  if (!isOpen) openTab('Documents');
  navigationRef.navigate('DocumentUpload', undefined, { pop: true });
  // iOS cannot present a modal screen while a sheet is open. The upload step offers sign-in too.
  const isSheetOpen = selectIsSheetOpen(useToastStore.getState());
  if (!useSessionStore.getState().user && !isSheetOpen) navigationRef.navigate('SignIn');
}

/** Opens text and files that other apps share with Tutti. Render it after the navigator. */
export function IncomingShareHandler() {
  useEffect(() => getServices().incomingShare.subscribe(openSharedContent), []);
  return null;
}
