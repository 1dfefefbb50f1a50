import { randomUUID } from 'node:crypto';

import { planLimits } from '../../src/api/generated/catalog';
import type {
  Account,
  EngineOutput,
  TranslationJob,
  TranslationResult,
  Usage,
} from '../../src/api/types';

const FAR_FUTURE = '2099-02-01T00:00:00Z';
const NO_NOTES = { pronunciation: null, unappliedOptions: [], unappliedTerms: [] };

export function buildEngineOutput(overrides: Partial<EngineOutput> = {}): EngineOutput {
  return { ...NO_NOTES, engine: 'google', text: 'Hola', ms: 120, error: null, ...overrides };
}

export function buildResult(overrides: Partial<TranslationResult> = {}): TranslationResult {
  const text = overrides.combinedText ?? '¿Dónde está la estación?';
  return {
    ...NO_NOTES,
    id: randomUUID(),
    jobId: randomUUID(),
    targetLang: 'es',
    combinedText: text,
    chosenEngine: 'combined',
    engineOutputs: [buildEngineOutput({ text }), buildEngineOutput({ engine: 'gemini', text })],
    combinerOutput: buildEngineOutput({ engine: 'combined', text }),
    ...overrides,
  };
}

export interface JobOverrides extends Partial<TranslationJob> {
  /** The result's text by target language. */
  translations?: Record<string, string>;
}

export function buildJob({
  id = randomUUID(),
  translations = { es: '¿Dónde está la estación?' },
  ...overrides
}: JobOverrides = {}): TranslationJob {
  const results =
    overrides.results ??
    Object.entries(translations).map(([targetLang, combinedText]) =>
      buildResult({ jobId: id, targetLang, combinedText }),
    );
  return {
    id,
    userId: null,
    sourceText: 'Where is the station?',
    sourceLang: 'auto',
    detectedLang: 'en',
    targetLangs: results.map((result) => result.targetLang),
    engineMode: 'combined',
    tone: 'automatic',
    context: '',
    status: 'done',
    favourite: false,
    createdAt: new Date().toISOString(),
    syncedAt: null,
    results,
    ...overrides,
  };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: 'user-ana',
    email: 'ana@example.com',
    createdAt: '2027-01-01T09:00:00Z',
    plan: 'free',
    planExpiresAt: overrides.plan === 'premium' ? FAR_FUTURE : null,
    crashReportsOn: true,
    deletionRequestedAt: null,
    ...overrides,
  };
}

export function buildUsage({ plan = 'free', ...overrides }: Partial<Usage> = {}): Usage {
  return {
    plan,
    planExpiresAt: plan === 'premium' ? FAR_FUTURE : null,
    month: '2099-01',
    resetsAt: FAR_FUTURE,
    chars: 0,
    documents: 0,
    pages: 0,
    limits: planLimits[plan],
    configuredEngines: planLimits.premium.engines,
    ...overrides,
  };
}
