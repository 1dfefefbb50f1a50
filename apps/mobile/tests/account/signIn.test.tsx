import { act, screen } from '@testing-library/react-native';

import { useSignInStore } from '../../src/stores/signInStore';
import { buildAccount } from '../fakes/fixtures';
import { createFakeLinks } from '../fakes/links';
import { pressButton, renderApp } from '../support/renderApp';
import { pressMenuRow } from '../support/translate';
import {
  acceptSignIn,
  DEEP_LINK,
  expectText,
  failRoute,
  getRouteName,
  getSignedInEmail,
  LINK_TOKEN,
  openLink,
  renderAccountTab,
  saveJob,
  submitEmail,
} from './support';

const VERIFY_ROUTE = 'POST /auth/verify';
const REQUEST_ROUTE = 'POST /auth/request';
const OTHER_USER = buildAccount({ id: 'user-ben', email: 'ben@example.com' });

const renderGuestApp = () => renderApp({ configureApi: acceptSignIn });

async function renderSignIn() {
  const app = await renderAccountTab();
  await pressButton('Sign in');
  return app;
}

describe('requesting a link', () => {
  test('sends the trimmed address and asks the user to check the inbox', async () => {
    const { api } = await renderSignIn();
    await submitEmail(' ana@example.com ');
    expect(api.getRequests(REQUEST_ROUTE)[0]?.body).toEqual({ email: 'ana@example.com' });
    expectText('Check your inbox');
  });

  test.each([
    ['invalid_request', /Enter an email address/],
    ['offline', /Can’t reach Tutti/],
    ['timeout', /took too long/],
    ['mail_unavailable', /couldn’t send the email/],
  ] as const)('explains %s and keeps the typed address', async (code, expectedMessage) => {
    const { api } = await renderSignIn();
    failRoute(api, REQUEST_ROUTE, code);
    await submitEmail('ana@example');
    expectText(expectedMessage);
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('ana@example');
  });

  test('allows a resend only after the countdown', async () => {
    const { api } = await renderSignIn();
    await submitEmail();
    expect(screen.getByLabelText(/^Resend in/)).toBeDisabled();
    act(
      () =>
        void useSignInStore.setState(({ linkRequest }) => ({
          linkRequest: { ...linkRequest!, requestedAtMs: Date.now() - 30_000 },
        })),
    );
    await pressButton('Resend the link');
    expect(api.getRequests(REQUEST_ROUTE)).toHaveLength(2);
  });
});

describe('opening a link', () => {
  test('signs in on a cold start', async () => {
    await renderApp({
      configureApi: acceptSignIn,
      services: { links: createFakeLinks(DEEP_LINK) },
    });
    expectText('Signed in as ana@example.com');
  });

  async function requestLinkFromPaywall() {
    const app = await renderAccountTab();
    await pressButton('Upgrade to Premium');
    await pressButton('Sign in to subscribe');
    await submitEmail();
    return app;
  }

  test('returns to the checkout on a warm start', async () => {
    const { services } = await requestLinkFromPaywall();
    await openLink(services);
    expectText('Subscribe');
  });

  test('returns to the checkout on a cold start', async () => {
    const { services, restartApp } = await requestLinkFromPaywall();
    services.links = createFakeLinks(DEEP_LINK);
    await restartApp();
    expectText('Subscribe');
  });

  test('shows progress while the server is slow', async () => {
    const { api, services } = await renderGuestApp();
    api.on(VERIFY_ROUTE, () => new Promise(() => {}));
    await openLink(services);
    expectText('Signing you in');
  });

  test.each([
    ['link_expired', 'That link has expired'],
    ['link_invalid', 'That link doesn’t work'],
  ] as const)('offers a new link after %s', async (code, expectedTitle) => {
    const { api, services } = await renderGuestApp();
    failRoute(api, VERIFY_ROUTE, code);
    await openLink(services);
    expectText(expectedTitle);
    await pressButton('Get a new link');
    expectText('Sign in to Tutti');
  });

  test('retries the same link after the server was unreachable', async () => {
    const { api, services } = await renderGuestApp();
    failRoute(api, VERIFY_ROUTE, 'offline');
    await openLink(services);
    acceptSignIn(api);
    await pressButton('Try again');
    expect(getSignedInEmail()).toBe('ana@example.com');
  });

  test('shows its outcome only after an open sheet has closed', async () => {
    const { api, services } = await renderGuestApp();
    failRoute(api, VERIFY_ROUTE, 'link_expired');
    await pressButton('Options');
    await openLink(services);
    expect(getRouteName()).toBe('Translate');
    await pressMenuRow('Done');
    expectText('That link has expired');
  });

  test('ignores a URL without a token', async () => {
    const { services } = await renderGuestApp();
    await openLink(services, 'tutti://expo-sharing');
    expect(getRouteName()).toBe('Translate');
  });

  test('ignores the link that started the session when a launch delivers it again', async () => {
    const services = { links: createFakeLinks(DEEP_LINK) };
    const { restartApp } = await renderApp({ configureApi: acceptSignIn, services });
    await restartApp();
    expect(getRouteName()).toBe('Translate');
  });
});

