import { createElement, useEffect, useRef } from 'react';
import { Platform, type ModalProps } from 'react-native';

/** Unlike the preset's mock, this one calls `onDismiss` on iOS, as the native modal does. */
export default function ModalMock({ visible, onDismiss, ...modalProps }: ModalProps) {
  const wasVisible = useRef(visible);
  useEffect(() => {
    const isDismissed = wasVisible.current && !visible;
    wasVisible.current = visible;
    if (isDismissed && Platform.OS === 'ios') onDismiss?.();
  });
  return visible ? createElement('Modal', modalProps) : null;
}
