import { StyleSheet, View } from 'react-native';

import type { TranslationJob } from '../../../api/types';
import { AdBanner } from '../../../components/AdBanner';
import { Banner } from '../../../components/Banner';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { findLimitName } from '../../../hooks/useLimitHandler';
import { useComposerStore } from '../../../stores/composerStore';
import { useTranslationStore } from '../../../stores/translationStore';
import { useUsageStore } from '../../../stores/usageStore';
import { spacing } from '../../../theme';
import { getErrorMessage, getLimitMessage } from '../../../utils/errorMessages';
import { formatList } from '../../../utils/formatting';
import { findResult, hasText, sortTargets } from '../../../utils/jobResults';
import { getLanguageName } from '../../../utils/languages';
import { useJobActions } from '../useJobActions';
import { ResultCard } from './ResultCard';

function describeOutcome({ results }: TranslationJob): string {
  const listLanguages = (isTranslated: boolean) =>
    formatList(
      results
        .filter((result) => hasText(result) === isTranslated)
        .map((result) => getLanguageName(result.targetLang)),
    );
  const translatedNames = listLanguages(true);
  const failedNames = listLanguages(false);
  return [
    translatedNames && `Translated into ${translatedNames}.`,
    failedNames && `${failedNames} failed.`,
  ]
    .join(' ')
    .trim();
}

export function ResultList() {
  const { job, drafts, isSending, requestError } = useTranslationStore();
  const chipOrder = useComposerStore((state) => state.targetLangs);
  const { retryJob } = useJobActions();
  useAnnouncement(job && !isSending && !requestError ? describeOutcome(job) : null);
  if (!job) return null;

  const targetLangs = sortTargets(job.targetLangs, chipOrder).filter(
    (code) => isSending || findResult(job, code),
  );
  return (
    <View style={styles.list}>
      {requestError !== null && <RequestErrorBanner error={requestError} onRetry={retryJob} />}
      {targetLangs.map((targetLang) => (
        <ResultCard
          key={targetLang}
          job={job}
          targetLang={targetLang}
          draft={drafts[targetLang]}
          isSending={isSending}
          onRetry={retryJob}
        />
      ))}
      {job.results.some(hasText) && <AdBanner />}
    </View>
  );
}

function RequestErrorBanner({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const limits = useUsageStore((state) => state.limits);
  const limitName = findLimitName(error);
  const message = limitName ? getLimitMessage(limitName, limits) : getErrorMessage(error);
  return <Banner hue="red" message={message} action={{ label: 'Retry', onPress: onRetry }} />;
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
