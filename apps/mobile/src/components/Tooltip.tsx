import { useEffectEvent, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Modal, Pressable, useWindowDimensions, View, type LayoutRectangle } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { ToastHost } from './ToastHost';

const DISPLAY_DURATION_MS = 6_000;
const BUBBLE_WIDTH = 264;
const ARROW_SIZE = 12;

interface TooltipProps {
  visible: boolean;
  message: string;
  /** Called for a tap anywhere, and after a few seconds. */
  onClose: () => void;
  /** The control that the tooltip points at. */
  children: ReactNode;
}

/** The bubble is drawn in a modal, because cards and scroll views clip their content. */
export function Tooltip({ visible, message, onClose, children }: TooltipProps) {
  const styles = useStyles();
  const anchorRef = useRef<View>(null);
  const [anchor, setAnchor] = useState<LayoutRectangle>({ x: 0, y: 0, width: 0, height: 0 });
  const closeTooltip = useEffectEvent(onClose);
  useAnnouncement(visible ? message : null);

  useLayoutEffect(() => {
    if (!visible) return;
    anchorRef.current?.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height }));
    const timeoutId = setTimeout(() => closeTooltip(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [visible]);

  return (
    <View ref={anchorRef} collapsable={false}>
      {children}
      <Modal
        aria-label="Tooltip"
        visible={visible}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        animationType="fade"
        onRequestClose={onClose}
      >
        <Pressable role="button" onPress={onClose} style={styles.backdrop}>
          <Bubble anchor={anchor} message={message} />
        </Pressable>
        <ToastHost />
      </Modal>
    </View>
  );
}

function Bubble({ anchor, message }: { anchor: LayoutRectangle; message: string }) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const centerX = anchor.x + anchor.width / 2;
  const maxLeft = window.width - BUBBLE_WIDTH - spacing.lg;
  const left = Math.max(spacing.lg, Math.min(centerX - BUBBLE_WIDTH / 2, maxLeft));
  const isAbove = anchor.y > window.height / 3;

  return (
    <View
      style={isAbove ? [styles.above, { height: anchor.y }] : { top: anchor.y + anchor.height }}
    >
      <View style={[styles.arrow, { left: centerX - ARROW_SIZE / 2 }]} />
      <View style={[styles.bubble, { left }]}>
        <AppText color="onOverlay">{message}</AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1 },
  above: { flexDirection: 'column-reverse' },
  arrow: {
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    borderRadius: 2,
    backgroundColor: colors.overlay,
    transform: [{ rotate: '45deg' }],
  },
  bubble: {
    width: BUBBLE_WIDTH,
    marginVertical: -ARROW_SIZE / 2 - 1,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.overlay,
  },
}));
