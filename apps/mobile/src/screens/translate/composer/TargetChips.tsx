import Plus from 'lucide-react-native/icons/plus';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedRef,
  useDerivedValue,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Chip, CHIP_GAP } from '../../../components/Chip';
import { LanguageChip } from '../../../components/LanguageChip';
import { Touchable } from '../../../components/Touchable';
import { useLanguagePicker } from '../../../hooks/useLanguagePicker';
import { useComposerStore } from '../../../stores/composerStore';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  typography,
  useTheme,
} from '../../../theme';
import { playLightHaptic } from '../../../utils/haptics';
import { getLanguageName } from '../../../utils/languages';
import { ScrollFade } from './ScrollFade';

const LONG_PRESS_DELAY_MS = 230;
const DRAG_ACTIVATION_DELAY_MS = 250;

function setTargets(targetLangs: string[]): void {
  useComposerStore.getState().updateInput({ targetLangs });
}

function moveTarget(fromIndex: number, toIndex: number): void {
  const targetLangs = [...useComposerStore.getState().targetLangs];
  targetLangs.splice(toIndex, 0, ...targetLangs.splice(fromIndex, 1));
  setTargets(targetLangs);
  AccessibilityInfo.announceForAccessibility(`Position ${toIndex + 1} of ${targetLangs.length}`);
}

export function TargetChips() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { pickTargets } = useLanguagePicker();
  const targetLangs = useComposerStore((state) => state.targetLangs);
  const openPicker = () => pickTargets({ selectedCodes: targetLangs, onSelect: setTargets });

  if (targetLangs.length === 0) {
    return (
      <View style={styles.row}>
        <Chip hue="blue" icon={Plus} label="Add languages" onPress={openPicker} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <SortableChips codes={targetLangs} onPressChip={openPicker} />
      <Touchable aria-label="Add languages" onPress={openPicker}>
        <View style={styles.addButton}>
          <Plus size={18} color={colors.accent} />
        </View>
      </Touchable>
    </View>
  );
}

/** One scrolling row, so that ten targets take no more height than three. */
function SortableChips({ codes, onPressChip }: { codes: string[]; onPressChip: () => void }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollViewRef);
  const viewportWidth = useSharedValue(0);
  const contentWidth = useSharedValue(0);
  const hiddenWidth = useDerivedValue(
    () => contentWidth.get() - viewportWidth.get() - scrollOffset.get(),
  );

  return (
    <View
      onLayout={({ nativeEvent }) => viewportWidth.set(nativeEvent.layout.width)}
      style={styles.viewport}
    >
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(width) => contentWidth.set(width)}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        <Sortable.Grid
          rows={1}
          rowHeight={Math.max(MIN_TOUCH_SIZE, typography.label.lineHeight * fontScale + spacing.md)}
          columnGap={CHIP_GAP}
          data={codes}
          renderItem={({ item }) => <TargetChip code={item} onPress={onPressChip} />}
          scrollableRef={scrollViewRef}
          autoScrollDirection="horizontal"
          autoScrollMaxOverscroll={0}
          overDrag="horizontal"
          enableActiveItemSnap={false}
          dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
          activeItemShadowOpacity={0}
          itemEntering={null}
          itemExiting={null}
          onOrderChange={playLightHaptic}
          onDragEnd={({ fromIndex, toIndex }) => moveTarget(fromIndex, toIndex)}
        />
      </Animated.ScrollView>
      <ScrollFade hiddenWidth={hiddenWidth} />
    </View>
  );
}

function TargetChip({ code, onPress }: { code: string; onPress: () => void }) {
  const targetLangs = useComposerStore((state) => state.targetLangs);
  const index = targetLangs.indexOf(code);
  return (
    <LanguageChip
      code={code}
      aria-label={`Target language: ${getLanguageName(code)}`}
      accessibilityActions={[
        ...(index > 0 ? [{ name: 'moveEarlier', label: 'Move earlier' }] : []),
        ...(index < targetLangs.length - 1 ? [{ name: 'moveLater', label: 'Move later' }] : []),
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        moveTarget(index, nativeEvent.actionName === 'moveEarlier' ? index - 1 : index + 1)
      }
      onPress={onPress}
      // Handling the long press keeps the end of a drag from counting as a press.
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={playLightHaptic}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The margin offsets the part of the chips' touch targets that is not drawn.
  row: { flexDirection: 'row', alignItems: 'center', marginVertical: -5 },
  viewport: { flexShrink: 1, marginLeft: -spacing.lg },
  scrollView: { flexGrow: 0 },
  chips: { paddingLeft: spacing.lg, paddingRight: spacing.sm },
  addButton: {
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
