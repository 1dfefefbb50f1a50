import FileX from 'lucide-react-native/icons/file-x';
import Trash from 'lucide-react-native/icons/trash';
import { useLayoutEffect, useState } from 'react';

import type { DocumentJob } from '../../api/types';
import { Button } from '../../components/Button';
import { Confirmation } from '../../components/Confirmation';
import { EmptyState } from '../../components/EmptyState';
import { HeaderButton } from '../../components/HeaderButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScrollScreen } from '../../components/ScrollScreen';
import type { ScreenProps } from '../../navigation/types';
import { findDocument, isDocumentActive, useDocumentStore } from '../../stores/documentStore';
import { showToast } from '../../stores/toastStore';
import { formatFileSize } from '../../utils/formatting';
import { AUTO_DETECT, getLanguageName } from '../../utils/languages';
import { DocumentFailure } from './DocumentFailure';
import { DocumentHeading } from './DocumentHeading';
import { formatPageCount, joinDetails } from './documentLabels';
import { DocumentOptions } from './DocumentOptions';
import { DocumentOutputs } from './DocumentOutputs';
import { DocumentProgress } from './DocumentProgress';
import { useDocumentAction } from './useDocumentAction';

function formatDetails({ sourceLang, detectedLang, pageCount, sizeBytes }: DocumentJob): string {
  const languageCode = sourceLang === AUTO_DETECT ? detectedLang : sourceLang;
  return joinDetails(
    languageCode && getLanguageName(languageCode),
    formatPageCount(pageCount),
    formatFileSize(sizeBytes),
  );
}

export function DocumentDetailScreen({ navigation, route }: ScreenProps<'DocumentDetail'>) {
  const { documentId } = route.params;
  const document = useDocumentStore((state) => findDocument(state, documentId));
  const [isConfirming, setIsConfirming] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);
  const isFinished = document !== undefined && !isDocumentActive(document);

  const [deleteDocument, isDeleting] = useDocumentAction(async () => {
    await useDocumentStore.getState().deleteDocument(documentId);
    setIsDeleted(true);
    showToast('Document deleted', { kind: 'success' });
    if (navigation.isFocused()) navigation.goBack();
  });

  useLayoutEffect(() => {
    const renderDeleteButton = () => (
      <HeaderButton
        label="Delete document"
        icon={Trash}
        isIconOnly
        disabled={isDeleting}
        onPress={() => setIsConfirming(true)}
      />
    );
    navigation.setOptions({ headerRight: isFinished ? renderDeleteButton : undefined });
  }, [isDeleting, isFinished, navigation]);

  if (!document) {
    return isDeleting || isDeleted ? null : (
      <ScrollScreen>
        <EmptyState
          icon={FileX}
          hue="grey"
          title="This document isn’t available"
          message="It was deleted on another device, or you’ve been signed out."
          action={{ label: 'Back to Documents', onPress: navigation.goBack }}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen>
      <OfflineBanner message="Offline — connect to update or download" />
      <DocumentHeading
        fileName={document.fileName}
        mimeType={document.mimeType}
        details={formatDetails(document)}
      />
      {document.status === 'done' && <DocumentOutputs document={document} />}
      {document.status === 'failed' && <DocumentFailure document={document} />}
      {!isFinished && <DocumentProgress document={document} />}
      <DocumentOptions document={document} />
      {!isFinished && (
        <Button
          label="Cancel and delete"
          variant="destructive"
          isLoading={isDeleting}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <Confirmation
        visible={isConfirming}
        title="Delete this document?"
        message={
          isFinished
            ? 'The file and its translations will be removed from your account and this phone.'
            : 'The translation will stop. If it has already started, it still counts towards this month’s documents.'
        }
        confirmLabel="Delete"
        cancelLabel="Keep"
        isDestructive
        onClose={() => setIsConfirming(false)}
        onConfirm={deleteDocument}
      />
    </ScrollScreen>
  );
}
