import type { EngineOutput, TranslationJob, TranslationResult } from '../api/types';
import { getLanguageName } from './languages';

export function findResult(
  job: TranslationJob | null,
  targetLang: string,
): TranslationResult | undefined {
  return job?.results.find((result) => result.targetLang === targetLang);
}

export function hasText(result: TranslationResult): boolean {
  return result.chosenEngine !== 'none';
}

export function hasFailure(result: TranslationResult): boolean {
  const outputs = [...result.engineOutputs, result.combinerOutput];
  return !hasText(result) || outputs.some((output) => output?.error);
}

/** Adds `result` to `job`, or replaces its target's result. */
export function upsertResult(job: TranslationJob, result: TranslationResult): TranslationJob {
  const results = job.targetLangs.flatMap((targetLang) =>
    targetLang === result.targetLang ? result : (findResult(job, targetLang) ?? []),
  );
  return { ...job, results };
}

/** Makes `output` the text of `result`. */
export function applyOutput(result: TranslationResult, output: EngineOutput): TranslationResult {
  const { text, engine, ms, error, ...notes } = output;
  return { ...result, ...notes, combinedText: text, chosenEngine: engine };
}

/** A resend repairs failures only: it keeps a complete result, any text, and the user's choice. */
export function mergeResults(
  previous: TranslationResult | undefined,
  next: TranslationResult,
): TranslationResult {
  if (!previous || !hasText(previous)) return next;
  if (!hasFailure(previous) || !hasText(next)) return previous;
  const wasChosenByUser =
    previous.chosenEngine !== 'combined' && previous.combinerOutput?.error === null;
  if (!wasChosenByUser) return next;
  const output = next.engineOutputs.find(
    ({ engine, error }) => engine === previous.chosenEngine && !error,
  );
  return output ? applyOutput(next, output) : previous;
}

export function areJobsEqual(first: TranslationJob, second: TranslationJob): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function mergeJobs(previous: TranslationJob, next: TranslationJob): TranslationJob {
  const results = next.results.map((result) =>
    mergeResults(findResult(previous, result.targetLang), result),
  );
  const successStatus = results.some(hasFailure) ? 'partial' : 'done';
  const status = results.some(hasText) ? successStatus : 'failed';
  return {
    ...next,
    results,
    status,
    favourite: previous.favourite,
    detectedLang: next.detectedLang ?? previous.detectedLang,
  };
}

/** Returns the job's targets in the order of `preferredOrder`, if that holds all of them. */
export function sortTargets(
  targetLangs: readonly string[],
  preferredOrder: readonly string[],
): readonly string[] {
  const sortedTargets = preferredOrder.filter((code) => targetLangs.includes(code));
  return sortedTargets.length === targetLangs.length ? sortedTargets : targetLangs;
}

/** Returns every translation under its language's name. */
export function formatAllResults(job: TranslationJob, preferredOrder: readonly string[]): string {
  return sortTargets(job.targetLangs, preferredOrder)
    .flatMap((targetLang) => findResult(job, targetLang) ?? [])
    .filter(hasText)
    .map((result) => `${getLanguageName(result.targetLang)}:\n${result.combinedText}`)
    .join('\n\n');
}
