import { useEffect, useEffectEvent, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetAnimation } from '../hooks/useSheetAnimation';
import {
  ANIMATION_DURATION_MS,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  SurfaceContext,
} from '../theme';
import { AppText } from './AppText';
import { HeaderButton } from './HeaderButton';
import { ToastHost } from './ToastHost';

interface SheetProps {
  visible: boolean;
  /** Called for the backdrop, a downward drag, Android's back button and the close button. */
  onClose: () => void;
  /** Called once the sheet has its window. Only then does a focused field open Android's keyboard. */
  onShown?: () => void;
  /** Called once the sheet has left the screen. Only then can iOS present another modal. */
  onDismissed?: () => void;
  title?: string;
  /** The label of a close button beside the title. */
  closeLabel?: string;
  /** Pass false when the content has its own scrolling list. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Reads the toast store: the app has one toast host, and every open sheet or tooltip adds one. */
export function selectIsSheetOpen({ hostIds }: { hostIds: string[] }): boolean {
  return hostIds.length > 1;
}

export function Sheet({ onShown, onDismissed, ...panelProps }: SheetProps) {
  const { visible, onClose } = panelProps;
  // The modal stays presented until the exit animation ends.
  const [isPresented, setIsPresented] = useState(visible);
  if (visible && !isPresented) setIsPresented(true);
  const isClosing = isPresented && !visible;

  useLayoutEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  const dismissModal = useEffectEvent(() => {
    setIsPresented(false);
    // Android's Modal has no onDismiss event.
    if (Platform.OS === 'android') onDismissed?.();
  });
  useEffect(() => {
    if (!isClosing) return;
    const timeoutId = setTimeout(() => dismissModal(), ANIMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isClosing]);

  return (
    <Modal
      aria-label={panelProps.title ?? 'Sheet'}
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onShow={onShown}
      onDismiss={onDismissed}
    >
      <SheetPanel {...panelProps} />
      <ToastHost />
    </Modal>
  );
}

function SheetPanel({
  visible,
  onClose,
  title,
  closeLabel,
  isScrollable = true,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { backdropStyle, panelStyle, dragGesture, measurePanel } = useSheetAnimation(
    visible,
    onClose,
  );
  const contentStyle = [styles.content, { paddingBottom: insets.bottom + spacing.lg }];

  return (
    <GestureHandlerRootView style={styles.root}>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={styles.backdrop} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { paddingTop: insets.top + spacing.xl }]}
      >
        <Animated.View
          onLayout={measurePanel}
          onAccessibilityEscape={onClose}
          style={[styles.panel, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              {title !== undefined && (
                <View style={styles.header}>
                  <AppText role="heading" variant="header" style={styles.title}>
                    {title}
                  </AppText>
                  {closeLabel !== undefined && (
                    <HeaderButton label={closeLabel} isBold onPress={onClose} />
                  )}
                </View>
              )}
            </View>
          </GestureDetector>
          <SurfaceContext value="card">
            {isScrollable ? (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={contentStyle}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[contentStyle, styles.fixedContent]}>{children}</View>
            )}
          </SurfaceContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, overflow: 'hidden' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginBottom: 6,
    borderRadius: radius.round,
    backgroundColor: colors.separator,
  },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: 20, paddingTop: spacing.xs },
  fixedContent: { flexShrink: 1 },
}));
