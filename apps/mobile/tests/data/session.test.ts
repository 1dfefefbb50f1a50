import AsyncStorage from '@react-native-async-storage/async-storage';

import { apiClient } from '../../src/api/client';
import { ApiError } from '../../src/api/errors';
import { onUserDataCleared, useSessionStore } from '../../src/stores/sessionStore';
import { useSyncStore } from '../../src/stores/syncStore';
import { selectRemainingCharacterCount, useUsageStore } from '../../src/stores/usageStore';
import { buildAccount, buildUsage } from '../fakes/fixtures';
import { getLatestSocket } from '../fakes/webSocket';
import {
  advanceTime,
  ana,
  ben,
  countStoredRows,
  failRoute,
  getVisibleTexts,
  saveOneOfEachKind,
  signIn,
  startDataLayer,
} from './dataLayer';

const DAY_MS = 24 * 60 * 60 * 1000;

function getFutureTimestamp(dayCount: number) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

describe('session', () => {
  test('the session and the install id survive a restart', async () => {
    const { restartApp } = await startDataLayer();
    await signIn(ana);
    const { installId } = useSessionStore.getState();
    await restartApp();
    expect(useSessionStore.getState()).toMatchObject({
      installId,
      user: ana,
      sessionToken: ana.id,
    });
  });

  test('a reinstall ends a session that the keychain kept', async () => {
    const { restartApp } = await startDataLayer(ana);
    await AsyncStorage.clear();
    await restartApp();
    expect(useSessionStore.getState()).toMatchObject({ user: null, expiredUser: null });
  });

  test('a reinstall keeps the install id that meters a guest', async () => {
    const { restartApp } = await startDataLayer();
    const { installId } = useSessionStore.getState();
    await AsyncStorage.clear();
    await restartApp();
    expect(useSessionStore.getState().installId).toBe(installId);
  });

  test('sign-out hides the account’s records although the keychain fails', async () => {
    const { secureStorage } = await startDataLayer(ana);
    await saveOneOfEachKind('Lisbon');
    secureStorage.deleteItem = () => Promise.reject(new Error('Keychain is locked'));
    await expect(useSessionStore.getState().endSession()).rejects.toThrow('locked');
    expect(await getVisibleTexts()).toEqual([]);
  });

  test('an unchanged account is not written to the keychain again', async () => {
    const { secureStorage } = await startDataLayer(ana);
    const setItem = jest.spyOn(secureStorage, 'setItem');
    useSessionStore.getState().setUser({ ...ana });
    expect(setItem).not.toHaveBeenCalled();
  });

  test('sign-out removes the token from secure storage', async () => {
    const { secureStorage } = await startDataLayer(ana);
    await useSessionStore.getState().endSession();
    expect([...secureStorage.items.keys()]).toEqual(['tutti.installId']);
  });

  test('sign-out leaves the server’s copy alone', async () => {
    await startDataLayer(ana);
    await saveOneOfEachKind('Lisbon');
    await useSessionStore.getState().endSession();
    await signIn(ana);
    expect(await getVisibleTexts()).toHaveLength(3);
  });

  test('an account switch keeps only the previous account’s unsynced records', async () => {
    const { network } = await startDataLayer(ana);
    await saveOneOfEachKind('Synced');
    network.setConnected(false);
    await saveOneOfEachKind('Unsynced');
    await signIn(ben);
    await signIn(ana);
    expect(await getVisibleTexts()).toEqual(['Unsynced', 'Unsynced', 'Unsynced']);
  });

  test('data deletion keeps the user signed in', async () => {
    await startDataLayer(ana);
    await useSessionStore.getState().eraseLocalData();
    expect(useSessionStore.getState().user).toEqual(ana);
  });
});

