import type { Page } from '@playwright/test';

import { signIn } from '../support/account';
import { createEmailAddress } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  openTab,
  pickLanguage,
  selectTargets,
  translateText,
} from '../support/translate';

async function openPaywall(page: Page, billingMode = 'Purchases succeed') {
  await openTab(page, 'Account');
  await page.getByRole('radio', { name: billingMode }).click();
  await getButton(page, 'Upgrade to Premium').click();
}

test('Paywall for a guest at a limit, who then signs in to Premium', async ({ page, api }) => {
  await page.goto('/');
  await getButton(page, 'Add languages').click();
  for (const name of ['Spanish', 'French', 'German', 'Italian']) await pickLanguage(page, name);
  await expect(getButton(page, 'Sign in to subscribe')).toBeVisible();
  await captureScreen(page, 'paywall-guest-limit');

  const email = createEmailAddress();
  await api.purchasePremium(email);
  await signIn(page, api, email);
  await expect(page.getByText('You have Premium')).toBeVisible();
  await captureScreen(page, 'paywall-already-premium');
});

test('Paywall checkout', async ({ page, api }) => {
  await signIn(page, api, createEmailAddress());
  await openPaywall(page);
  await expect(page.getByText('Signed in as')).toBeHidden();
  await captureScreen(page, 'paywall');
  await page.route('**/account/purchases', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Subscribe').click();
  await expect(page.getByText('One more step')).toBeVisible();
  await captureScreen(page, 'paywall-unconfirmed');
  await getButton(page, 'Restore my purchase').click();
  await expect(page.getByText('Welcome to Tutti Premium')).toBeVisible();
  await captureScreen(page, 'paywall-success');
});

test('Paywall after a failed payment, and offline', async ({ page, api, context }) => {
  await signIn(page, api, createEmailAddress());
  await openPaywall(page, 'Purchases fail');
  await getButton(page, 'Subscribe').click();
  await captureScreen(page, 'paywall-payment-failed');
  await context.setOffline(true);
  await expect(page.getByText('The payment didn’t go through')).toBeHidden();
  await captureScreen(page, 'paywall-offline');
});

test('Paywall without plans', async ({ page }) => {
  await page.goto('/');
  await openPaywall(page, 'No plans are on sale');
  await captureScreen(page, 'paywall-unavailable');
  await getButton(page, 'Close').click();
  await openPaywall(page, 'The store is unreachable');
  await captureScreen(page, 'paywall-prices-failed');
});

test('Paywall while prices load', async ({ page }) => {
  await page.goto('/');
  await openPaywall(page, 'Prices never arrive');
  await captureScreen(page, 'paywall-prices-loading');
});

test('house ads', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Account');
  await getButton(page, /^Ad source/).click();
  await openTab(page, 'Translate');
  await selectTargets(page, ['Spanish']);
  await translateText(page, 'Where is the station?');
  await captureScreen(page, 'ad-banner');
  for (const text of ['Two', 'Three', 'Four', 'Five']) await translateText(page, text);
  await expect(getButton(page, 'Close ad')).toBeVisible();
  await captureScreen(page, 'ad-interstitial');
});
