import { act } from '@testing-library/react-native';

import { ApiError } from '../../src/api/errors';
import type { TranslateRequest } from '../../src/api/types';
import type { FakeApi } from './api';
import { buildJob, type JobOverrides } from './fixtures';

export const TRANSLATE_ROUTE = 'POST /translate';

interface DeferredJob {
  jobId: string;
  sendResponse: (overrides?: JobOverrides) => Promise<void>;
  loseResponse: () => Promise<void>;
}

/** Without overrides, each translation is "<code>: <source text>". */
function buildResponse(request: TranslateRequest, overrides: JobOverrides = {}) {
  const { jobId, glossary, ...input } = request;
  const translations = Object.fromEntries(
    input.targetLangs.map((code) => [code, `${code}: ${input.sourceText}`]),
  );
  return buildJob({ ...input, id: jobId!, translations, ...overrides });
}

export function answerJobs(api: FakeApi, overrides?: JobOverrides) {
  api.on<TranslateRequest>(TRANSLATE_ROUTE, ({ body }) => buildResponse(body, overrides));
}

/** Leaves every request open until its `sendResponse` or `loseResponse` is called. */
export function deferJobs(api: FakeApi) {
  const jobs: DeferredJob[] = [];
  api.on<TranslateRequest>(
    TRANSLATE_ROUTE,
    ({ body }) =>
      new Promise((resolve, reject) => {
        jobs.push({
          jobId: body.jobId!,
          sendResponse: (overrides) => act(async () => resolve(buildResponse(body, overrides))),
          loseResponse: () => act(async () => reject(new ApiError('timeout'))),
        });
      }),
  );
  return jobs;
}

export function getSentJobs(api: FakeApi) {
  return api.getRequests<TranslateRequest>(TRANSLATE_ROUTE).map(({ body }) => body);
}
