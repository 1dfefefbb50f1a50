import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError, type ApiErrorCode } from '../../src/api/errors';
import type { Account } from '../../src/api/types';
import { getFocusedTab, navigationRef } from '../../src/navigation/navigationRef';
import { useHistoryStore } from '../../src/stores/historyStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import type { FakeApi } from '../fakes/api';
import { buildAccount, buildJob, type JobOverrides } from '../fakes/fixtures';
import { pressButton, pressTab, renderApp, type RenderAppOptions } from '../support/renderApp';
import type { FakeServices } from '../support/services';

export const LINK_TOKEN = 'n0nce.aBc-12.s1g_nature';
export const DEEP_LINK = `tutti://sign-in#token=${LINK_TOKEN}`;

export const getRouteName = () => getFocusedTab() ?? navigationRef.getCurrentRoute()?.name;

export const getSignedInEmail = () => useSessionStore.getState().user?.email;

export function expectText(text: string | RegExp) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function failRoute(api: FakeApi, route: string, code: ApiErrorCode, status?: number) {
  api.on(route, () => {
    throw new ApiError(code, { status });
  });
}

export function acceptSignIn(api: FakeApi, user: Account = buildAccount()) {
  api.on('POST /auth/request', () => null);
  api.on('POST /auth/verify', () => ({ sessionToken: 'new-session-token', user }));
}

export async function renderAccountTab(options: RenderAppOptions = {}) {
  const app = await renderApp({ configureApi: acceptSignIn, ...options });
  await pressTab('Account');
  return app;
}

export async function submitEmail(email = 'ana@example.com') {
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  await pressButton('Email me a link');
}

export async function openLink(services: FakeServices, url = DEEP_LINK) {
  await act(async () => services.links.emitUrl(url));
}

/** Adds a job to the history, and returns a function that tells whether the device still has it. */
export async function saveJob(overrides: JobOverrides = {}) {
  const job = buildJob({ userId: useSessionStore.getState().user?.id ?? null, ...overrides });
  await act(() => useHistoryStore.getState().saveJob(job));
  return async () => (await useHistoryStore.getState().getJob(job.id)) !== null;
}
