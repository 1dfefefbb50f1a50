import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';

import type { EngineMode, TranslationResult } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Chip } from '../../../components/Chip';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { spacing } from '../../../theme';
import { getEngineLabel } from '../../../utils/engines';
import { getLanguageName } from '../../../utils/languages';
import { CardHeader } from './CardHeader';

interface FailedResultProps {
  result: TranslationResult;
  engineMode: EngineMode;
  isSending: boolean;
  onRetry: () => void;
}

function describeFailure(
  { targetLang, engineOutputs }: TranslationResult,
  engineMode: EngineMode,
): string {
  const languageName = getLanguageName(targetLang);
  if (engineOutputs.every(({ error }) => error === 'unsupported_language')) {
    return engineMode === 'combined'
      ? `No engine on your plan offers ${languageName} right now.`
      : `${getEngineLabel(engineMode)} doesn’t offer ${languageName}. Choose Combined instead.`;
  }
  if (engineOutputs.every(({ error }) => error === 'content_blocked')) {
    return 'The engine declined this text. Reword it or choose another engine.';
  }
  return `No engine answered for ${languageName}.`;
}

export function FailedResult({ result, engineMode, isSending, onRetry }: FailedResultProps) {
  const isStacked = useHasLargeText();
  return (
    <>
      <CardHeader targetLang={result.targetLang} badge={<Badge hue="red" label="Failed" />} />
      <View style={[styles.body, !isStacked && styles.row]}>
        <AppText color="secondaryText" style={styles.message}>
          {describeFailure(result, engineMode)}
        </AppText>
        <Chip
          hue="blue"
          icon={RotateCw}
          label="Retry"
          aria-label={`Retry ${getLanguageName(result.targetLang)}`}
          disabled={isSending}
          onPress={onRetry}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { alignItems: 'flex-start', gap: spacing.sm, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  message: { flexShrink: 1 },
});
