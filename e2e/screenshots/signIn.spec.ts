import type { Page } from '@playwright/test';

import { openSignInLink, submitEmail } from '../support/account';
import { createEmailAddress } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton, openTab, selectTargets, translateText } from '../support/translate';

const INVALID_LINK = 'tutti://sign-in#token=invalid';

async function captureWithText(page: Page, text: string, name: string) {
  await expect(page.getByText(text)).toBeVisible();
  await captureScreen(page, name);
}

async function failRoute(page: Page, path: string, status: number, code: string) {
  await page.route(
    `**${path}`,
    (route) => route.fulfill({ status, json: { code, message: code } }),
    { times: 1 },
  );
}

test('requesting and pasting a link', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Account');
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'sign-in');
  await submitEmail(page, 'ana@example');
  await captureWithText(page, 'Enter an email address', 'sign-in-invalid-address');
  await failRoute(page, '/auth/request', 503, 'mail_unavailable');
  await submitEmail(page, createEmailAddress());
  await captureWithText(page, 'couldn’t send the email', 'sign-in-mail-down');
  await submitEmail(page, createEmailAddress());
  await captureWithText(page, 'Check your inbox', 'sign-in-inbox');
  await getButton(page, /^Paste the link/).click();
  await captureScreen(page, 'sign-in-paste');
});

test('links that do not sign in', async ({ page }) => {
  await openSignInLink(page, INVALID_LINK);
  await captureWithText(page, 'That link doesn’t work', 'sign-in-link-used');
  await failRoute(page, '/auth/verify', 400, 'link_expired');
  await openSignInLink(page, INVALID_LINK);
  await captureWithText(page, 'That link has expired', 'sign-in-link-expired');
  await page.route('**/auth/verify', (route) => route.abort(), { times: 1 });
  await openSignInLink(page, INVALID_LINK);
  await captureWithText(page, 'Couldn’t sign you in', 'sign-in-unreachable');
  await page.route('**/auth/verify', () => {});
  await getButton(page, 'Try again').click();
  await captureWithText(page, 'Signing you in', 'sign-in-verifying');
});

test('the upload offer, and a link for another account', async ({ page, api }) => {
  await page.goto('/');
  await selectTargets(page, ['Spanish']);
  await translateText(page, 'Where is the station?');
  await translateText(page, 'I am allergic to peanuts.');
  await openSignInLink(page, await api.requestSignInLink(createEmailAddress()));
  await captureWithText(page, 'You’re signed in', 'sign-in-upload-offer');
  await getButton(page, 'Keep on this phone only').click();
  await openSignInLink(page, await api.requestSignInLink(createEmailAddress()));
  await captureWithText(page, 'Switch account?', 'sign-in-switch-account');
});
