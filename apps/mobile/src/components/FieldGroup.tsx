import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

interface FieldGroupProps {
  label?: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string | null;
  children: ReactNode;
}

/** A form control between its label and its hint or error. */
export function FieldGroup({ label, hint, error, children }: FieldGroupProps) {
  useAnnouncement(error);
  return (
    <View style={{ gap: 6 }}>
      {label !== undefined && <AppText variant="secondary">{label}</AppText>}
      {children}
      {error ? (
        <AppText role="alert" variant="secondary" color="danger">
          {error}
        </AppText>
      ) : (
        hint !== undefined && <AppText variant="secondary">{hint}</AppText>
      )}
    </View>
  );
}
