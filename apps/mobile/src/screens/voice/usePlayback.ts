import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useIsSpeechSupported, useSpeechStore, type Playback } from '../../stores/speechStore';
import { getLanguageName } from '../../utils/languages';

/** Controls one text's playback, and stops it when the text or its screen is no longer shown. */
export function usePlayback({ id, text, languageCode }: Playback) {
  const isPlaying = useSpeechStore((state) => state.playback?.id === id);
  const speakText = useSpeechStore((state) => state.speakText);
  const stopPlayback = useSpeechStore((state) => state.stopSpeaking);
  const isSupported = useIsSpeechSupported(languageCode);

  useFocusEffect(
    useCallback(
      () => () => {
        const { playback } = useSpeechStore.getState();
        if (playback?.id === id && playback.text === text) void stopPlayback();
      },
      [id, text, stopPlayback],
    ),
  );

  return {
    isPlaying,
    unsupportedReason: isSupported
      ? null
      : `This phone has no ${getLanguageName(languageCode)} voice, so Tutti can’t read this aloud.`,
    startPlayback: (options?: Pick<Playback, 'isSlow'>) =>
      void speakText({ id, text, languageCode, ...options }),
    stopPlayback,
  };
}
