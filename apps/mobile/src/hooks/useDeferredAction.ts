import { useRef } from 'react';

/** Closes a sheet, and runs an action once it is dismissed. Pass `onDismissed` to the `Sheet`. */
export function useDeferredAction(onClose: () => void) {
  const pendingAction = useRef<(() => void) | null>(null);
  return {
    closeThenRun(action: () => void): void {
      pendingAction.current = action;
      onClose();
    },
    onDismissed(): void {
      const action = pendingAction.current;
      pendingAction.current = null;
      action?.();
    },
  };
}
