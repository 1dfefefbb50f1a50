import MailCheck from 'lucide-react-native/icons/mail-check';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { LINK_LIFETIME_MINUTES, type LinkRequest } from '../../stores/signInStore';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errorMessages';
import { STEP_IMAGE_SIZE, StepActions } from './StepActions';
import { useLinkRequest } from './useLinkRequest';

const RESEND_DELAY_SECONDS = 30;

interface InboxStepProps {
  linkRequest: LinkRequest;
  onChangeEmail: () => void;
  onPasteLink: () => void;
}

interface ResendButtonProps {
  requestedAtMs: number;
  isSending: boolean;
  onPress: () => void;
}

function ResendButton({ requestedAtMs, isSending, onPress }: ResendButtonProps) {
  // Reading the clock, not counting ticks, keeps the countdown right after a visit to the mail app.
  const [nowMs, setNowMs] = useState(Date.now);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.floor((nowMs - requestedAtMs) / 1000);
  const isCountingDown = remainingSeconds > 0;

  useEffect(() => {
    if (!isCountingDown) return;
    const intervalId = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, [isCountingDown]);

  return (
    <Button
      label={isCountingDown ? `Resend in ${remainingSeconds} s` : 'Resend the link'}
      variant="secondary"
      disabled={isCountingDown}
      isLoading={isSending}
      onPress={onPress}
    />
  );
}

export function InboxStep({ linkRequest, onChangeEmail, onPasteLink }: InboxStepProps) {
  const { email, requestedAtMs } = linkRequest;
  const { sendLink, isSending, error } = useLinkRequest(() =>
    showToast('We’ve sent a new link.', { kind: 'success' }),
  );

  return (
    <>
      <Hero
        image={<IconTile icon={MailCheck} size={STEP_IMAGE_SIZE} isRound />}
        title="Check your inbox"
        message={
          <>
            We’ve sent a link to <AppText style={styles.email}>{email}</AppText>. Open it on this
            phone within {LINK_LIFETIME_MINUTES} minutes.
          </>
        }
      />
      <StepActions>
        <ListSection>
          <ListRow
            icon={ClipboardPaste}
            title="Paste the link"
            subtitle="If you opened the email elsewhere"
            hasChevron
            onPress={onPasteLink}
          />
          <ListRow icon={Pencil} title="Use another address" hasChevron onPress={onChangeEmail} />
        </ListSection>
        {error !== null && <Banner hue="red" message={getErrorMessage(error)} />}
        <ResendButton
          key={requestedAtMs}
          requestedAtMs={requestedAtMs}
          isSending={isSending}
          onPress={() => sendLink(email)}
        />
        <AppText variant="secondary" isCentered>
          Nothing there? Look in your spam folder.
        </AppText>
      </StepActions>
    </>
  );
}

const styles = StyleSheet.create({
  email: { fontWeight: '600' },
});
