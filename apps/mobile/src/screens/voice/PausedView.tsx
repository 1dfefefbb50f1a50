import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Languages from 'lucide-react-native/icons/languages';
import MicOff from 'lucide-react-native/icons/mic-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { DictationFailure } from '../../services/dictation/types';
import { getServices } from '../../services/registry';
import { useDictationStore } from '../../stores/dictationStore';
import { spacing } from '../../theme';
import { getLanguageName } from '../../utils/languages';
import { Transcript } from './Transcript';

interface FailureDescription {
  icon: LucideIcon;
  title: string;
  message: string;
  action: 'openSettings' | 'chooseLanguage' | 'retry';
}

function describeFailure(failure: DictationFailure, languageName: string): FailureDescription {
  const isIos = Platform.OS === 'ios';
  const descriptions: Record<DictationFailure, FailureDescription> = {
    permission_denied: {
      icon: MicOff,
      title: 'Tutti can’t use the microphone',
      message: isIos
        ? 'To dictate, turn on Microphone and Speech Recognition for Tutti in Settings.'
        : 'To dictate, allow Tutti to use the microphone in Settings.',
      action: 'openSettings',
    },
    recognizer_unavailable: {
      icon: MicOff,
      title: 'Dictation isn’t available',
      message: isIos
        ? 'Check your connection, and that Dictation is on in Settings › General › Keyboard.'
        : 'Install or turn on a speech recognition app, such as Google’s, and let it use the microphone.',
      action: 'retry',
    },
    unsupported_language: {
      icon: Languages,
      title: `No dictation in ${languageName}`,
      message: 'This phone can’t recognise it. Choose another language, or type your text.',
      action: 'chooseLanguage',
    },
    no_speech: {
      icon: AudioLines,
      title: 'Didn’t hear anything',
      message: 'Hold the phone a little closer and speak again.',
      action: 'retry',
    },
    network: {
      icon: WifiOff,
      title: 'Dictation needs a connection',
      message: 'Check your Wi-Fi or mobile data.',
      action: 'retry',
    },
    interrupted: {
      icon: CirclePause,
      title: 'Dictation stopped',
      message: 'It stops for a call, when another app uses the microphone or when you leave Tutti.',
      action: 'retry',
    },
  };
  return descriptions[failure];
}

interface PausedViewProps {
  failure: DictationFailure;
  onChooseLanguage: () => void;
}

export function PausedView({ failure, onChooseLanguage }: PausedViewProps) {
  const { finalText, languageCode, startListening, acceptTranscript } = useDictationStore();
  const { icon, title, message, action } = describeFailure(failure, getLanguageName(languageCode));
  const buttonProps = {
    openSettings: { label: 'Open Settings', onPress: () => getServices().links.openSettings() },
    chooseLanguage: { label: 'Choose a language', onPress: onChooseLanguage },
    retry: {
      label: finalText ? 'Keep speaking' : 'Try again',
      onPress: () => startListening(languageCode),
    },
  }[action];
  const notice = `${failure === 'no_speech' ? 'Paused after a silence' : title}. Your words are kept.`;
  useAnnouncement(finalText ? notice : title);

  if (finalText) {
    return (
      <>
        <Transcript />
        <Banner icon={icon} message={notice} />
        <Button label="Add this text" onPress={acceptTranscript} />
        <Button variant="secondary" {...buttonProps} />
      </>
    );
  }
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.description}>
        <IconTile icon={icon} hue={failure === 'no_speech' ? 'blue' : 'orange'} size={72} isRound />
        <AppText role="heading" variant="title" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      </ScrollView>
      <Button {...buttonProps} />
    </>
  );
}

const styles = StyleSheet.create({
  description: {
    // The height of the transcript and the level meter, so that the sheet does not move.
    minHeight: 230,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.lg,
  },
  title: { marginTop: spacing.sm },
});
