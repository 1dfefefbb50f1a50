import Clipboard from 'lucide-react-native/icons/clipboard';

import { Chip } from '../../../components/Chip';
import { useComposerStore } from '../../../stores/composerStore';
import { pasteIntoComposer } from '../../../stores/textActions';

export function PasteChip() {
  const isComposerEmpty = useComposerStore((state) => state.sourceText === '');
  return isComposerEmpty && <Chip icon={Clipboard} label="Paste" onPress={pasteIntoComposer} />;
}
