import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';

import type { ChosenEngine, TranslationJob, TranslationResult } from '../../../api/types';
import { Badge } from '../../../components/Badge';
import { useTranslationStore } from '../../../stores/translationStore';
import { getEngineLabel } from '../../../utils/engines';
import { EngineOutputList } from '../../engineOutputs/EngineOutputList';
import { BackTranslationPanel } from './BackTranslationPanel';
import { CardHeader } from './CardHeader';
import { ResultActions } from './ResultActions';
import { ResultMenu } from './ResultMenu';
import { ResultNotes } from './ResultNotes';
import { ResultText } from './ResultText';
import { useBackTranslation } from './useBackTranslation';

interface FinalResultProps {
  job: TranslationJob;
  result: TranslationResult;
  isRetrying: boolean;
  onRetry: () => void;
}

export function FinalResult({ job, result, isRetrying, onRetry }: FinalResultProps) {
  const selectOutput = useTranslationStore((state) => state.selectOutput);
  const backTranslation = useBackTranslation(job, result);
  const [areEnginesShown, setAreEnginesShown] = useState(false);
  const { targetLang, combinedText } = result;

  return (
    <>
      <CardHeader
        targetLang={targetLang}
        badge={<EngineBadge engine={result.chosenEngine} />}
        menu={
          <ResultMenu job={job} result={result} onTranslateBack={backTranslation?.sendRequest} />
        }
      />
      <ResultText text={combinedText} languageCode={targetLang} />
      <ResultNotes result={result} />
      {backTranslation && <BackTranslationPanel {...backTranslation} />}
      <ResultActions
        result={result}
        job={job}
        areEnginesShown={areEnginesShown}
        onToggleEngines={() => setAreEnginesShown(!areEnginesShown)}
      />
      {areEnginesShown && (
        <EngineOutputList
          result={result}
          isRetrying={isRetrying}
          onRetry={onRetry}
          onSelectOutput={(output) => selectOutput(targetLang, output)}
        />
      )}
    </>
  );
}

function EngineBadge({ engine }: { engine: ChosenEngine }) {
  switch (engine) {
    case 'none':
      return null;
    case 'combined':
      return <Badge hue="blue" icon={Sparkles} label="Combined" />;
    case 'same_language':
      return <Badge label="Same language" />;
    default:
      return <Badge label={`Translated by ${getEngineLabel(engine)}`} />;
  }
}
