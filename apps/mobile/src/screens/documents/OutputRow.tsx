import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ApiError } from '../../api/errors';
import type { DocumentJob, DocumentOutput } from '../../api/types';
import { Chip } from '../../components/Chip';
import { Confirmation } from '../../components/Confirmation';
import { IconButton } from '../../components/IconButton';
import { LanguageTile } from '../../components/LanguageTile';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getServices } from '../../services/registry';
import { useDocumentStore } from '../../stores/documentStore';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { spacing } from '../../theme';
import { formatFileSize } from '../../utils/formatting';
import { getLanguageName } from '../../utils/languages';
import { getFormatLabel, joinDetails } from './documentLabels';
import { useDocumentAction } from './useDocumentAction';

interface OutputRowProps {
  document: DocumentJob;
  output: DocumentOutput;
}

function showDownloadError(error: unknown): void {
  if (error instanceof ApiError) showErrorToast(error);
  else showToast('Couldn’t download that file. Try again.', { kind: 'error' });
}

function useOutputActions({ document, output }: OutputRowProps) {
  const navigation = useAppNavigation();
  const store = useDocumentStore.getState();

  async function openShareSheet(dialogTitle: string): Promise<void> {
    const file = await store.downloadOutput(document, output);
    if (navigation.isFocused()) await getServices().files.shareFile(file, dialogTitle);
  }

  const [openOutput, isOpening] = useDocumentAction(
    () => openShareSheet('Open with'),
    showDownloadError,
  );
  const [shareOutput, isSharing] = useDocumentAction(
    () => openShareSheet('Share'),
    showDownloadError,
  );
  const [deleteOutput, isDeleting] = useDocumentAction(() =>
    store.deleteOutput(document.id, output.lang),
  );
  return { openOutput, shareOutput, deleteOutput, isBusy: isOpening || isSharing || isDeleting };
}

export function OutputRow({ document, output }: OutputRowProps) {
  const { openOutput, shareOutput, deleteOutput, isBusy } = useOutputActions({ document, output });
  const [isConfirming, setIsConfirming] = useState(false);
  const isSingleLine = !useIsNarrowLayout();
  const languageName = getLanguageName(output.lang);
  const formatLabel = getFormatLabel(output.fileName, document.mimeType);

  const actions = (
    <View style={[styles.actions, isSingleLine ? styles.trailing : styles.stacked]}>
      <View>
        <Chip
          label="Open"
          aria-label={`Open ${languageName}`}
          hue="blue"
          disabled={isBusy}
          onPress={openOutput}
          style={isBusy && styles.hidden}
        />
        {isBusy && (
          <View style={[StyleSheet.absoluteFill, styles.spinner]}>
            <Spinner label={`Working on ${languageName}`} color="accent" />
          </View>
        )}
      </View>
      <IconButton
        icon={Share}
        label={`Share ${languageName}`}
        disabled={isBusy}
        onPress={shareOutput}
      />
      <IconButton
        icon={Trash}
        label={`Delete ${languageName}`}
        disabled={isBusy}
        onPress={() => setIsConfirming(true)}
      />
    </View>
  );

  return (
    <View>
      <ListRow
        title={languageName}
        subtitle={joinDetails(formatLabel, formatFileSize(output.sizeBytes))}
        leading={<LanguageTile code={output.lang} />}
        trailing={isSingleLine && actions}
      />
      {!isSingleLine && actions}
      <Confirmation
        visible={isConfirming}
        title={`Delete the ${languageName} translation?`}
        message="To get it back, you’ll need to upload the document again."
        confirmLabel="Delete"
        cancelLabel="Keep"
        isDestructive
        onClose={() => setIsConfirming(false)}
        onConfirm={deleteOutput}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
  trailing: { marginRight: -spacing.md },
  stacked: { marginTop: -spacing.xs, paddingLeft: 60, paddingBottom: spacing.xs },
  hidden: { opacity: 0 },
  spinner: { justifyContent: 'center' },
});
