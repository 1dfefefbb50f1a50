import Clipboard from 'lucide-react-native/icons/clipboard';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { useComposerStore } from '../../../stores/composerStore';
import { pasteIntoComposer } from '../../../stores/textActions';

const MIN_WINDOW_WIDTH_FOR_LABEL = 390;

export function PasteChip() {
  const { width } = useWindowDimensions();
  const isComposerEmpty = useComposerStore((state) => state.sourceText === '');
  if (!isComposerEmpty) return null;
  const buttonProps = { icon: Clipboard, label: 'Paste', onPress: pasteIntoComposer };
  return width < MIN_WINDOW_WIDTH_FOR_LABEL ? (
    <IconButton {...buttonProps} style={styles.iconOnly} />
  ) : (
    <Chip {...buttonProps} />
  );
}

const styles = StyleSheet.create({
  iconOnly: { marginHorizontal: -12 },
});
