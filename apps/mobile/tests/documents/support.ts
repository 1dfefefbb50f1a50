import { act } from '@testing-library/react-native';

import { ApiError } from '../../src/api/errors';
import type { DocumentJob } from '../../src/api/types';
import { buildAccount } from '../fakes/fixtures';
import { pressTab, renderApp, type RenderAppOptions } from '../support/renderApp';

export * from './fixtures';

/** Opens Documents, signed in. The API answers from the returned `server.documents`. */
export async function renderDocuments(documents: DocumentJob[], options: RenderAppOptions = {}) {
  const server = { documents };
  const app = await renderApp({
    user: buildAccount(),
    ...options,
    configureApi(api) {
      api.on('GET /documents', () => server.documents);
      api.on('GET /documents/:id', ({ params }) => {
        const document = server.documents.find(({ id }) => id === params.id);
        if (!document) throw new ApiError('not_found', { status: 404 });
        return document;
      });
      options.configureApi?.(api);
    },
  });
  await pressTab('Documents');
  return { ...app, server };
}

export function createFailingHandler(...parameters: ConstructorParameters<typeof ApiError>) {
  return () => Promise.reject(new ApiError(...parameters));
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