describe('pasting a link', () => {
  async function pasteText(text: string) {
    const { api, services } = await renderSignIn();
    await services.textSharing.copyText(text);
    await pressButton('I already have a link');
    await pressButton('Paste');
    return api;
  }

  test('verifies the token of the email’s https link', async () => {
    const api = await pasteText(`https://tutti.test/auth/open#token=${LINK_TOKEN}\n`);
    expect(api.getRequests(VERIFY_ROUTE)[0]?.body).toEqual({ token: LINK_TOKEN });
  });

  test('says when the text is not a link', async () => {
    await pasteText('Where is the station?');
    expectText(/isn’t a Tutti sign-in link/);
  });
});

describe('a link while another account is signed in', () => {
  const renderSignedInApp = () => renderApp({ user: OTHER_USER, configureApi: acceptSignIn });

  test('is not used when the user stays signed in', async () => {
    const { api, services } = await renderSignedInApp();
    await openLink(services);
    await pressButton('Stay signed in');
    expect(api.getRequests(VERIFY_ROUTE)).toEqual([]);
  });

  test('revokes the previous session on a switch', async () => {
    const { api, services } = await renderSignedInApp();
    await openLink(services);
    await pressButton('Use this link');
    expect(getSignedInEmail()).toBe('ana@example.com');
    expect(api.getRequests('POST /auth/sign-out')[0]?.headers.Authorization).toBe(
      'Bearer session-token',
    );
  });

  test('keeps the current account when the link has expired', async () => {
    const { api, services } = await renderSignedInApp();
    failRoute(api, VERIFY_ROUTE, 'link_expired');
    await openLink(services);
    await pressButton('Use this link');
    expect(getSignedInEmail()).toBe(OTHER_USER.email);
  });

  test('hides the previous account’s unsynced job until that account returns', async () => {
    const { api, services } = await renderSignedInApp();
    failRoute(api, 'POST /sync/push', 'service_unavailable');
    const hasJob = await saveJob();
    await openLink(services);
    await pressButton('Use this link');
    expect(await hasJob()).toBe(false);

    acceptSignIn(api, OTHER_USER);
    await openLink(services, 'tutti://sign-in#token=second');
    await pressButton('Use this link');
    expect(await hasJob()).toBe(true);
  });
});

describe('guest history', () => {
  async function signInWithGuestJob() {
    const { api, services } = await renderGuestApp();
    const hasJob = await saveJob({ sourceText: 'A table for two' });
    await openLink(services);
    return { api, hasJob };
  }

  test('is uploaded when the user accepts', async () => {
    const { api } = await signInWithGuestJob();
    await pressButton('Upload to my account');
    expect(api.getRequests('POST /sync/push')[0]?.body).toMatchObject({
      changes: [{ data: { sourceText: 'A table for two' } }],
    });
  });

  test('stays on the device only when the user declines', async () => {
    const { api, hasJob } = await signInWithGuestJob();
    await pressButton('Keep on this phone only');
    expect(api.getRequests('POST /sync/push')).toEqual([]);
    expect(await hasJob()).toBe(true);
  });
});
