import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ScrollScreen } from '../../components/ScrollScreen';
import { useCloseButton } from '../../hooks/useCloseButton';
import { GoogleAttribution } from './GoogleAttribution';

export function PolicyPage({ children }: { children: ReactNode }) {
  // iOS presents a screen above a modal as another modal, which has no back button.
  useCloseButton(useNavigationState(({ routes }) => routes.some(({ name }) => name === 'Paywall')));
  return (
    <ScrollScreen>
      {children}
      <GoogleAttribution />
    </ScrollScreen>
  );
}
