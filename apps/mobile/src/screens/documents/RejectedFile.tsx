import { planLimits } from '../../api/generated/catalog';
import { Button } from '../../components/Button';
import { useLimitHandler } from '../../hooks/useLimitHandler';
import { useUploadStore } from '../../stores/uploadStore';
import { useUsageStore } from '../../stores/usageStore';
import type { FileProblem } from '../../utils/documentFiles';
import { getLimitMessage } from '../../utils/errorMessages';
import { formatFileSize } from '../../utils/formatting';
import { describeErrorCode } from './documentFailures';
import { ProblemCard } from './ProblemCard';

const PREMIUM_SIZE_BYTES = planLimits.premium.documentSizeBytes;

interface RejectedFileProps {
  problem: FileProblem;
  sizeBytes: number;
}

export function RejectedFile({ problem, sizeBytes }: RejectedFileProps) {
  const limits = useUsageStore((state) => state.limits);
  const pickFile = useUploadStore((state) => state.pickFile);
  const handleLimit = useLimitHandler();
  const wouldPremiumHelp = problem === 'too_large' && sizeBytes <= PREMIUM_SIZE_BYTES;
  const sizeAdvice = wouldPremiumHelp
    ? `Premium takes up to ${formatFileSize(PREMIUM_SIZE_BYTES)}.`
    : 'Compress it, or split it into smaller files.';

  return (
    <>
      {problem === 'too_large' ? (
        <ProblemCard
          title="This file is too large"
          advice={`${getLimitMessage('document_size', limits)} ${sizeAdvice}`}
        />
      ) : (
        <ProblemCard {...describeErrorCode(problem)} />
      )}
      {wouldPremiumHelp && (
        <Button label="See Premium" onPress={() => handleLimit('document_size')} />
      )}
      <Button
        label="Choose another file"
        variant={wouldPremiumHelp ? 'secondary' : 'primary'}
        onPress={pickFile}
      />
    </>
  );
}
