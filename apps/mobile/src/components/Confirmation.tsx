import { useDeferredAction } from '../hooks/useDeferredAction';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmationProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** A third answer, called like `onConfirm`. */
  alternative?: { label: string; onPress: () => void };
  /** Called at once for every answer. It must set `visible` to false. */
  onClose: () => void;
  /** Called after the sheet has left the screen, so it may navigate or open another sheet. */
  onConfirm: () => void;
}

export function Confirmation({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  alternative,
  onClose,
  onConfirm,
}: ConfirmationProps) {
  const { closeThenRun, onDismissed } = useDeferredAction(onClose);
  return (
    <Sheet visible={visible} title={title} onClose={onClose} onDismissed={onDismissed}>
      <AppText color="secondaryText" style={{ marginTop: -6, marginBottom: 6 }}>
        {message}
      </AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => closeThenRun(onConfirm)}
      />
      {alternative && (
        <Button
          label={alternative.label}
          variant="secondary"
          onPress={() => closeThenRun(alternative.onPress)}
        />
      )}
      <Button label={cancelLabel} variant="plain" onPress={onClose} />
    </Sheet>
  );
}
