import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useId, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { getFocusedTab, navigationRef } from '../navigation/navigationRef';
import { hideToast, registerToastHost, useToastStore, type Toast } from '../stores/toastStore';
import { ANIMATION_DURATION_MS, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const ICONS = { info: Info, success: CircleCheck, error: TriangleAlert };

/** Allows time to read the message, and to reach its action. */
function getDurationMs({ message, action }: Toast): number {
  return (action ? 5000 : 1500) + message.length * 50;
}

/** Returns the current toast while no other host is mounted above the caller. */
function useHostedToast(): Toast | null {
  const hostId = useId();
  useEffect(() => registerToastHost(hostId), [hostId]);
  return useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));
}

/** Shows toasts inside a `Modal`, which covers the root host. */
export function ToastHost() {
  const toast = useHostedToast();
  return toast && <ToastMessage toast={toast} />;
}

export function RootToastHost() {
  const toast = useHostedToast();
  if (!toast) return null;

  // iOS presents modal screens above the root view. An overlay covers only the screens that were
  // presented before it mounted, and mounting it moves VoiceOver's focus.
  const needsOverlay = Platform.OS === 'ios' && navigationRef.isReady() && !getFocusedTab();
  if (!needsOverlay) return <ToastMessage toast={toast} />;
  return (
    <FullWindowOverlay key={toast.message} unstable_accessibilityContainerViewIsModal={false}>
      <ToastMessage toast={toast} />
    </FullWindowOverlay>
  );
}

function ToastMessage({ toast }: { toast: Toast }) {
  const flashMessage = useRef<FlashMessage>(null);
  useEffect(() => {
    flashMessage.current?.showMessage({ message: toast.message, duration: getDurationMs(toast) });
  }, [toast]);

  return (
    <FlashMessage
      ref={flashMessage}
      canRegisterAsDefault={false}
      animated={false}
      position={styles.position}
      MessageComponent={ToastContent}
      onHide={hideToast}
    />
  );
}

function ToastContent() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;

  const { message, kind = 'info', action } = toast;
  const Icon = ICONS[kind];
  const backgroundColor = kind === 'error' ? colors.dangerFill : colors.overlay;
  return (
    <Animated.View
      entering={FadeInUp.duration(ANIMATION_DURATION_MS)}
      style={[
        styles.toast,
        !action && styles.passive,
        { marginTop: insets.top + spacing.sm, backgroundColor },
      ]}
    >
      <Icon size={18} color={colors.onOverlay} />
      <AppText role="alert" variant="label" color="onOverlay" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <AppText variant="label" color={kind === 'error' ? 'onFill' : 'overlayAccent'} isCentered>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  position: {
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: 22,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: 13, fontWeight: '500' },
});
