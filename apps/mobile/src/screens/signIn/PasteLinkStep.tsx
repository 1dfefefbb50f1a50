import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { IconTile } from '../../components/IconTile';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { getServices } from '../../services/registry';
import { useSignInStore } from '../../stores/signInStore';
import { showErrorToast } from '../../stores/toastStore';
import { spacing } from '../../theme';
import { STEP_IMAGE_SIZE, StepActions } from './StepActions';

export function PasteLinkStep({ onBack }: { onBack: () => void }) {
  const receiveLink = useSignInStore((state) => state.receiveLink);
  const [link, setLink] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function submitLink(text: string) {
    setLink(text);
    setIsInvalid(!receiveLink(text));
  }

  function pasteLink() {
    getServices().textSharing.readClipboard().then(submitLink, showErrorToast);
  }

  return (
    <>
      <Hero
        image={<IconTile icon={ClipboardPaste} size={STEP_IMAGE_SIZE} isRound />}
        title="Paste your link"
        message="Copy the link from the email we sent you, and paste it here."
      />
      <StepActions>
        <TextField
          label="Sign-in link"
          icon={Link}
          placeholder="https://…"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          value={link}
          error={
            isInvalid ? 'That isn’t a Tutti sign-in link. Copy the whole link and try again.' : null
          }
          trailing={<TextButton label="Paste" onPress={pasteLink} style={styles.paste} />}
          onChangeText={(text) => {
            setLink(text);
            setIsInvalid(false);
          }}
          onSubmitEditing={() => submitLink(link)}
        />
        <Button label="Sign in with this link" onPress={() => submitLink(link)} />
        <Button label="Back" variant="plain" onPress={onBack} />
      </StepActions>
    </>
  );
}

const styles = StyleSheet.create({
  paste: { paddingRight: spacing.md },
});
