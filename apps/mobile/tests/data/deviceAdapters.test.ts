import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';

import { deviceNetwork } from '../../src/services/network/device';
import { deviceSecureStorage } from '../../src/services/secureStorage/device';
import { INSTALL_ID_KEY, SESSION_KEY } from '../../src/stores/sessionStore';

const mockKeychain = new Map<string, { value: string; options: unknown }>();

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// Only the native module is replaced, so expo-secure-store still validates keys and values.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getValueWithKeyAsync: async (key: string) => mockKeychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value: string, key: string, options: unknown) =>
    mockKeychain.set(key, { value, options }),
  deleteValueWithKeyAsync: async (key: string) => mockKeychain.delete(key),
}));

describe('deviceSecureStorage', () => {
  test.each([SESSION_KEY, INSTALL_ID_KEY])('returns what it stored under %s', async (key) => {
    await deviceSecureStorage.setItem(key, 'value');
    expect(await deviceSecureStorage.getItem(key)).toBe('value');
  });

  test('returns null for a deleted item', async () => {
    await deviceSecureStorage.setItem(SESSION_KEY, 'value');
    await deviceSecureStorage.deleteItem(SESSION_KEY);
    expect(await deviceSecureStorage.getItem(SESSION_KEY)).toBeNull();
  });

  test('keeps items from moving to another device in a backup', async () => {
    await deviceSecureStorage.setItem(INSTALL_ID_KEY, 'value');
    expect(mockKeychain.get(INSTALL_ID_KEY)?.options).toEqual({
      keychainAccessible: 'this-device-only',
    });
  });
});

describe('deviceNetwork', () => {
  const healthUrl = 'https://api.tutti.test/health';

  test('probes our health route', () => {
    deviceNetwork.watchConnectivity(healthUrl, jest.fn());
    expect(configure).toHaveBeenCalledWith(
      expect.objectContaining({ reachabilityUrl: healthUrl, reachabilityMethod: 'GET' }),
    );
  });

  test.each([
    [{ isConnected: false }, false],
    [{ isConnected: null }, true],
    [{ isConnected: true, isInternetReachable: false }, true],
  ])('reports %j as isConnected=%s', (state, expected) => {
    const listener = jest.fn();
    deviceNetwork.watchConnectivity(healthUrl, listener);
    jest.mocked(addEventListener).mock.lastCall?.[0](state as NetInfoState);
    expect(listener).toHaveBeenCalledWith(expected);
  });
});
