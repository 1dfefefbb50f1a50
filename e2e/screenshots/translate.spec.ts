import type { Page } from '@playwright/test';

import { signIn } from '../support/account';
import { createEmailAddress, type Api } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  chooseCardAction,
  getButton,
  getResultCard,
  getSourceInput,
  selectTargets,
  translateText,
} from '../support/translate';

const STATION = 'Where is the station?';
const LEASE_CLAUSE = 'The tenant shall return all keys on the last day. ';
const TEN_TARGETS = [
  'Arabic',
  'Thai',
  'Manipuri (Meitei Mayek)',
  'Chinese (Traditional)',
  'Portuguese (Portugal)',
  'Japanese',
  'Hindi',
  'Korean',
  'Russian',
  'Italian',
];

async function signInAsPremium(page: Page, api: Api) {
  const email = createEmailAddress();
  await api.purchasePremium(email);
  await signIn(page, api, email);
  await expect(page.getByText(`Signed in as ${email}`)).toBeHidden();
}

function scrollToCard(page: Page, languageCode: string) {
  return getResultCard(page, languageCode).evaluate((card) => card.scrollIntoView());
}

test.beforeEach(({ page }) => page.goto('/'));

test('first run and results', async ({ page }) => {
  await expect(getSourceInput(page)).toBeVisible();
  await captureScreen(page, 'translate-first-run');
  await getButton(page, STATION).click();
  await translateText(page, STATION);
  await captureScreen(page, 'translate-results');
  await getButton(page, 'More for Spanish').click();
  await captureScreen(page, 'translate-card-menu');
  await getButton(page, 'Close').click();
  await chooseCardAction(page, 'Spanish', 'Translate back');
  await getButton(page, 'Add to favourites').first().click();
  await getButton(page, 'Copy Spanish').click();
  await captureScreen(page, 'translate-back');
});

test('pickers', async ({ page }) => {
  await getButton(page, STATION).click();
  await getButton(page, 'Engine: Combined').click();
  await captureScreen(page, 'translate-engine-menu');
  await getButton(page, 'Close').click();
  await getButton(page, 'Add languages').click();
  await captureScreen(page, 'picker-targets');
  await page.getByRole('searchbox').fill('Klingon');
  await captureScreen(page, 'picker-no-match');
  await getButton(page, 'Done').click();
  await getButton(page, /^Source language/).click();
  await captureScreen(page, 'picker-source');
});

test('job in progress', async ({ page, stub }) => {
  await selectTargets(page, ['Arabic', 'Japanese', 'German']);
  await page.route('**/translate', () => {}, { times: 1 });
  await getSourceInput(page).fill('Hello');
  await getButton(page, 'Translate').click();
  await captureScreen(page, 'translate-waiting');
  await stub.setEngine('gemini', { mode: 'timeout' });
  await getSourceInput(page).fill(STATION);
  await getButton(page, 'Translate').click();
  await expect(page.getByTestId('draft-text')).toHaveCount(3);
  await captureScreen(page, 'translate-drafts');
});

test('failures', async ({ page, stub }) => {
  await selectTargets(page, ['Portuguese (Portugal)', 'English']);
  await getButton(page, 'Options').click();
  await page.getByRole('radio', { name: 'Formal', exact: true }).click();
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await stub.setEngine('gemini', { mode: 'error' });
  await stub.setEngine('combiner', { mode: 'error' });
  await translateText(page, 'How are you?');
  await captureScreen(page, 'translate-fallback');
  await getButton(page, 'Reset tone and context').click();
  await stub.setEngine('google', { mode: 'error' });
  await translateText(page, STATION);
  await captureScreen(page, 'translate-failed-card');
  await page.route('**/translate', (route) => route.abort());
  await getSourceInput(page).fill('Hello');
  await getButton(page, 'Translate').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'translate-failed-request');
});

test('a target in the language of the text', async ({ page }) => {
  await selectTargets(page, ['English', 'Spanish']);
  await translateText(page, 'Gift');
  await captureScreen(page, 'translate-same-language');
});

test('notices', async ({ page, context }) => {
  await getButton(page, STATION).click();
  await getSourceInput(page).fill('The parcel will be deliv-\nered to the front\ndesk.');
  await captureScreen(page, 'translate-join-lines');
  await getSourceInput(page).fill(`${LEASE_CLAUSE.repeat(40)}A`);
  await context.setOffline(true);
  await captureScreen(page, 'translate-offline-over-limit');
});

test('monthly allowance', async ({ page }) => {
  await page.route('**/usage', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), chars: 49_960 } });
  });
  await page.reload();
  await getButton(page, STATION).click();
  await expect(page.getByText('40 left this month')).toBeVisible();
  await captureScreen(page, 'translate-allowance');
});

test('ten targets and the longest text', async ({ page, api }) => {
  await signInAsPremium(page, api);
  await selectTargets(page, TEN_TARGETS);
  await translateText(page, 'Can we move the call to Friday?');
  await captureScreen(page, 'translate-ten-targets');
  await scrollToCard(page, 'th');
  await captureScreen(page, 'translate-scripts');
  await translateText(page, LEASE_CLAUSE.repeat(200));
  await captureScreen(page, 'translate-long-text');
});
