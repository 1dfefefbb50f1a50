import type { Page } from '@playwright/test';

import { signIn } from '../support/account';
import { createEmailAddress } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton, getResultCard, selectTargets, translateText } from '../support/translate';

async function openEngines(page: Page, languageCode: string) {
  const card = getResultCard(page, languageCode);
  await getButton(card, /^\d engines/).click();
  await card.evaluate((element) => element.scrollIntoView());
}

test('Options', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Options').click();
  await captureScreen(page, 'options-empty');
  await page.getByRole('radio', { name: 'Formal', exact: true }).click();
  await page
    .getByRole('textbox', { name: 'Context' })
    .fill('Asking a stranger for directions to a railway station');
  await captureScreen(page, 'options');
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'options-summary');
});

test('engines list on Premium', async ({ page, api, stub }) => {
  const email = createEmailAddress();
  await api.purchasePremium(email);
  await stub.setEngine('azure', { mode: 'error' });
  await signIn(page, api, email);
  await selectTargets(page, ['French', 'Arabic', 'Japanese']);
  await translateText(page, 'Can we move the call to Friday?');
  await expect(page.getByText('Signed in as')).toBeHidden();
  await openEngines(page, 'fr');
  await captureScreen(page, 'engines');
  await getButton(page, /^Use this one/)
    .first()
    .click();
  await captureScreen(page, 'engines-other-output');
  await openEngines(page, 'ar');
  await captureScreen(page, 'engines-arabic');
  await openEngines(page, 'ja');
  await captureScreen(page, 'engines-japanese');
});

test('engines list with a long text and a failed AI step', async ({ page, stub }) => {
  await stub.setEngine('google', { mode: 'ok', outputText: 'Le train part à midi. '.repeat(20) });
  await stub.setEngine('gemini', {
    mode: 'ok',
    outputText: 'Le train partira à midi. '.repeat(20),
  });
  await stub.setEngine('combiner', { mode: 'error' });
  await page.goto('/');
  await selectTargets(page, ['French']);
  await translateText(page, 'The train leaves at noon. '.repeat(20));
  await openEngines(page, 'fr');
  await getButton(page, 'Show all: Gemini').scrollIntoViewIfNeeded();
  await captureScreen(page, 'engines-long-text');
});
