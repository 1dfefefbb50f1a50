import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import type { Schemas } from '../../src/api/types';
import { Button } from '../../src/components/Button';
import type { FakeApi } from '../fakes/api';
import { buildAccount } from '../fakes/fixtures';
import {
  flushPromises,
  pressButton,
  pressTab,
  renderApp,
  type RenderAppOptions,
} from '../support/renderApp';
import { getSourceInput, typeText } from '../support/translate';
import { acceptSignIn, failRoute, openLink, renderAccountTab } from './support';

const CRASH_ROUTE = 'POST /crash';
const PRIVATE_MESSAGE = 'Cannot parse "my secret\n    at secretPlace (secret.js:1:2)"';
const nativeHandler = jest.fn();

function CrashButton() {
  const [shouldCrash, setShouldCrash] = useState(false);
  if (shouldCrash) throw new TypeError(PRIVATE_MESSAGE);
  return <Button label="Crash" onPress={() => setShouldCrash(true)} />;
}

function configureApi(api: FakeApi) {
  acceptSignIn(api);
  api.on(CRASH_ROUTE, () => null);
  api.on<Schemas['AccountUpdate']>('PATCH /account', ({ body }) => buildAccount(body));
}

function renderCrashableApp(options: RenderAppOptions = {}) {
  return renderAccountTab({ configureApi, accountFooter: <CrashButton />, ...options });
}

async function crashScreen() {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await pressButton('Crash');
  consoleError.mockRestore();
}

async function throwUncaughtError(isFatal: boolean) {
  await act(async () => ErrorUtils.getGlobalHandler()(new Error(PRIVATE_MESSAGE), isFatal));
}

async function turnReportsOff() {
  fireEvent(screen.getByLabelText('Send crash reports'), 'valueChange', false);
  await flushPromises();
}

beforeEach(() => ErrorUtils.setGlobalHandler(nativeHandler.mockClear()));

describe('a rendering error', () => {
  test('offers a restart that keeps the typed text', async () => {
    await renderApp({ accountFooter: <CrashButton /> });
    typeText('A table for two');
    await pressTab('Account');
    await crashScreen();
    await pressButton('Restart Tutti');
    expect(getSourceInput()).toHaveDisplayValue('A table for two');
  });

  test('is reported with its type and frames, and none of its message', async () => {
    const { api } = await renderCrashableApp();
    await crashScreen();
    const report = api.getRequests(CRASH_ROUTE)[0]?.body;
    expect(report).toEqual({
      appVersion: expect.any(String),
      os: expect.stringMatching(/^(ios|android) /),
      stack: expect.stringMatching(/^TypeError\n {4}at CrashButton /),
      occurredAt: expect.any(String),
    });
    expect(JSON.stringify(report)).not.toContain('secret');
  });

  test('is reported without the session token or the install id', async () => {
    const { api } = await renderCrashableApp({ user: buildAccount() });
    await crashScreen();
    expect(Object.keys(api.getRequests(CRASH_ROUTE)[0]!.headers)).toEqual([
      'Accept',
      'Content-Type',
    ]);
  });
});

describe('an uncaught error', () => {
  test('still reaches the native handler', async () => {
    await renderApp({ configureApi });
    await throwUncaughtError(true);
    expect(nativeHandler).toHaveBeenCalledWith(expect.any(Error), true);
  });

  test('is sent once, on the next start, when it is fatal', async () => {
    const { api, restartApp } = await renderApp({ configureApi });
    await throwUncaughtError(true);
    await restartApp();
    await restartApp();
    expect(api.getRequests(CRASH_ROUTE)).toHaveLength(1);
  });

  test('is sent again on the next start after a failed request', async () => {
    const { api, restartApp } = await renderApp();
    failRoute(api, CRASH_ROUTE, 'timeout');
    await throwUncaughtError(false);
    await restartApp();
    expect(api.getRequests(CRASH_ROUTE)).toHaveLength(2);
  });
});

describe('the crash-reports toggle', () => {
  test('stops reports when it is off, also after a restart', async () => {
    const { api, restartApp } = await renderCrashableApp();
    await turnReportsOff();
    await restartApp();
    await throwUncaughtError(false);
    expect(api.getRequests(CRASH_ROUTE)).toEqual([]);
  });

  test('carries a guest’s choice into the account', async () => {
    const { api, services } = await renderCrashableApp();
    await turnReportsOff();
    await openLink(services);
    expect(api.getRequests('PATCH /account')[0]?.body).toEqual({ crashReportsOn: false });
  });

  test('drops a stored report when another device has turned it off', async () => {
    const { api, restartApp } = await renderApp({ user: buildAccount(), configureApi });
    await throwUncaughtError(true);
    api.on('GET /account', () => buildAccount({ crashReportsOn: false }));
    await restartApp();
    expect(api.getRequests(CRASH_ROUTE)).toEqual([]);
  });
});
