import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Share from 'lucide-react-native/icons/share';
import Turtle from 'lucide-react-native/icons/turtle';
import { useState } from 'react';

import type { TranslationJob, TranslationResult } from '../../../api/types';
import { ActionMenu, type MenuAction } from '../../../components/ActionMenu';
import { IconButton } from '../../../components/IconButton';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useComposerStore } from '../../../stores/composerStore';
import { useIsSpeechSupported, useSpeechStore } from '../../../stores/speechStore';
import { copyText, shareText } from '../../../stores/textActions';
import { formatAllResults, hasText } from '../../../utils/jobResults';
import { getLanguageName } from '../../../utils/languages';

interface ResultMenuProps {
  job: TranslationJob;
  result: TranslationResult;
  onTranslateBack: (() => void) | undefined;
}

function getJobActions(job: TranslationJob): MenuAction[] {
  if (job.status === 'pending' || job.results.filter(hasText).length < 2) return [];
  const formatJob = () => formatAllResults(job, useComposerStore.getState().targetLangs);
  return [
    { icon: Copy, title: 'Copy all', onPress: () => copyText(formatJob(), 'All languages copied') },
    { icon: Share, title: 'Share all', onPress: () => shareText(formatJob()) },
  ];
}

export function ResultMenu({ job, result, onTranslateBack }: ResultMenuProps) {
  const navigation = useAppNavigation();
  const speakText = useSpeechStore((state) => state.speakText);
  const isSpeechSupported = useIsSpeechSupported(result.targetLang);
  const [isOpen, setIsOpen] = useState(false);
  const languageName = getLanguageName(result.targetLang);
  const content = { text: result.combinedText, languageCode: result.targetLang };

  const resultActions: MenuAction[] = [
    {
      icon: Maximize2,
      title: 'Show full screen',
      onPress: () => navigation.navigate('FullScreen', content),
    },
  ];
  if (isSpeechSupported) {
    const onPress = () => speakText({ ...content, id: result.id, isSlow: true });
    resultActions.push({ icon: Turtle, title: 'Read slowly', onPress });
  }
  if (onTranslateBack) {
    resultActions.push({ icon: ArrowLeftRight, title: 'Translate back', onPress: onTranslateBack });
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={`More for ${languageName}`}
        onPress={() => setIsOpen(true)}
      />
      <ActionMenu
        visible={isOpen}
        title={languageName}
        actionGroups={[resultActions, getJobActions(job)]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
