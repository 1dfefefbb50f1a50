import { signIn } from '../support/account';
import { createEmailAddress } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { pushRecords, swipeLeft } from '../support/history';
import { getButton, openTab, pickLanguage } from '../support/translate';

const PRESETS = [
  { name: 'Europe trip', langs: ['es', 'fr', 'de'] },
  { name: 'Tokyo team', langs: ['ja', 'ko'] },
  {
    name: 'Notices for the parents of Year 4 at St Mary’s Primary',
    langs: ['ar', 'ckb', 'zh-Hant', 'uk', 'pl', 'ur', 'so', 'ro', 'bn', 'tr'],
  },
];
const TERMS = [
  { term: 'Acme Cloud', translations: {} },
  { term: 'check-in desk', translations: { es: 'mostrador', ar: 'مكتب التسجيل', ja: '受付' } },
  { term: 'invoice', translations: { de: 'Rechnung', fr: 'facture' } },
  {
    term: 'third-party motor vehicle liability insurance',
    translations: { de: 'Kraftfahrzeug-Haftpflichtversicherung' },
  },
  { term: 'Tutti', translations: {} },
];

test('presets', async ({ page, api }) => {
  const email = createEmailAddress();
  await signIn(page, api, email);
  await openTab(page, 'Account');
  await getButton(page, /^Target presets/).click();
  await expect(page.getByText('Signed in as')).toBeHidden();
  await captureScreen(page, 'presets-empty');

  await pushRecords(api, email, 'preset', PRESETS);
  await expect(getButton(page, /^Europe trip/)).toBeVisible();
  await captureScreen(page, 'presets');
  await getButton(page, /^Europe trip/).click();
  await captureScreen(page, 'preset-editor');
  await getButton(page, 'Save').click();
  await getButton(page, 'New preset').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'preset-editor-errors');

  await page.goto('/');
  await getButton(page, 'Add languages').click();
  await getButton(page, 'Tokyo team').click();
  await captureScreen(page, 'preset-applied');
  await pickLanguage(page, 'Thai');
  await getButton(page, 'Save these').click();
  await captureScreen(page, 'preset-save-sheet');
});

test('glossary', async ({ page, api }) => {
  const email = createEmailAddress();
  await signIn(page, api, email);
  await openTab(page, 'Account');
  await getButton(page, /^Glossary/).click();
  await expect(page.getByText('Signed in as')).toBeHidden();
  await captureScreen(page, 'glossary-empty');

  await pushRecords(api, email, 'glossary_term', TERMS);
  await expect(getButton(page, /^invoice/)).toBeVisible();
  await captureScreen(page, 'glossary');
  await swipeLeft(getButton(page, /^invoice/));
  await captureScreen(page, 'glossary-swiped');
  await getButton(page, /^check-in desk/).click();
  await captureScreen(page, 'glossary-term');
  await page.getByRole('textbox', { name: 'Word or phrase' }).fill('Invoice');
  await page.getByRole('textbox', { name: 'In Spanish' }).clear();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'glossary-term-errors');
  await page.getByLabel(/back$/i).filter({ visible: true }).click();
  await captureScreen(page, 'glossary-term-discard');
  await getButton(page, 'Discard').click();

  await page.getByRole('searchbox', { name: 'Search terms' }).fill('passport');
  await captureScreen(page, 'glossary-no-matches');
});
