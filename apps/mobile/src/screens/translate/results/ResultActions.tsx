import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TranslationJob, TranslationResult } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { copyText, shareText } from '../../../stores/textActions';
import { useTranslationStore } from '../../../stores/translationStore';
import { iconSize, MIN_TOUCH_SIZE, spacing, useTheme } from '../../../theme';
import { formatCount } from '../../../utils/formatting';
import { playLightHaptic } from '../../../utils/haptics';
import { hasFailure } from '../../../utils/jobResults';
import { getLanguageName } from '../../../utils/languages';
import { SpeakButton } from '../../voice/SpeakButton';
import { SourceCorrection } from './SourceCorrection';

interface EnginesToggleProps {
  result: TranslationResult;
  areEnginesShown: boolean;
  onToggleEngines: () => void;
}

interface ResultActionsProps extends EnginesToggleProps {
  job: TranslationJob;
}

function toggleFavourite(): void {
  playLightHaptic();
  void useTranslationStore.getState().toggleFavourite();
}

export function ResultActions({ job, ...toggleProps }: ResultActionsProps) {
  const { id, targetLang, combinedText, chosenEngine, engineOutputs } = toggleProps.result;
  const languageName = getLanguageName(targetLang);
  return (
    <View style={styles.row}>
      <SpeakButton id={id} text={combinedText} languageCode={targetLang} />
      <IconButton
        icon={Copy}
        label={`Copy ${languageName}`}
        onPress={() => copyText(combinedText, `${languageName} copied`)}
      />
      <IconButton
        icon={Share}
        label={`Share ${languageName}`}
        onPress={() => shareText(combinedText)}
      />
      <IconButton
        icon={Star}
        label={job.favourite ? 'Remove from favourites' : 'Add to favourites'}
        color={job.favourite ? 'star' : 'secondaryText'}
        isFilled={job.favourite}
        onPress={toggleFavourite}
      />
      {engineOutputs.length > 0 && <EnginesToggle {...toggleProps} />}
      {chosenEngine === 'same_language' && <SourceCorrection job={job} />}
    </View>
  );
}

function EnginesToggle({ result, areEnginesShown, onToggleEngines }: EnginesToggleProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const Chevron = areEnginesShown ? ChevronUp : ChevronDown;
  const label = formatCount(result.engineOutputs.length, 'engine');
  const hasFailedEngine = hasFailure(result);
  return (
    <Touchable
      aria-label={`${label} for ${getLanguageName(result.targetLang)}${hasFailedEngine ? ', with an error' : ''}`}
      aria-expanded={areEnginesShown}
      onPress={onToggleEngines}
      // Enlarged text moves to its own line. Otherwise the label shrinks while Stop is shown.
      style={[styles.toggle, fontScale <= 1 && { flexBasis: MIN_TOUCH_SIZE }]}
    >
      {hasFailedEngine ? <TriangleAlert size={13} color={colors.warning} /> : null}
      <AppText variant="secondary" numberOfLines={1} style={styles.toggleLabel}>
        {label}
      </AppText>
      <Chevron size={iconSize.chip} color={colors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginLeft: -spacing.md },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    flexGrow: 1,
    gap: 3,
    marginRight: -spacing.xs,
  },
  toggleLabel: { flexShrink: 1 },
});
