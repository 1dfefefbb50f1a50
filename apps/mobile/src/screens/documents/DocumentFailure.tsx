import RotateCw from 'lucide-react-native/icons/rotate-cw';

import type { DocumentJob } from '../../api/types';
import { AppText } from '../../components/AppText';
import { LanguageBadges } from '../../components/Badge';
import { Button } from '../../components/Button';
import { useLimitHandler } from '../../hooks/useLimitHandler';
import { useDocumentStore } from '../../stores/documentStore';
import { useUsageStore } from '../../stores/usageStore';
import { describeFailure } from './documentFailures';
import { ProblemCard } from './ProblemCard';
import { useDocumentAction } from './useDocumentAction';
import { useStartUpload } from './useStartUpload';

export function DocumentFailure({ document }: { document: DocumentJob }) {
  const plan = useUsageStore((state) => state.plan);
  const handleLimit = useLimitHandler();
  const startUpload = useStartUpload();
  const [retryDocument, isRetrying] = useDocumentAction(() =>
    useDocumentStore.getState().retryDocument(document.id),
  );
  const { title, advice, remedy } = describeFailure(document, plan);

  return (
    <>
      <ProblemCard title={title} advice={advice}>
        <LanguageBadges codes={document.targetLangs} />
      </ProblemCard>
      {remedy === 'upgrade' && (
        <Button label="See Premium" onPress={() => handleLimit('pages_per_document')} />
      )}
      {remedy === 'chooseFile' && <Button label="Choose another file" onPress={startUpload} />}
      <Button
        label="Retry"
        icon={RotateCw}
        variant={remedy === 'retry' ? 'primary' : 'secondary'}
        isLoading={isRetrying}
        onPress={retryDocument}
      />
      <AppText variant="secondary" isCentered>
        This didn’t count towards your monthly documents.
      </AppText>
    </>
  );
}
