import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ScrollScreen } from '../../components/ScrollScreen';
import { useCloseButton } from '../../hooks/useCloseButton';
import type { ScreenProps } from '../../navigation/types';
import { useSessionStore } from '../../stores/sessionStore';
import { getActiveLinkRequest, useSignInStore } from '../../stores/signInStore';
import { spacing } from '../../theme';
import { EmailStep } from './EmailStep';
import { InboxStep } from './InboxStep';
import { PasteLinkStep } from './PasteLinkStep';
import { VerificationStep } from './VerificationStep';

type RequestStep = 'email' | 'inbox' | 'paste';

function getDefaultStep(): RequestStep {
  return getActiveLinkRequest() ? 'inbox' : 'email';
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const isSignedIn = useSessionStore((state) => state.user !== null);
  const { linkRequest, verification, dismissVerification } = useSignInStore();
  const [step, setStep] = useState(getDefaultStep);
  const isFinished = isSignedIn && verification === null;

  useCloseButton();
  useEffect(
    () => navigation.addListener('beforeRemove', dismissVerification),
    [navigation, dismissVerification],
  );
  useEffect(() => {
    if (isFinished && navigation.isFocused()) navigation.goBack();
  }, [isFinished, navigation]);

  function restartSignIn() {
    setStep('email');
    dismissVerification();
  }

  function renderStep() {
    if (verification)
      return <VerificationStep verification={verification} onRestart={restartSignIn} />;
    if (step === 'paste') return <PasteLinkStep onBack={() => setStep(getDefaultStep())} />;
    if (step === 'inbox' && linkRequest) {
      return (
        <InboxStep
          linkRequest={linkRequest}
          onChangeEmail={() => setStep('email')}
          onPasteLink={() => setStep('paste')}
        />
      );
    }
    return <EmailStep onLinkSent={() => setStep('inbox')} onPasteLink={() => setStep('paste')} />;
  }

  return (
    <ScrollScreen contentContainerStyle={styles.content}>
      {!isFinished && renderStep()}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xxl, gap: spacing.xl },
});
