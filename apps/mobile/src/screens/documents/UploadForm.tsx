import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ApiError } from '../../api/errors';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useLimitHandler } from '../../hooks/useLimitHandler';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { LocalFile } from '../../services/files/types';
import { useNetworkStore } from '../../stores/networkStore';
import { useSessionStore } from '../../stores/sessionStore';
import { GlossarySyncError, useUploadStore } from '../../stores/uploadStore';
import { selectRemainingDocumentCount, useUsageStore } from '../../stores/usageStore';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatCount } from '../../utils/formatting';
import { describeErrorCode, hasDescription, type FailureDescription } from './documentFailures';
import { ProblemCard } from './ProblemCard';
import { ProgressCard } from './ProgressCard';
import { UploadSettings } from './UploadSettings';
import { useDocumentAction } from './useDocumentAction';

interface UploadFormProps {
  file: LocalFile;
  onUploaded: (documentId: string) => void;
}

function describeUploadError(error: unknown): FailureDescription {
  if (error instanceof ApiError && hasDescription(error.code)) return describeErrorCode(error.code);
  if (error instanceof GlossarySyncError) {
    return {
      title: 'Your glossary hasn’t synced',
      advice: 'Check your connection and try again.',
      remedy: 'retry',
    };
  }
  return { title: 'Upload failed', advice: getErrorMessage(error), remedy: 'retry' };
}

export function UploadForm({ file, onUploaded }: UploadFormProps) {
  const { percent, pickFile, uploadFile, cancelUpload } = useUploadStore();
  const [error, setError] = useState<unknown>(null);

  const [submitFile] = useDocumentAction(async () => {
    setError(null);
    const document = await uploadFile(file);
    if (document) onUploaded(document.id);
  }, setError);

  if (percent !== null) {
    return (
      <>
        <ProgressCard
          label="Upload progress"
          percent={percent}
          caption="Uploading. Keep Tutti open."
        />
        <Button label="Cancel upload" variant="destructive" onPress={cancelUpload} />
      </>
    );
  }
  const failure = error === null ? null : describeUploadError(error);
  if (failure?.remedy === 'chooseFile') {
    return (
      <>
        <ProblemCard {...failure} />
        <Button label="Choose another file" onPress={pickFile} />
      </>
    );
  }
  return (
    <>
      {failure && <ProblemCard {...failure} />}
      <UploadSettings />
      <View style={styles.footer}>
        <SubmitButton onSubmit={submitFile} />
        <Button label="Choose another file" variant="plain" onPress={pickFile} />
      </View>
    </>
  );
}

function SubmitButton({ onSubmit }: { onSubmit: () => void }) {
  const navigation = useAppNavigation();
  const handleLimit = useLimitHandler();
  const isSignedIn = useSessionStore((state) => state.user !== null);
  const isOffline = useNetworkStore((state) => state.isOffline);
  const hasTargets = useUploadStore((state) => state.targetLangs.length > 0);
  const remainingCount = useUsageStore(selectRemainingDocumentCount);

  function getHint(): string {
    if (!isSignedIn) return 'Documents need a free account.';
    if (!hasTargets) return 'Add a language to translate into.';
    return `${formatCount(remainingCount, 'document')} left this month`;
  }

  return (
    <View style={styles.submit}>
      <AppText variant="secondary" isCentered>
        {getHint()}
      </AppText>
      {isSignedIn ? (
        <Button
          label="Translate document"
          disabled={isOffline || !hasTargets}
          onPress={remainingCount > 0 ? onSubmit : () => handleLimit('documents_per_month')}
        />
      ) : (
        <Button label="Sign in to translate" onPress={() => navigation.navigate('SignIn')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xs },
  submit: { gap: spacing.sm },
});
