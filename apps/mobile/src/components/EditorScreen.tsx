import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';

import { useAppNavigation } from '../navigation/useAppNavigation';
import { showToast } from '../stores/toastStore';
import { spacing } from '../theme';
import { Button } from './Button';
import { Confirmation } from './Confirmation';
import { HeaderButton } from './HeaderButton';
import { ScrollScreen } from './ScrollScreen';

interface EditorScreenProps {
  title: string;
  hasChanges: boolean;
  /** Resolves with false when the form is invalid, which keeps the screen open. */
  onSave: () => Promise<boolean>;
  deleteAction?: { label: string; onPress: () => void };
  children: ReactNode;
}

/** A form with Save in its header. It asks before the user leaves with unsaved changes. */
export function EditorScreen({
  title,
  hasChanges,
  onSave,
  deleteAction,
  children,
}: EditorScreenProps) {
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<'editing' | 'saving' | 'finished'>('editing');
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  async function saveForm(): Promise<void> {
    setStatus('saving');
    try {
      setStatus((await onSave()) ? 'finished' : 'editing');
    } catch {
      setStatus('editing');
      showToast('That couldn’t be saved. Try again.', { kind: 'error' });
    }
  }

  usePreventRemove(hasChanges && status !== 'finished', ({ data }) =>
    setBlockedAction(data.action),
  );

  useEffect(() => {
    if (status === 'finished') navigation.goBack();
  }, [status, navigation]);

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: () => (
        <HeaderButton label="Save" isBold disabled={status !== 'editing'} onPress={saveForm} />
      ),
    });
  });

  return (
    <ScrollScreen contentContainerStyle={{ gap: spacing.xl, paddingTop: spacing.md }}>
      {children}
      {deleteAction && (
        <Button
          label={deleteAction.label}
          variant="destructive"
          onPress={() => {
            deleteAction.onPress();
            setStatus('finished');
          }}
        />
      )}
      <Confirmation
        visible={blockedAction !== null}
        title="Discard your changes?"
        message="They haven’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onClose={() => setBlockedAction(null)}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      />
    </ScrollScreen>
  );
}
