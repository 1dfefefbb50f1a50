import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { getHistoryEntries } from '../support/history';
import {
  chooseCardAction,
  getButton,
  getResultCard,
  getSourceInput,
  openTab,
  pickLanguage,
  selectTargets,
  translateText,
} from '../support/translate';

const STATION = 'Where is the station?';
const THREE_TARGETS = ['Spanish', 'French', 'German'];

const getResultTexts = (page: Page) => page.getByTestId('result-text');
const getTargetChips = (page: Page) => getButton(page, /^Target language/);

async function pasteText(page: Page, text: string) {
  await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
  await getButton(page, 'Paste').click();
}

test.beforeEach(({ page }) => page.goto('/'));

test('Acceptance check 1: multi-target translation', async ({ page }) => {
  await getSourceInput(page).fill(STATION);
  await selectTargets(page, THREE_TARGETS);
  await getButton(page, 'Translate').click();

  await expect(getResultTexts(page)).toHaveText([/estación/, /gare/, /Bahnhof/]);
  await openTab(page, 'History');
  await expect(getHistoryEntries(page)).toHaveCount(1);
});

test('Acceptance check 2: free target limit', async ({ page }) => {
  await selectTargets(page, THREE_TARGETS);
  await getButton(page, 'Add languages').click();
  await pickLanguage(page, 'Italian');

  await expect(page.getByRole('heading', { name: 'Tutti Premium' })).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Done').click();
  await expect(getTargetChips(page)).toHaveText(THREE_TARGETS);
});

test('Acceptance check 3: character limit', async ({ page }) => {
  await selectTargets(page, ['Spanish']);
  await pasteText(page, 'a'.repeat(2001));

  await expect(page.getByText('2,001 / 2,000')).toHaveCSS('color', 'rgb(196, 22, 12)');
  await expect(getButton(page, 'Translate')).toBeDisabled();
});

test('Acceptance check 5: AI-step fallback', async ({ page, stub }) => {
  await stub.setEngine('google', { mode: 'ok', outputText: '¿Dónde se encuentra la estación?' });
  await stub.setEngine('combiner', { mode: 'timeout' });
  await selectTargets(page, ['Spanish']);
  const job = await translateText(page, STATION);

  expect(job.results[0].chosenEngine).toBe('google');
  await expect(getResultTexts(page)).toHaveText('¿Dónde se encuentra la estación?');
  await expect(page.getByText('Translated by Google')).toBeVisible();
});

test('a draft appears while the AI step is running', async ({ page, stub }) => {
  await stub.setEngine('combiner', { mode: 'timeout' });
  await selectTargets(page, ['Spanish']);
  await getButton(page, STATION).click();
  await getButton(page, 'Translate').click();

  await expect(page.getByTestId('draft-text')).toHaveText(/estación/);
});

test('correcting a wrongly detected language changes the result', async ({ page }) => {
  await selectTargets(page, ['Spanish']);
  await translateText(page, 'Gift');
  await getButton(page, 'Source language: English · detected').click();
  await pickLanguage(page, 'German');

  await expect(getResultTexts(page)).toHaveText('Veneno');
});

test('dragging a chip reorders the cards', async ({ page }) => {
  await getButton(page, STATION).click();
  await translateText(page, STATION);
  const firstChip = (await getTargetChips(page).first().boundingBox())!;
  await getTargetChips(page).last().hover();
  await page.mouse.down();
  // Dragging starts with a long press.
  await page.waitForTimeout(800);
  await page.mouse.move(firstChip.x, firstChip.y + firstChip.height / 2, { steps: 30 });
  await page.mouse.up();

  await expect(getResultTexts(page)).toHaveText([/Bahnhof/, /estación/, /gare/]);
});

test('a formal tone changes the wording', async ({ page }) => {
  await selectTargets(page, ['German']);
  await getButton(page, 'Options').click();
  await page.getByRole('radio', { name: 'Formal', exact: true }).click();
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await translateText(page, 'How are you?');

  await expect(getResultTexts(page)).toHaveText(/Ihnen/);
});

test('a result in another script has a pronunciation', async ({ page }) => {
  await selectTargets(page, ['Japanese']);
  await translateText(page, STATION);

  await expect(getResultCard(page, 'ja')).toContainText(/eki wa/i);
});

test('Translate back shows inside the card and makes no History entry', async ({ page }) => {
  await getButton(page, STATION).click();
  await translateText(page, STATION);
  await chooseCardAction(page, 'French', 'Translate back');

  await expect(getResultCard(page, 'fr')).toContainText(/Where.*station/);
  await openTab(page, 'History');
  await expect(getHistoryEntries(page)).toHaveCount(1);
});
