import { extractSignInToken } from '../../src/utils/signInLink';

const TOKEN = 'n0nce.aBc-12.s1g_nature-';
const DEEP_LINK = `tutti://sign-in#token=${TOKEN}`;
const EMAIL_LINK = `https://tutti.test/auth/open#token=${TOKEN}`;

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
