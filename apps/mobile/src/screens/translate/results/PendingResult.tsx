import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Skeleton } from '../../../components/Skeleton';
import type { Draft } from '../../../stores/translationStore';
import { MIN_TOUCH_SIZE, spacing, typography } from '../../../theme';
import { getEngineLabel } from '../../../utils/engines';
import { getLanguageName } from '../../../utils/languages';
import { CardHeader } from './CardHeader';
import { ResultText } from './ResultText';

interface PendingResultProps {
  targetLang: string;
  draft: Draft | undefined;
}

/** A skeleton or draft with the height of a final result, so that the cards below stay put. */
export function PendingResult({ targetLang, draft }: PendingResultProps) {
  return (
    <>
      <CardHeader
        targetLang={targetLang}
        badge={draft && <Badge icon={LoaderCircle} isIconSpinning label="Refining…" />}
      />
      {draft ? (
        <>
          <ResultText text={draft.text} languageCode={targetLang} isDraft />
          <View style={styles.footer}>
            <AppText variant="secondary">{`Draft from ${getEngineLabel(draft.engine)}`}</AppText>
          </View>
        </>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={`Translating into ${getLanguageName(targetLang)}`}
          style={styles.skeleton}
        >
          <Skeleton width="78%" />
          <Skeleton width="44%" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  skeleton: {
    height: typography.translation.lineHeight + MIN_TOUCH_SIZE,
    gap: spacing.md,
    paddingTop: 10,
  },
});
