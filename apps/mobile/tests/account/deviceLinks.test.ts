import { Linking } from 'react-native';

import { deviceLinks } from '../../src/services/links/device';

const DEEP_LINK = 'tutti://sign-in#token=n0nce.aBc-12.s1g_nature-';
const nativeLinking = jest.mocked(Linking);

describe('deviceLinks', () => {
  test('returns the URL that launched the app', async () => {
    nativeLinking.getInitialURL.mockResolvedValueOnce(DEEP_LINK);
    expect(await deviceLinks.getInitialUrl()).toBe(DEEP_LINK);
  });

  test('reports a URL that arrives while the app runs', () => {
    const listener = jest.fn();
    deviceLinks.subscribeToUrls(listener);
    nativeLinking.addEventListener.mock.lastCall?.[1]({ url: DEEP_LINK });
    expect(listener).toHaveBeenCalledWith(DEEP_LINK);
  });

  test('removes the native subscription when unsubscribed', () => {
    const unsubscribe = deviceLinks.subscribeToUrls(jest.fn());
    unsubscribe();
    expect(nativeLinking.addEventListener.mock.results.at(-1)?.value.remove).toHaveBeenCalled();
  });

  test('opens a web page', async () => {
    await deviceLinks.openUrl('https://tutti.test/');
    expect(nativeLinking.openURL).toHaveBeenCalledWith('https://tutti.test/');
  });

  test('opens the system settings', async () => {
    await deviceLinks.openSettings();
    expect(nativeLinking.openSettings).toHaveBeenCalled();
  });
});
