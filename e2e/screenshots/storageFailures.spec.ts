import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton, getSourceInput, openTab } from '../support/translate';

/** Runs in the page. It answers every message to expo-sqlite's worker with an error. */
function failDatabaseCalls() {
  Worker.prototype.postMessage = function ({ id }: { id: number }) {
    this.dispatchEvent(new MessageEvent('message', { data: { id, error: 'disk I/O error' } }));
  };
}

test('the database does not open', async ({ page }) => {
  await page.addInitScript(failDatabaseCalls);
  await page.goto('/');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'startup-failure');
});

test('History cannot be read', async ({ page }) => {
  await page.goto('/');
  await expect(getSourceInput(page)).toBeVisible();
  await page.evaluate(failDatabaseCalls);
  await openTab(page, 'History');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'history-failed');
});
