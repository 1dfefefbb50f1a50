import { buildJob } from '../../apps/mobile/tests/fakes/fixtures';
import { signIn } from '../support/account';
import { createEmailAddress } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getHistoryEntries, pushRecords, swipeLeft } from '../support/history';
import { getButton, openTab, selectTargets, translateText } from '../support/translate';

function buildTimestamp(dayOffset: number, hours: number, minutes: number) {
  const date = new Date();
  date.setDate(date.getDate() + dayOffset);
  date.setHours(hours, minutes);
  return date.toISOString();
}

const TEN_TARGETS = ['th', 'de', 'ckb', 'zh-Hant', 'es', 'fr', 'ja', 'uk', 'hi', 'sw'];
const JOBS = [
  buildJob({
    createdAt: buildTimestamp(0, 9, 38),
    favourite: true,
    translations: {
      es: '¿Dónde está la estación?',
      fr: 'Où est la gare ?',
      de: 'Wo ist der Bahnhof?',
    },
  }),
  buildJob({
    createdAt: buildTimestamp(0, 8, 12),
    sourceText: 'Can we move the call to Friday?',
    translations: {
      fr: 'Pouvons-nous déplacer l’appel à vendredi ?',
      ja: '金曜日に変更できますか？',
    },
  }),
  buildJob({
    createdAt: buildTimestamp(-1, 19, 54),
    favourite: true,
    sourceText: 'I am allergic to peanuts.',
    translations: { ja: 'ピーナッツアレルギーがあります。', it: 'Sono allergico alle arachidi.' },
  }),
  buildJob({
    createdAt: buildTimestamp(-1, 19, 31),
    sourceText: 'Free Wi-Fi in room 12.',
    translations: { ar: 'Wi-Fi مجاني في الغرفة 12.' },
  }),
  buildJob({
    createdAt: buildTimestamp(-4, 11, 2),
    sourceText: 'Bring:\n- milk\n- eggs\n\nThanks',
    translations: { es: 'Trae:\n- leche\n- huevos\n\nGracias' },
  }),
  buildJob({
    createdAt: buildTimestamp(-400, 16, 45),
    sourceText: `${'The tenant shall return all keys on the last day. '.repeat(198)}The office is opposite the station.`,
    translations: Object.fromEntries(
      TEN_TARGETS.map((code) => [code, 'ผู้เช่าต้องคืนกุญแจทั้งหมดในวันสุดท้าย '.repeat(9)]),
    ),
  }),
];

test('history with entries', async ({ page, api }) => {
  const email = createEmailAddress();
  const searchField = page.getByRole('searchbox', { name: 'Search in any language' });
  await pushRecords(api, email, 'job', JOBS);
  await signIn(page, api, email);
  await openTab(page, 'History');
  await expect(page.getByText('Signed in as')).toBeHidden();
  await captureScreen(page, 'history');
  await getHistoryEntries(page).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'history-long-entries');

  await searchField.fill('station');
  await captureScreen(page, 'history-search');
  await searchField.fill('passport');
  await captureScreen(page, 'history-no-matches');
  await getButton(page, 'Clear search').click();

  await getButton(page, 'Export').click();
  await captureScreen(page, 'history-export');
  await getButton(page, 'Close').click();
  await getButton(page, 'Clear all').click();
  await captureScreen(page, 'history-clear');
  await getButton(page, 'Cancel').click();
  await getHistoryEntries(page).first().click({ delay: 900 });
  await captureScreen(page, 'history-entry-menu');
  await getButton(page, 'Close').click();

  await swipeLeft(getHistoryEntries(page).nth(1));
  await captureScreen(page, 'history-swiped');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'history-undo');
});

test('history when empty or not synced', async ({ page, context, api }) => {
  await page.goto('/');
  await openTab(page, 'History');
  await captureScreen(page, 'history-empty');

  await openTab(page, 'Translate');
  await selectTargets(page, ['Spanish', 'Japanese']);
  await translateText(page, 'Where is the station?');
  await openTab(page, 'History');
  await page.getByRole('radio', { name: 'Favourites' }).click();
  await captureScreen(page, 'history-no-favourites');
  await page.getByRole('radio', { name: 'All' }).click();

  await signIn(page, api, createEmailAddress());
  await captureScreen(page, 'history-not-uploaded');
  await context.setOffline(true);
  await captureScreen(page, 'history-offline');

  await page.route('**/sync/*', (route) => route.fulfill({ status: 503 }));
  await context.setOffline(false);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'history-sync-failed');

  await page.route('**/sync/*', (route) =>
    route.fulfill({ status: 401, json: { code: 'unauthenticated' } }),
  );
  await expect(page.getByText('Sync is paused')).toBeVisible();
  await captureScreen(page, 'history-session-expired');
});

test('history during the first sync', async ({ page, api }) => {
  await page.route('**/sync/*', () => {});
  await signIn(page, api, createEmailAddress());
  await openTab(page, 'History');
  await expect(page.getByText('Signed in as')).toBeHidden();
  await captureScreen(page, 'history-loading');
});
