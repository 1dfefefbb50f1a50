import type { Page } from '@playwright/test';

import { openSignInLink, signIn, submitEmail } from '../support/account';
import { createEmailAddress } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getHistoryEntries } from '../support/history';
import {
  getButton,
  getResultCard,
  openTab,
  selectTargets,
  translateText,
} from '../support/translate';

const SOURCE_TEXT = 'Where is the station?';
const NINE_LANGUAGES = [
  'French',
  'German',
  'Italian',
  'Japanese',
  'Arabic',
  'Korean',
  'Dutch',
  'Polish',
  'Swedish',
];

async function translateToSpanish(page: Page) {
  await selectTargets(page, ['Spanish']);
  await translateText(page, SOURCE_TEXT);
}

async function deleteAccount(page: Page) {
  await openTab(page, 'Account');
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
}

test('Acceptance check 4: partial failure', async ({ page, api, stub }) => {
  const email = createEmailAddress();
  await api.purchasePremium(email);
  await stub.setEngine('azure', { mode: 'error' });
  await signIn(page, api, email);

  await translateToSpanish(page);
  const card = getResultCard(page, 'es');
  await expect(card).toContainText('estación');
  await getButton(card, /^5 engines/).click();

  await expect(card.getByTestId('engine-output-azure')).toContainText('Unavailable right now');
  await expect(card.getByTestId('engine-output-amazon')).toContainText('estación');
});

test('Acceptance check 11: Premium upgrade', async ({ page, api }) => {
  await signIn(page, api, createEmailAddress());
  await translateToSpanish(page);
  await expect(page.getByText('Banner ad')).toBeVisible();

  await openTab(page, 'Account');
  await getButton(page, 'Upgrade to Premium').click();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await getButton(page, 'Subscribe').click();
  await openTab(page, 'Translate');
  await selectTargets(page, NINE_LANGUAGES);
  await translateText(page, SOURCE_TEXT);

  await expect(page.getByTestId(/^result-card-/)).toHaveCount(10);
  await expect(page.getByText('Banner ad')).toHaveCount(0);
});

test('Acceptance check 12: account deletion', async ({ page, api }) => {
  const email = createEmailAddress();
  async function getStoredChanges() {
    const headers = await api.createSessionHeaders(email);
    return (await (await api.request.get('/sync/pull?afterRevision=0', { headers })).json())
      .changes;
  }
  await signIn(page, api, email);
  await translateToSpanish(page);
  const headers = await api.createSessionHeaders(email);
  expect(await getStoredChanges()).toHaveLength(1);

  await deleteAccount(page);

  await expect(getButton(page, 'Sign in')).toBeVisible();
  const response = await api.request.get('/account', { headers, failOnStatusCode: false });
  expect(await response.json()).toMatchObject({ code: 'account_deleted' });
  expect(await getStoredChanges()).toEqual([]);
  await openTab(page, 'History');
  await expect(page.getByRole('heading', { name: 'No translations yet' })).toBeVisible();
});

test('another device signs out and clears itself after the account is deleted', async ({
  page,
  api,
  secondPage,
}) => {
  const email = createEmailAddress();
  await signIn(page, api, email);
  await translateToSpanish(page);
  await signIn(secondPage, api, email);
  await openTab(secondPage, 'History');
  await expect(getHistoryEntries(secondPage)).toHaveCount(1);

  await deleteAccount(page);

  await expect(secondPage.getByRole('heading', { name: 'No translations yet' })).toBeVisible();
  await openTab(secondPage, 'Account');
  await expect(getButton(secondPage, 'Sign in')).toBeVisible();
});

test('a guest signs in through the emailed link and is back at the checkout', async ({
  page,
  stub,
}) => {
  const email = createEmailAddress();
  await page.goto('/');
  await openTab(page, 'Account');
  await getButton(page, 'Upgrade to Premium').click();
  await getButton(page, 'Sign in to subscribe').click();
  await submitEmail(page, email);
  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();

  await page.goto('about:blank');
  await openSignInLink(page, await stub.getSignInLink(email));

  await expect(getButton(page, 'Subscribe')).toBeVisible();
});
