import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAccount, buildUsage } from '../fakes/fixtures';
import { pressButton } from '../support/renderApp';
import { pressMenuRow } from '../support/translate';
import { expectText, failRoute, getSignedInEmail, renderAccountTab, saveJob } from './support';

const user = buildAccount();
const saveSyncedJob = () => saveJob({ syncedAt: new Date().toISOString() });

describe('plan and usage', () => {
  test('shows this month’s meters', async () => {
    const usage = buildUsage({ chars: 18_420, documents: 3 });
    await renderAccountTab({ user, configureApi: (api) => api.on('GET /usage', () => usage) });
    expectText('18,420 of 50,000');
    expectText('3 of 5');
  });

  test('loads the meters on Retry after a failure', async () => {
    const { api } = await renderAccountTab({
      configureApi: (api) => failRoute(api, 'GET /usage', 'internal_error'),
    });
    api.on('GET /usage', () => buildUsage());
    await pressButton('Retry');
    expectText('0 of 50,000');
  });

  test('a lapsed plan is free and says when it ended', async () => {
    await renderAccountTab({
      user: buildAccount({ plan: 'premium', planExpiresAt: '2020-03-04T12:00:00Z' }),
    });
    expectText(/^Premium ended on 4 March 2020/);
  });

  test('an expired session offers to sign in again with the same address', async () => {
    await renderAccountTab({
      user,
      configureApi: (api) => failRoute(api, 'GET /account', 'unauthenticated', 401),
    });
    await pressButton('Sign in again');
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(user.email);
  });
});

describe('settings pages', () => {
  test('choosing Dark applies it', async () => {
    const { services } = await renderAccountTab();
    await pressButton('Appearance, System');
    fireEvent.press(screen.getByLabelText('Dark'));
    expect(services.systemAppearance.setAppearance).toHaveBeenLastCalledWith('dark');
  });

  test('Privacy names only the vendors that the server uses', async () => {
    const usage = buildUsage({ configuredEngines: ['gemini'] });
    await renderAccountTab({ configureApi: (api) => api.on('GET /usage', () => usage) });
    await pressButton('Privacy');
    expectText('Google Gemini');
    expect(screen.queryByText('Baidu Qianfan')).toBeNull();
  });
});

describe('signing out', () => {
  test('revokes the session on the server', async () => {
    const { api } = await renderAccountTab({ user });
    await pressButton('Sign out');
    await pressMenuRow('Sign out of this phone');
    expect(api.getRequests('POST /auth/sign-out')[0]?.headers.Authorization).toBe(
      'Bearer session-token',
    );
  });

  async function startOfflineSignOut() {
    const { api, services } = await renderAccountTab({ user });
    failRoute(api, 'POST /auth/sign-out', 'offline');
    act(() => services.network.setConnected(false));
    await saveJob();
    await pressButton('Sign out');
  }

  test('warns about unsynced changes', async () => {
    await startOfflineSignOut();
    expectText('1 change hasn’t synced');
  });

  test('works offline', async () => {
    await startOfflineSignOut();
    await pressMenuRow('Sign out anyway');
    expectText('Guest');
  });
});

describe('deleting data', () => {
  async function confirmDataDeletion() {
    await pressButton('Request data deletion');
    await pressMenuRow('Delete my data');
  }

  test('clears a guest’s device', async () => {
    await renderAccountTab();
    const hasJob = await saveJob();
    await confirmDataDeletion();
    expect(await hasJob()).toBe(false);
  });

  test('erases a user’s history and keeps the account', async () => {
    const { api } = await renderAccountTab({ user });
    api.on('POST /account/data-deletion', () => user);
    const hasJob = await saveSyncedJob();
    await confirmDataDeletion();
    expect(await hasJob()).toBe(false);
    expect(getSignedInEmail()).toBe(user.email);
  });

  test('erases nothing when the server fails', async () => {
    const { api } = await renderAccountTab({ user });
    failRoute(api, 'POST /account/data-deletion', 'timeout');
    const hasJob = await saveSyncedJob();
    await confirmDataDeletion();
    expectText(/took too long/);
    expect(await hasJob()).toBe(true);
  });
});

describe('deleting the account', () => {
  async function confirmAccountDeletion() {
    await pressButton('Delete account');
    await pressMenuRow('Delete my account');
  }

  test('signs out and clears the device', async () => {
    const { api } = await renderAccountTab({ user });
    api.on('DELETE /account', () => null);
    const hasJob = await saveSyncedJob();
    await confirmAccountDeletion();
    expectText('Guest');
    expect(await hasJob()).toBe(false);
  });

  test('stays signed in when the server fails', async () => {
    const { api } = await renderAccountTab({ user });
    failRoute(api, 'DELETE /account', 'timeout');
    await confirmAccountDeletion();
    expectText(/took too long/);
    expect(getSignedInEmail()).toBe(user.email);
  });

  test('sends nothing when the user cancels', async () => {
    const { api } = await renderAccountTab({ user });
    await pressButton('Delete account');
    await pressMenuRow('Cancel');
    expect(api.getRequests('DELETE /account')).toEqual([]);
  });

  test('tells a subscriber that the subscription continues', async () => {
    await renderAccountTab({ user: buildAccount({ plan: 'premium' }) });
    await pressButton('Delete account');
    expectText(/doesn’t cancel your subscription/);
  });
});
