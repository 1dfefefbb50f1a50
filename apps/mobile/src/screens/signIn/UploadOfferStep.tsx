import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { IconTile } from '../../components/IconTile';
import { useSessionStore } from '../../stores/sessionStore';
import { useSignInStore, type RecordCounts } from '../../stores/signInStore';
import { useSyncStore } from '../../stores/syncStore';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { formatCount, formatList } from '../../utils/formatting';
import { STEP_IMAGE_SIZE, StepActions } from './StepActions';

function formatRecordCounts({ jobCount, presetCount, termCount }: RecordCounts): string {
  const countsByNoun = { translation: jobCount, preset: presetCount, 'glossary term': termCount };
  return formatList(
    Object.entries(countsByNoun)
      .filter(([, count]) => count > 0)
      .map(([noun, count]) => formatCount(count, noun)),
  );
}

export function UploadOfferStep({ recordCounts }: { recordCounts: RecordCounts }) {
  const email = useSessionStore((state) => state.user?.email ?? 'your account');
  const uploadGuestRecords = useSyncStore((state) => state.uploadGuestRecords);
  const dismissVerification = useSignInStore((state) => state.dismissVerification);
  const [isUploading, setIsUploading] = useState(false);

  async function acceptOffer() {
    setIsUploading(true);
    try {
      await uploadGuestRecords();
      showToast('Added to your account', { kind: 'success' });
      dismissVerification();
    } catch (error) {
      showErrorToast(error);
      setIsUploading(false);
    }
  }

  return (
    <>
      <Hero
        image={<IconTile icon={CloudUpload} hue="green" size={STEP_IMAGE_SIZE} isRound />}
        title="You’re signed in"
        message={`This phone has ${formatRecordCounts(recordCounts)} from before. Upload to ${email} to have everything on all your devices?`}
      />
      <StepActions>
        <Button label="Upload to my account" isLoading={isUploading} onPress={acceptOffer} />
        <Button label="Keep on this phone only" variant="plain" onPress={dismissVerification} />
      </StepActions>
    </>
  );
}
