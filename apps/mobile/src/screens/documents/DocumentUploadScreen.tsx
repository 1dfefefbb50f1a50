import FileUp from 'lucide-react-native/icons/file-up';
import { useEffect } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScrollScreen } from '../../components/ScrollScreen';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../stores/toastStore';
import { useUploadStore } from '../../stores/uploadStore';
import { useUsageStore } from '../../stores/usageStore';
import { findFileProblem } from '../../utils/documentFiles';
import { formatFileSize } from '../../utils/formatting';
import { DocumentHeading } from './DocumentHeading';
import { getFormatLabel, joinDetails } from './documentLabels';
import { RejectedFile } from './RejectedFile';
import { UploadForm } from './UploadForm';

function closeDraft(): void {
  const { percent, discardDraft } = useUploadStore.getState();
  if (percent !== null) showToast('Upload cancelled');
  discardDraft();
}

export function DocumentUploadScreen({ navigation }: ScreenProps<'DocumentUpload'>) {
  const { file, pickFile } = useUploadStore();
  const maxSizeBytes = useUsageStore((state) => state.limits.documentSizeBytes);
  useEffect(() => closeDraft, []);

  if (!file) {
    return (
      <ScrollScreen>
        <EmptyState
          icon={FileUp}
          title="Choose a document"
          message="Tutti translates PDF and Word (.docx) files."
          action={{ label: 'Choose a file', onPress: pickFile }}
        />
      </ScrollScreen>
    );
  }

  const { name, mimeType, sizeBytes } = file;
  const problem = findFileProblem(file, maxSizeBytes);
  return (
    <ScrollScreen>
      <OfflineBanner />
      <DocumentHeading
        fileName={name}
        mimeType={mimeType}
        details={joinDetails(getFormatLabel(name, mimeType), formatFileSize(sizeBytes))}
      />
      {problem ? (
        <RejectedFile problem={problem} sizeBytes={sizeBytes} />
      ) : (
        <UploadForm
          key={file.uri}
          file={file}
          onUploaded={(documentId) => navigation.replace('DocumentDetail', { documentId })}
        />
      )}
    </ScrollScreen>
  );
}
