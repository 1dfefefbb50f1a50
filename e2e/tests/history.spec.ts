import { readFile } from 'node:fs/promises';

import { buildJob } from '../../apps/mobile/tests/fakes/fixtures';
import { signIn } from '../support/account';
import { createEmailAddress } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getHistoryEntries, pushRecords, swipeLeft } from '../support/history';
import {
  getButton,
  getResultCard,
  openTab,
  selectTargets,
  translateText,
} from '../support/translate';

test('Acceptance check 10: offline history', async ({ page, context }) => {
  await page.goto('/');
  await selectTargets(page, ['Spanish']);
  await translateText(page, 'Where is the station?');
  await translateText(page, 'A table for two, please.');
  await context.setOffline(true);

  await openTab(page, 'History');
  await expect(getHistoryEntries(page)).toContainText(['A table for two', 'Where is the station?']);

  await getHistoryEntries(page).last().click();
  await expect(getResultCard(page, 'es')).toContainText('estación');
  await expect(page.getByText('Offline — connect to translate')).toBeVisible();
  await expect(getButton(page, 'Translate')).toBeDisabled();
});

test('history survives a restart and exports as CSV', async ({ page }) => {
  await page.goto('/');
  await selectTargets(page, ['Japanese']);
  const job = await translateText(page, '=1+1 is two');
  await openTab(page, 'History');
  await expect(getHistoryEntries(page)).toHaveCount(1);
  await page.reload();

  await openTab(page, 'History');
  await getButton(page, 'Export').click();
  const download = page.waitForEvent('download');
  await getButton(page, /^Spreadsheet/).click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain(`"'=1+1 is two",`);
  expect(csv).toContain(job.results[0].combinedText);
});

test('a guest’s uploaded translation reaches a second device whole', async ({
  page,
  secondPage,
  api,
}) => {
  const email = createEmailAddress();
  const sourceText = 'We landed 🎉 Meet us at gate 4.';
  await signIn(secondPage, api, email);
  await openTab(secondPage, 'History');

  await page.goto('/');
  await selectTargets(page, ['Spanish']);
  const job = await translateText(page, sourceText);
  await signIn(page, api, email);
  await openTab(page, 'History');
  await expect(secondPage.getByText('No translations yet')).toBeVisible();
  await getButton(page, 'Upload').click();

  await expect(getHistoryEntries(secondPage)).toContainText(sourceText);
  await expect(getHistoryEntries(secondPage)).toContainText(job.results[0].combinedText);
});

test('edits on two devices merge when the offline one reconnects', async ({
  page,
  context,
  secondPage,
  api,
}) => {
  const email = createEmailAddress();
  await pushRecords(api, email, 'job', [
    buildJob({ sourceText: 'Keep' }),
    buildJob({ sourceText: 'Drop' }),
  ]);
  for (const device of [page, secondPage]) {
    await signIn(device, api, email);
    await openTab(device, 'History');
    await expect(getHistoryEntries(device)).toHaveCount(2);
  }

  await context.setOffline(true);
  await swipeLeft(getButton(page, /^Drop/));
  await getButton(page, 'Delete').click();
  await getButton(secondPage, /^Keep/).click();
  await getButton(secondPage, 'Add to favourites').click();
  await openTab(secondPage, 'History');
  await context.setOffline(false);

  for (const device of [page, secondPage]) {
    await expect(getHistoryEntries(device)).toHaveCount(1);
    await expect(getHistoryEntries(device)).toHaveAccessibleName(/^Keep, .*, favourite$/);
  }
});

test('a glossary term from one device applies on the other', async ({ page, secondPage, api }) => {
  const email = createEmailAddress();
  for (const device of [page, secondPage]) {
    await signIn(device, api, email);
    await openTab(device, 'Account');
  }
  await getButton(page, /^Glossary/).click();
  await getButton(page, 'Add a term').click();
  await page.getByRole('textbox', { name: 'Word or phrase' }).fill('Blue Lagoon');
  await getButton(page, 'Save').click();
  await expect(getButton(secondPage, 'Glossary, 1 term')).toBeVisible();

  await openTab(secondPage, 'Translate');
  await selectTargets(secondPage, ['Spanish']);
  const request = secondPage.waitForRequest('**/translate');
  await translateText(secondPage, 'Meet me at the Blue Lagoon.');
  expect((await request).postDataJSON().glossary).toEqual([
    { term: 'Blue Lagoon', translations: {} },
  ]);
});
