import { StyleSheet } from 'react-native';

import type { TranslationJob } from '../../../api/types';
import { Card } from '../../../components/Card';
import type { Draft } from '../../../stores/translationStore';
import { findResult, hasText } from '../../../utils/jobResults';
import { FailedResult } from './FailedResult';
import { FinalResult } from './FinalResult';
import { PendingResult } from './PendingResult';

interface ResultCardProps {
  job: TranslationJob;
  targetLang: string;
  draft: Draft | undefined;
  isSending: boolean;
  onRetry: () => void;
}

export function ResultCard(props: ResultCardProps) {
  return (
    <Card testID={`result-card-${props.targetLang}`} style={styles.card}>
      <CardContent {...props} />
    </Card>
  );
}

function CardContent({ job, targetLang, draft, isSending, onRetry }: ResultCardProps) {
  const result = findResult(job, targetLang);
  if (result && hasText(result))
    return <FinalResult job={job} result={result} isRetrying={isSending} onRetry={onRetry} />;
  const isAwaitingResend = isSending && job.status !== 'pending';
  if (!result || isAwaitingResend) return <PendingResult targetLang={targetLang} draft={draft} />;
  return (
    <FailedResult
      result={result}
      engineMode={job.engineMode}
      isSending={isSending}
      onRetry={onRetry}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6, paddingBottom: 2 },
});
