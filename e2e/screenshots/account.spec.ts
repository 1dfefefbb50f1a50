import type { Page } from '@playwright/test';

import { signIn } from '../support/account';
import { createEmailAddress } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton, openTab, selectTargets, translateText } from '../support/translate';

async function captureConfirmation(page: Page, rowTitle: string, name: string) {
  await getButton(page, rowTitle).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, name);
  await getButton(page, 'Cancel').click();
}

test('Account as a guest', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Account');
  await expect(page.getByText('0 of 50,000')).toBeVisible();
  await captureScreen(page, 'account-guest');
  await captureConfirmation(page, 'Request data deletion', 'account-guest-data-deletion');
  await getButton(page, 'Crash this screen').scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-dev-panel');
});

test('Account signed in', async ({ page, api, context }) => {
  await signIn(page, api, createEmailAddress());
  await selectTargets(page, ['Spanish', 'French', 'German']);
  await translateText(page, 'The train leaves at noon. '.repeat(70));
  await openTab(page, 'Account');
  await expect(page.getByText('synced just now')).toBeVisible();
  await expect(page.getByText('Signed in as')).toBeHidden();
  await captureScreen(page, 'account');
  await page.getByText(/^Tutti \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-scrolled');
  await captureConfirmation(page, 'Request data deletion', 'account-data-deletion');
  await captureConfirmation(page, 'Delete account', 'account-deletion');
  await captureConfirmation(page, 'Sign out', 'account-sign-out');

  await context.setOffline(true);
  await openTab(page, 'Translate');
  await getButton(page, 'Add to favourites').first().click();
  await openTab(page, 'Account');
  await captureConfirmation(page, 'Sign out', 'account-sign-out-unsynced');
});

test('Account on Premium, with a long address', async ({ page, api }) => {
  const email = `maria-fernanda.rodriguez-villanueva.${createEmailAddress()}`;
  await api.purchasePremium(email);
  await signIn(page, api, email);
  await openTab(page, 'Account');
  await expect(page.getByText('Signed in as')).toBeHidden();
  await captureScreen(page, 'account-premium');
});

test('Account after the session has expired', async ({ page, api }) => {
  const accountRequest = page.waitForRequest('**/account');
  await signIn(page, api, createEmailAddress());
  const { authorization = '' } = (await accountRequest).headers();
  await api.request.post('/auth/sign-out', { headers: { authorization } });
  await openTab(page, 'Account');
  await expect(getButton(page, 'Sign in again')).toBeVisible();
  await captureScreen(page, 'account-expired');
});

test('Account after Premium has lapsed and a sync has failed', async ({ page, api }) => {
  const email = createEmailAddress();
  await api.purchasePremium(email, new Date(Date.now() + 5_000));
  await page.route('**/sync/*', (route) => route.fulfill({ status: 503 }));
  await signIn(page, api, email);
  await openTab(page, 'Account');
  await expect(page.getByText('Premium ended on')).toBeVisible();
  await expect(page.getByText('Signed in as')).toBeHidden();
  await expect(getButton(page, 'Retry sync')).toBeVisible();
  await captureScreen(page, 'account-lapsed-sync-failed');
});

test('Account while usage loads and after it fails', async ({ page }) => {
  await page.route('**/usage', () => {});
  await page.goto('/');
  await openTab(page, 'Account');
  await captureScreen(page, 'account-usage-loading');
  await expect(page.getByText('Couldn’t load this month’s usage.')).toBeVisible();
  await captureScreen(page, 'account-usage-failed');
});

for (const title of ['Appearance', 'Privacy', 'Terms']) {
  test(title, async ({ page }) => {
    await page.goto('/');
    await openTab(page, 'Account');
    await getButton(page, new RegExp(`^${title}`)).click();
    await captureScreen(page, title.toLowerCase());
  });
}

test('recovery screen', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Account');
  // React logs every error that a boundary catches, and this one is thrown on purpose.
  await page.evaluate(() => (console.error = () => {}));
  await getButton(page, 'Crash this screen').click();
  await expect(getButton(page, 'Restart Tutti')).toBeVisible();
  await captureScreen(page, 'crash-recovery');
});
