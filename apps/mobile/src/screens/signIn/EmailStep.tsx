import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';

import { hasErrorCode } from '../../api/errors';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { Logo } from '../../components/Logo';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { useSessionStore } from '../../stores/sessionStore';
import { LINK_LIFETIME_MINUTES, useSignInStore } from '../../stores/signInStore';
import { getErrorMessage } from '../../utils/errorMessages';
import { STEP_IMAGE_SIZE, StepActions } from './StepActions';
import { useLinkRequest } from './useLinkRequest';

interface EmailStepProps {
  onLinkSent: () => void;
  onPasteLink: () => void;
}

function getKnownEmail(): string {
  return (
    (useSignInStore.getState().linkRequest ?? useSessionStore.getState().expiredUser)?.email ?? ''
  );
}

export function EmailStep({ onLinkSent, onPasteLink }: EmailStepProps) {
  const [email, setEmail] = useState(getKnownEmail);
  const { sendLink, isSending, error, clearError } = useLinkRequest(onLinkSent);
  // The server alone defines what a valid address is.
  const isAddressInvalid = hasErrorCode(error, 'invalid_request');
  const submitEmail = () => sendLink(email.trim());

  return (
    <>
      <Hero
        image={<Logo size={STEP_IMAGE_SIZE} />}
        title="Sign in to Tutti"
        message="Keep your history, favourites and presets on every device, and translate documents."
      />
      <StepActions>
        <TextField
          label="Email address"
          icon={Mail}
          placeholder="you@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="send"
          value={email}
          error={isAddressInvalid ? 'Enter an email address, such as you@example.com.' : null}
          onChangeText={(text) => {
            setEmail(text);
            clearError();
          }}
          onSubmitEditing={submitEmail}
        />
        {error !== null && !isAddressInvalid && (
          <Banner hue="red" message={getErrorMessage(error)} />
        )}
        <Button label="Email me a link" isLoading={isSending} onPress={submitEmail} />
        <AppText variant="secondary" isCentered>
          No password. The link works once, for {LINK_LIFETIME_MINUTES} minutes.
        </AppText>
        <TextButton label="I already have a link" onPress={onPasteLink} />
      </StepActions>
    </>
  );
}
