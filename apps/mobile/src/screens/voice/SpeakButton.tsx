import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { createThemedStyles, iconSize, radius, spacing, useTheme } from '../../theme';
import { getLanguageName } from '../../utils/languages';
import { StopIcon } from './StopIcon';
import { UnsupportedButton } from './UnsupportedButton';
import { usePlayback } from './usePlayback';

interface SpeakButtonProps {
  id: string;
  text: string;
  languageCode: string;
}

export function SpeakButton(props: SpeakButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isPlaying, unsupportedReason, startPlayback, stopPlayback } = usePlayback(props);
  const isNarrow = useIsNarrowLayout();
  const languageName = getLanguageName(props.languageCode);
  const label = `Read ${languageName} aloud`;

  if (unsupportedReason) {
    return <UnsupportedButton icon={VolumeOff} label={label} reason={unsupportedReason} />;
  }
  // One element serves both states, so that a screen reader keeps its focus.
  return (
    <Touchable
      aria-label={isPlaying ? `Stop reading ${languageName}` : label}
      onPress={isPlaying ? stopPlayback : () => startPlayback()}
      style={styles.button}
    >
      {isPlaying ? (
        <View style={[styles.pill, !isNarrow && styles.labelledPill]}>
          <StopIcon size={iconSize.chip} color={colors.accent} />
          {!isNarrow && (
            <AppText variant="label" color="accent">
              Stop
            </AppText>
          )}
        </View>
      ) : (
        <Volume2 size={iconSize.row} color={colors.accent} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ hues }) => ({
  button: { alignItems: 'center' },
  pill: {
    minWidth: 32,
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: hues.blue.tint,
  },
  labelledPill: { marginLeft: spacing.sm, paddingLeft: 10, paddingRight: spacing.md },
}));
