import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getSourceInput(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Text to translate' });
}

export function getResultCard(page: Page, languageCode: string): Locator {
  return page.getByTestId(`result-card-${languageCode}`);
}

export async function openTab(page: Page, name: 'Translate' | 'Documents' | 'History' | 'Account') {
  await page.getByRole('tab', { name: `${name} tab` }).click();
}

/** Finds a language in the open Language Picker and taps it. */
export async function pickLanguage(page: Page, name: string) {
  await page.getByRole('searchbox', { name: 'Search languages' }).fill(name);
  const options = { name, exact: true };
  await page.getByRole('checkbox', options).or(page.getByRole('radio', options)).click();
}

/** Adds targets by their English names. */
export async function selectTargets(page: Page, names: string[]) {
  await getButton(page, 'Add languages').click();
  for (const name of names) await pickLanguage(page, name);
  await getButton(page, 'Done').click();
}

/** Sends `text` to the selected targets and returns the server's job. */
export async function translateText(page: Page, text: string) {
  await getSourceInput(page).fill(text);
  const response = page.waitForResponse('**/translate');
  await getButton(page, 'Translate').click();
  const job = await (await response).json();
  await expect(page.getByRole('progressbar', { name: 'Translating into' })).toHaveCount(0);
  return job;
}

export async function chooseCardAction(page: Page, languageName: string, action: string) {
  await getButton(page, `More for ${languageName}`).click();
  await getButton(page, action).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
