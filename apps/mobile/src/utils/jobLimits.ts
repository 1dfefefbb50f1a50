import type { EngineMode, LimitName, PlanLimits, TranslateRequest } from '../api/types';
import { countCharacters } from './characters';

type JobInput = Pick<TranslateRequest, 'sourceText' | 'targetLangs' | 'engineMode'>;

export function countBilledCharacters({ sourceText, targetLangs }: JobInput): number {
  return countCharacters(sourceText) * targetLangs.length;
}

export function isEngineModeAllowed(engineMode: EngineMode, limits: PlanLimits): boolean {
  return engineMode === 'combined' || limits.engines.includes(engineMode);
}

/** Returns the limit for which the server would refuse `input`. */
export function findExceededLimit(
  input: JobInput,
  limits: PlanLimits,
  remainingCharacterCount: number,
): LimitName | null {
  const { sourceText, targetLangs, engineMode } = input;
  if (countCharacters(sourceText) > limits.charactersPerJob) return 'characters_per_job';
  if (targetLangs.length > limits.targetsPerJob) return 'targets_per_job';
  if (!isEngineModeAllowed(engineMode, limits)) return 'engines';
  if (countBilledCharacters(input) > remainingCharacterCount) return 'characters_per_month';
  return null;
}
