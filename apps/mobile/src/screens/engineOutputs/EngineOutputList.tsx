import { StyleSheet, View } from 'react-native';

import type { EngineOutput, TranslationResult } from '../../api/types';
import { getLanguageName } from '../../utils/languages';
import { EngineErrorRow, EngineTextRow } from './EngineOutputRows';
import { createThemedStyles, spacing } from '../../theme';

interface EngineOutputListProps {
  result: TranslationResult;
  onSelectOutput: (output: EngineOutput) => void;
  onRetry: () => void;
  isRetrying?: boolean;
}

/** The combiner's output is listed only while the card shows another one. */
function getListedOutputs({ combinerOutput, chosenEngine, engineOutputs }: TranslationResult) {
  return combinerOutput && chosenEngine !== 'combined'
    ? [combinerOutput, ...engineOutputs]
    : engineOutputs;
}

export function EngineOutputList({
  result,
  onSelectOutput,
  onRetry,
  isRetrying = false,
}: EngineOutputListProps) {
  const styles = useStyles();
  return (
    <View role="list" aria-label={`Engines for ${getLanguageName(result.targetLang)}`}>
      {getListedOutputs(result).map((output) => (
        <View
          key={output.engine}
          role="listitem"
          testID={`engine-output-${output.engine}`}
          style={styles.item}
        >
          {output.error ? (
            <EngineErrorRow
              engine={output.engine}
              error={output.error}
              isRetrying={isRetrying}
              onRetry={onRetry}
            />
          ) : (
            <EngineTextRow
              output={output}
              result={result}
              onSelect={() => onSelectOutput(output)}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    paddingBottom: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
}));
