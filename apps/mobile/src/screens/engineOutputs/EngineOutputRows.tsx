import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type {
  EngineErrorCategory,
  EngineMode,
  EngineOutput,
  TranslationResult,
} from '../../api/types';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Spinner } from '../../components/Spinner';
import { TextButton } from '../../components/TextButton';
import { iconSize, MIN_TOUCH_SIZE, spacing, useTheme } from '../../theme';
import { getEngineErrorMessage, getEngineLabel } from '../../utils/engines';
import { formatNumber } from '../../utils/formatting';
import { DiffText } from './DiffText';

interface RowHeaderProps {
  engine: EngineMode;
  durationMs?: number;
  children: ReactNode;
}

interface EngineTextRowProps {
  output: EngineOutput;
  result: TranslationResult;
  onSelect: () => void;
}

interface EngineErrorRowProps {
  engine: EngineMode;
  error: EngineErrorCategory;
  isRetrying: boolean;
  onRetry: () => void;
}

function formatDuration(durationMs: number): string {
  return durationMs < 1000 ? `${durationMs} ms` : `${formatNumber(durationMs / 1000)} s`;
}

function RowHeader({ engine, durationMs, children }: RowHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="label" color="secondaryText">
          {getEngineLabel(engine)}
        </AppText>
        {durationMs !== undefined && (
          <AppText variant="secondary">{formatDuration(durationMs)}</AppText>
        )}
      </View>
      {children}
    </View>
  );
}

function SelectionControl({ output, result, onSelect }: EngineTextRowProps) {
  if (output.engine === result.chosenEngine)
    return <Badge label="In use" hue="green" icon={Check} />;
  if (output.engine !== 'combined' && output.text === result.combinedText) {
    return <AppText variant="secondary">Same wording</AppText>;
  }
  return (
    <TextButton
      label="Use this one"
      aria-label={`Use this one: ${getEngineLabel(output.engine)}`}
      onPress={onSelect}
    />
  );
}

export function EngineTextRow({ output, result, onSelect }: EngineTextRowProps) {
  return (
    <>
      <RowHeader engine={output.engine} durationMs={output.ms}>
        <SelectionControl output={output} result={result} onSelect={onSelect} />
      </RowHeader>
      <DiffText
        text={output.text}
        referenceText={result.combinedText}
        languageCode={result.targetLang}
        engineLabel={getEngineLabel(output.engine)}
      />
      {output.engine === 'google' && (
        <AppText variant="secondary" style={styles.attribution}>
          Translated by Google
        </AppText>
      )}
    </>
  );
}

export function EngineErrorRow({ engine, error, isRetrying, onRetry }: EngineErrorRowProps) {
  const { colors } = useTheme();
  return (
    <>
      <RowHeader engine={engine}>
        {isRetrying ? (
          <Spinner label={`Retrying ${getEngineLabel(engine)}`} />
        ) : (
          <TextButton
            label="Retry"
            aria-label={`Retry ${getEngineLabel(engine)}`}
            onPress={onRetry}
            style={styles.retry}
          />
        )}
      </RowHeader>
      <View style={styles.error}>
        <TriangleAlert size={iconSize.chip} color={colors.danger} />
        <AppText color="danger" style={styles.errorMessage}>
          {getEngineErrorMessage(error)}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The header is as high as a touch target, and its empty lower edge overlaps the text below.
  header: {
    zIndex: 1,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingVertical: spacing.md,
  },
  attribution: { marginTop: 2 },
  retry: { alignItems: 'flex-end' },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorMessage: { flex: 1 },
});
