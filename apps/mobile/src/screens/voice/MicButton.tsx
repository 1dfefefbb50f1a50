import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';

import { IconButton } from '../../components/IconButton';
import { useComposerStore } from '../../stores/composerStore';
import {
  selectDictationLocale,
  useDictationLanguageStore,
} from '../../stores/dictationLanguageStore';
import { useDictationStore } from '../../stores/dictationStore';
import { AUTO_DETECT, getLanguageName } from '../../utils/languages';
import { UnsupportedButton } from './UnsupportedButton';
import { VoiceInputSheet } from './VoiceInputSheet';

export function MicButton() {
  const sourceLang = useComposerStore((state) => state.sourceLang);
  const openSheet = useDictationStore((state) => state.openSheet);
  const isSupported = useDictationLanguageStore(
    (state) => sourceLang === AUTO_DETECT || selectDictationLocale(state, sourceLang) !== undefined,
  );

  return (
    <>
      {isSupported ? (
        <IconButton icon={Mic} label="Dictate" isTinted onPress={openSheet} />
      ) : (
        <UnsupportedButton
          icon={MicOff}
          label="Dictate"
          reason={`This phone can’t recognise spoken ${getLanguageName(sourceLang)}. Type your text instead.`}
          isTinted
        />
      )}
      <VoiceInputSheet />
    </>
  );
}
