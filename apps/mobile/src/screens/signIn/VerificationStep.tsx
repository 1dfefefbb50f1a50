import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Unlink from 'lucide-react-native/icons/unlink';

import { hasErrorCode } from '../../api/errors';
import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { IconTile } from '../../components/IconTile';
import { Logo } from '../../components/Logo';
import { Spinner } from '../../components/Spinner';
import { useSessionStore } from '../../stores/sessionStore';
import { LINK_LIFETIME_MINUTES, useSignInStore, type Verification } from '../../stores/signInStore';
import { getErrorMessage } from '../../utils/errorMessages';
import { STEP_IMAGE_SIZE, StepActions } from './StepActions';
import { UploadOfferStep } from './UploadOfferStep';

interface VerificationStepProps {
  verification: Verification;
  onRestart: () => void;
}

interface FailureStepProps {
  token: string;
  error: unknown;
  onRestart: () => void;
}

function describeFailure(error: unknown) {
  if (hasErrorCode(error, 'link_expired')) {
    return {
      icon: Hourglass,
      title: 'That link has expired',
      message: `To keep your account safe, a link only works for ${LINK_LIFETIME_MINUTES} minutes.`,
      isRetryable: false,
    };
  }
  if (hasErrorCode(error, 'link_invalid', 'invalid_request')) {
    return {
      icon: Unlink,
      title: 'That link doesn’t work',
      message: 'It has been used already, or part of it is missing. Each link works once.',
      isRetryable: false,
    };
  }
  return {
    icon: CloudOff,
    title: 'Couldn’t sign you in',
    message: getErrorMessage(error),
    isRetryable: true,
  };
}

function FailureStep({ token, error, onRestart }: FailureStepProps) {
  const isSignedIn = useSessionStore((state) => state.user !== null);
  const verifyToken = useSignInStore((state) => state.verifyToken);
  const { icon, title, message, isRetryable } = describeFailure(error);
  return (
    <>
      <Hero
        image={<IconTile icon={icon} hue="orange" size={STEP_IMAGE_SIZE} isRound />}
        title={title}
        message={message}
      />
      {isRetryable ? (
        <Button label="Try again" onPress={() => verifyToken(token)} />
      ) : (
        <Button label={isSignedIn ? 'Stay signed in' : 'Get a new link'} onPress={onRestart} />
      )}
    </>
  );
}

function SwitchAccountStep({ token }: { token: string }) {
  const email = useSessionStore((state) => (state.user ?? state.expiredUser)?.email);
  const { verifyToken, dismissVerification } = useSignInStore();
  return (
    <>
      <Hero
        image={<IconTile icon={ArrowLeftRight} size={STEP_IMAGE_SIZE} isRound />}
        title="Switch account?"
        message={`This phone is signed in as ${email ?? 'someone else'}. Only use this link if you asked for it yourself. Each account keeps its own history.`}
      />
      <StepActions>
        <Button label="Use this link" onPress={() => verifyToken(token)} />
        <Button label="Stay signed in" variant="plain" onPress={dismissVerification} />
      </StepActions>
    </>
  );
}

export function VerificationStep({ verification, onRestart }: VerificationStepProps) {
  switch (verification.status) {
    case 'confirming_switch':
      return <SwitchAccountStep token={verification.token} />;
    case 'verifying':
      return (
        <>
          <Hero
            image={<Logo size={STEP_IMAGE_SIZE} />}
            title="Signing you in"
            message="This only takes a moment."
          />
          <Spinner />
        </>
      );
    case 'failed':
      return (
        <FailureStep token={verification.token} error={verification.error} onRestart={onRestart} />
      );
    case 'offering_upload':
      return <UploadOfferStep recordCounts={verification.guestRecordCounts} />;
  }
}
