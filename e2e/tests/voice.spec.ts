import { expect, test } from '../support/fixtures';
import { getButton, getResultCard, selectTargets, translateText } from '../support/translate';
import { endUtterance, getUtterance, installSynthesizer } from '../support/voice';

test('Acceptance check 8: voice permission denied', async ({ page, context }) => {
  await context.grantPermissions([]);
  await page.goto('/');

  await getButton(page, 'Dictate').click();

  await expect(page.getByText('Tutti can’t use the microphone')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});

test('Acceptance check 9: read aloud', async ({ page }) => {
  await installSynthesizer(page);
  await page.goto('/');
  await selectTargets(page, ['French']);
  await translateText(page, 'Where is the station?');
  const card = getResultCard(page, 'fr');
  const text = await card.getByTestId('result-text').textContent();

  await getButton(card, 'Read French aloud').click();

  await expect.poll(() => getUtterance(page)).toEqual({ text, locale: 'fr-FR' });
  await expect(getButton(card, 'Stop reading French')).toHaveText('Stop');
  await endUtterance(page);
  await expect(getButton(card, 'Read French aloud')).toBeVisible();
});
