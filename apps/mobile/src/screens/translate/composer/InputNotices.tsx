import TextWrap from 'lucide-react-native/icons/text-wrap';
import type { ComponentProps } from 'react';

import type { LimitName } from '../../../api/types';
import { Banner } from '../../../components/Banner';
import { useLimitHandler } from '../../../hooks/useLimitHandler';
import { useComposerStore } from '../../../stores/composerStore';
import { hasInput, replaceInput, useTranslationStore } from '../../../stores/translationStore';
import { selectRemainingCharacterCount, useUsageStore } from '../../../stores/usageStore';
import { countCharacters } from '../../../utils/characters';
import { getEngineLabel } from '../../../utils/engines';
import { getLimitMessage } from '../../../utils/errorMessages';
import { formatCount, formatList, formatNumber } from '../../../utils/formatting';
import { countBilledCharacters, findExceededLimit } from '../../../utils/jobLimits';
import { findLanguage, getLanguageName } from '../../../utils/languages';
import { joinWrappedLines } from '../../../utils/lineJoining';

const USE_COMBINED_ACTION = {
  label: 'Use Combined',
  onPress: () => useComposerStore.getState().updateInput({ engineMode: 'combined' }),
};

/** What the user should know about the composer's input before sending it. */
export function InputNotices() {
  return (
    <>
      <LimitNotice />
      <UnsupportedLanguageNotice />
      <JoinLinesOffer />
    </>
  );
}

function LimitNotice() {
  const handleLimit = useLimitHandler();
  const input = useComposerStore();
  const { plan, limits } = useUsageStore();
  const remainingCount = useUsageStore(selectRemainingCharacterCount);
  const isInputSent = useTranslationStore(({ job }) => hasInput(job, input));
  const exceededLimit = findExceededLimit(input, limits, remainingCount);
  if (!exceededLimit || isInputSent) return null;

  function describeLimit(limitName: LimitName): ComponentProps<typeof Banner> {
    const upgradeAction =
      plan === 'free' ? { label: 'Upgrade', onPress: () => handleLimit(limitName) } : undefined;
    switch (limitName) {
      case 'targets_per_job': {
        const targetLangs = input.targetLangs.slice(0, limits.targetsPerJob);
        return {
          message: getLimitMessage(limitName, limits),
          action: {
            label: `Keep first ${limits.targetsPerJob}`,
            onPress: () => input.updateInput({ targetLangs }),
          },
        };
      }
      case 'engines':
        return {
          message: `${getEngineLabel(input.engineMode)} is part of Premium.`,
          action: USE_COMBINED_ACTION,
        };
      case 'characters_per_job': {
        const excessCount = countCharacters(input.sourceText) - limits.charactersPerJob;
        return {
          message: `This text is ${formatCount(excessCount, 'character')} too long for your plan.`,
          action: upgradeAction,
        };
      }
      default:
        return {
          message: `This needs ${formatCount(countBilledCharacters(input), 'character')}, and you have ${formatNumber(remainingCount)} left this month.`,
          action: upgradeAction,
        };
    }
  }

  return <Banner {...describeLimit(exceededLimit)} />;
}

function UnsupportedLanguageNotice() {
  const { engineMode, sourceLang, targetLangs } = useComposerStore();
  if (engineMode === 'combined') return null;
  const unsupportedCodes = [...new Set([sourceLang, ...targetLangs])].filter(
    (code) => findLanguage(code)?.engines.includes(engineMode) === false,
  );
  if (unsupportedCodes.length === 0) return null;
  const names = formatList(unsupportedCodes.map(getLanguageName));
  return (
    <Banner
      message={`${getEngineLabel(engineMode)} doesn’t offer ${names}.`}
      action={USE_COMBINED_ACTION}
    />
  );
}

function JoinLinesOffer() {
  const sourceText = useComposerStore((state) => state.sourceText);
  const joinedText = joinWrappedLines(sourceText);
  if (joinedText === null) return null;
  return (
    <Banner
      hue="blue"
      icon={TextWrap}
      message="Some lines break in the middle of a sentence."
      action={{
        label: 'Join lines',
        onPress: () => replaceInput({ sourceText: joinedText }, 'Lines joined'),
      }}
    />
  );
}
