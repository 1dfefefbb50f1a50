import type { IncomingShare } from '../../src/services/incomingShare/types';
import { createLocalFile } from './files';

/** Treats text or a file that is dropped on the page as a share from another app. */
export const browserIncomingShare: IncomingShare = {
  subscribe(listener) {
    const allowDrop = (event: DragEvent) => event.preventDefault();
    const handleDrop = (event: DragEvent) => {
      event.preventDefault();
      const file = event.dataTransfer?.files[0];
      const text = event.dataTransfer?.getData('text/plain');
      if (file) listener({ kind: 'file', file: createLocalFile(file, file.name) });
      else if (text) listener({ kind: 'text', text });
    };
    window.addEventListener('dragover', allowDrop);
    window.addEventListener('drop', handleDrop);
    return () => {
      window.removeEventListener('dragover', allowDrop);
      window.removeEventListener('drop', handleDrop);
    };
  },
};
