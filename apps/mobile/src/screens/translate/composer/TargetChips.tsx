import Plus from 'lucide-react-native/icons/plus';
import { AccessibilityInfo, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Chip, CHIP_GAP, ChipRow } from '../../../components/Chip';
import { LanguageChip } from '../../../components/LanguageChip';
import { Touchable } from '../../../components/Touchable';
import { useLanguagePicker } from '../../../hooks/useLanguagePicker';
import { useComposerStore } from '../../../stores/composerStore';
import { createThemedStyles, radius, useTheme } from '../../../theme';
import { playLightHaptic } from '../../../utils/haptics';
import { getLanguageName } from '../../../utils/languages';

const DRAG_ACTIVATION_DELAY_MS = 250;
const ADD_BUTTON_KEY = 'add';

function setTargets(targetLangs: string[]): void {
  useComposerStore.getState().updateInput({ targetLangs });
}

function moveTarget(fromIndex: number, toIndex: number): void {
  const targetLangs = [...useComposerStore.getState().targetLangs];
  targetLangs.splice(toIndex, 0, ...targetLangs.splice(fromIndex, 1));
  setTargets(targetLangs);
  AccessibilityInfo.announceForAccessibility(`Position ${toIndex + 1} of ${targetLangs.length}`);
}

function getMoveActions(index: number, targetCount: number) {
  return [
    ...(index > 0 ? [{ name: 'moveEarlier', label: 'Move earlier' }] : []),
    ...(index < targetCount - 1 ? [{ name: 'moveLater', label: 'Move later' }] : []),
  ];
}

export function TargetChips() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { pickTargets } = useLanguagePicker();
  const targetLangs = useComposerStore((state) => state.targetLangs);
  const openPicker = () => pickTargets({ selectedCodes: targetLangs, onSelect: setTargets });

  if (targetLangs.length === 0) {
    return (
      <ChipRow style={styles.row}>
        <Chip hue="blue" icon={Plus} label="Add languages" onPress={openPicker} />
      </ChipRow>
    );
  }
  return (
    <View style={styles.row}>
      <Sortable.Flex
        columnGap={CHIP_GAP}
        customHandle
        dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
        activeItemShadowOpacity={0}
        itemEntering={null}
        itemExiting={null}
        onOrderChange={playLightHaptic}
        onDragEnd={({ fromIndex, toIndex }) => moveTarget(fromIndex, toIndex)}
      >
        {targetLangs.map((code, index) => (
          <Sortable.Handle key={code}>
            <LanguageChip
              code={code}
              aria-label={`Target language: ${getLanguageName(code)}`}
              accessibilityActions={getMoveActions(index, targetLangs.length)}
              onAccessibilityAction={({ nativeEvent }) =>
                moveTarget(index, index + (nativeEvent.actionName === 'moveEarlier' ? -1 : 1))
              }
              onPress={openPicker}
              // A long press starts the drag. Handling it keeps the drop from counting as a press.
              delayLongPress={DRAG_ACTIVATION_DELAY_MS - 20}
              onLongPress={playLightHaptic}
            />
          </Sortable.Handle>
        ))}
        <Sortable.Handle key={ADD_BUTTON_KEY} mode="fixed-order">
          <Touchable aria-label="Add languages" onPress={openPicker}>
            <View style={styles.addButton}>
              <Plus size={18} color={colors.accent} />
            </View>
          </Touchable>
        </Sortable.Handle>
      </Sortable.Flex>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Offsets the part of the chips' touch targets that is not drawn.
  row: { marginVertical: -5, zIndex: 1 },
  addButton: {
    width: 40,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
