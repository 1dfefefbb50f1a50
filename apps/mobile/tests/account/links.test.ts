import { Linking } from 'react-native';

import { deviceLinks } from '../../src/services/links/device';
import { extractSignInToken } from '../../src/utils/signInLink';

const TOKEN = 'n0nce.aBc-12.s1g_nature-';
const DEEP_LINK = `tutti://sign-in#token=${TOKEN}`;
const EMAIL_LINK = `https://tutti.test/auth/open#token=${TOKEN}`;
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

describe('extractSignInToken', () => {
  test.each([
    DEEP_LINK,
    EMAIL_LINK,
    `Sign in: <${EMAIL_LINK}>\nIt works once.`,
    `Open ${EMAIL_LINK}.`,
    `https://scanner.test/?url=${encodeURIComponent(EMAIL_LINK)}&data=05`,
  ])('finds the token in %j', (text) => {
    expect(extractSignInToken(text)).toBe(TOKEN);
  });

  test.each(['', 'tutti://sign-in#token=', 'https://other.test/?token=abc'])(
    'finds none in %j',
    (text) => {
      expect(extractSignInToken(text)).toBeNull();
    },
  );
});