describe.each(['endSession', 'eraseLocalData', 'eraseDevice'] as const)('%s', (action) => {
  test('removes history, presets and glossary from the device', async () => {
    await startDataLayer(ana);
    await saveOneOfEachKind('Lisbon');
    await useSessionStore.getState()[action]();
    expect(await getVisibleTexts()).toEqual([]);
    expect(await countStoredRows()).toBe(0);
  });

  test('tells other stores to clear themselves', async () => {
    await startDataLayer(ana);
    const listener = jest.fn();
    const unsubscribe = onUserDataCleared(listener);
    await useSessionStore.getState()[action]();
    unsubscribe();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('a 401', () => {
  async function expireSessionWithUnsyncedEdits() {
    const layer = await startDataLayer(ana);
    layer.network.setConnected(false);
    await saveOneOfEachKind('Unsynced');
    failRoute(layer.api, 'POST /sync/push', 'unauthenticated', 401);
    layer.network.setConnected(true);
    await advanceTime();
    return layer;
  }

  test('with account_deleted signs out and clears the device', async () => {
    const { api } = await startDataLayer(ana);
    await saveOneOfEachKind('Lisbon');
    failRoute(api, 'GET /sync/pull', 'account_deleted', 401);
    getLatestSocket().close(4401);
    await advanceTime();

    expect(useSessionStore.getState()).toMatchObject({
      user: null,
      expiredUser: null,
      signOutReason: 'account_deleted',
    });
    expect(await countStoredRows()).toBe(0);
  });

  test('with any other code keeps unsynced changes, also across a restart', async () => {
    const { restartApp } = await expireSessionWithUnsyncedEdits();
    await restartApp();
    expect(useSessionStore.getState()).toMatchObject({ user: null, expiredUser: ana });
    expect(await useSyncStore.getState().countUnsyncedChanges()).toBe(3);
  });

  test('delays unsynced changes until the same account signs in again', async () => {
    const { anaServer, serveSync } = await expireSessionWithUnsyncedEdits();
    serveSync();
    await signIn(ana);
    expect(Object.keys(anaServer.getLiveData())).toHaveLength(3);
  });

  test('to an earlier session leaves the current one alone', async () => {
    const { api } = await startDataLayer(ana);
    api.on('GET /account', async () => {
      await signIn(ben);
      throw new ApiError('account_deleted', { status: 401 });
    });
    await expect(apiClient.get('/account')).rejects.toThrow(ApiError);
    expect(useSessionStore.getState().user).toEqual(ben);
  });
});

describe('usage', () => {
  test('Premium lapses at planExpiresAt without a request', async () => {
    await startDataLayer(buildAccount({ plan: 'premium', planExpiresAt: getFutureTimestamp(40) }));
    await advanceTime(40 * DAY_MS - 1_000);
    expect(useUsageStore.getState().limits.targetsPerJob).toBe(10);

    await advanceTime(1_000);
    expect(useUsageStore.getState().limits.targetsPerJob).toBe(3);
  });

  test('a purchase takes effect before the usage is reloaded', async () => {
    await startDataLayer(ana);
    useSessionStore.getState().setUser(buildAccount({ plan: 'premium' }));
    expect(useUsageStore.getState().plan).toBe('premium');
  });

  test('the last usage is shown after an offline start', async () => {
    const { api, restartApp } = await startDataLayer(ana);
    api.on('GET /usage', () => buildUsage({ chars: 49_000 }));
    await useUsageStore.getState().refreshUsage();
    failRoute(api, 'GET /usage', 'offline');
    await restartApp();
    expect(selectRemainingCharacterCount(useUsageStore.getState())).toBe(1_000);
  });

  test('the allowance is full again from resetsAt', async () => {
    const { api } = await startDataLayer();
    api.on('GET /usage', () => buildUsage({ chars: 50_000, resetsAt: getFutureTimestamp(1) }));
    await useUsageStore.getState().refreshUsage();
    await advanceTime(DAY_MS);
    expect(selectRemainingCharacterCount(useUsageStore.getState())).toBe(50_000);
  });

  test('an account’s plan and usage are gone after an offline sign-out', async () => {
    const { api } = await startDataLayer(buildAccount({ plan: 'premium' }));
    failRoute(api, 'GET /usage', 'offline');
    await useSessionStore.getState().endSession();
    expect(useUsageStore.getState()).toMatchObject({ plan: 'free', usage: null });
  });
});
