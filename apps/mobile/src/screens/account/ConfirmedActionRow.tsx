import { useState } from 'react';

import { Confirmation } from '../../components/Confirmation';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { showErrorToast, showToast } from '../../stores/toastStore';

export interface ConfirmationText {
  title: string;
  message: string;
  confirmLabel: string;
}

interface ConfirmedActionRowProps extends Pick<
  ListRowProps,
  'title' | 'icon' | 'color' | 'hasChevron'
> {
  getConfirmationText: () => ConfirmationText | Promise<ConfirmationText>;
  performAction: () => Promise<void>;
  successMessage: string;
}

/** A row for a destructive action: it asks first, shows progress and reports the outcome. */
export function ConfirmedActionRow({
  getConfirmationText,
  performAction,
  successMessage,
  ...rowProps
}: ConfirmedActionRowProps) {
  // The text outlives `isConfirming`, so that the sheet keeps it while closing.
  const [confirmationText, setConfirmationText] = useState<ConfirmationText | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isBusy, setIsBusy] = useState(false);

  async function runWithProgress(task: () => Promise<void>) {
    setIsBusy(true);
    await task().catch(showErrorToast);
    setIsBusy(false);
  }

  async function openConfirmation() {
    setConfirmationText(await getConfirmationText());
    setIsConfirming(true);
  }

  async function completeAction() {
    await performAction();
    showToast(successMessage, { kind: 'success' });
  }

  return (
    <>
      <ListRow
        {...rowProps}
        aria-busy={isBusy}
        disabled={isBusy}
        trailing={isBusy && <Spinner />}
        onPress={() => runWithProgress(openConfirmation)}
      />
      {confirmationText && (
        <Confirmation
          {...confirmationText}
          visible={isConfirming}
          isDestructive
          onClose={() => setIsConfirming(false)}
          onConfirm={() => runWithProgress(completeAction)}
        />
      )}
    </>
  );
}
