import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { getErrorMessage } from '../utils/errorMessages';

export interface Toast {
  message: string;
  kind?: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** The mounted `ToastHost`s. The last one is on top and shows the toast. */
  hostIds: string[];
}

export const useToastStore = create<ToastState>()(() => ({ toast: null, hostIds: [] }));

export function showToast(message: string, options: Omit<Toast, 'message'> = {}): void {
  useToastStore.setState({ toast: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { kind: 'error' });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Returns the function that unregisters the host. */
export function registerToastHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}
