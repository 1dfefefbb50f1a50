import type { Page } from '@playwright/test';

import { signIn } from '../support/account';
import { createEmailAddress, type Api } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { pickFile } from '../support/documents';
import { test } from '../support/fixtures';
import { getButton, openTab, selectTargets } from '../support/translate';

const HOUR_MS = 60 * 60 * 1000;
const LIST_URL = '**/documents?*';
const LONG_NAME =
  'Residential_tenancy_agreement_2027_signed_by_both_parties 履歴書 (final, revised) v12.pdf';

function buildDocument(fileName: string, targetLangs: string[], fields: object) {
  return {
    id: fileName.slice(0, 4),
    fileName,
    mimeType: 'application/octet-stream',
    sizeBytes: 421_000,
    sourceLang: 'en',
    targetLangs,
    tone: 'automatic',
    context: '',
    status: 'done',
    progress: 0,
    outputs: targetLangs.map((lang, index) => ({ lang, fileName, sizeBytes: 430e3 + index * 9e3 })),
    pagesWithoutText: [],
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

const getPastTime = (hourCount: number) => new Date(Date.now() - hourCount * HOUR_MS).toISOString();

// The API is replaced here, because a real job does not stay in one state.
const DOCUMENTS = {
  processing: buildDocument('Lease agreement.docx', ['ja', 'de'], {
    status: 'processing',
    progress: 62,
    pageCount: 8,
  }),
  queued: buildDocument('Menu spring.pdf', ['es', 'fr', 'it'], { status: 'queued', pageCount: 0 }),
  done: buildDocument('Product brief.pdf', ['es', 'fr', 'ar'], {
    pageCount: 3,
    tone: 'formal',
    context: 'A product launch, for retail partners',
    createdAt: getPastTime(24),
  }),
  'no-text': buildDocument('Scan 0042.pdf', ['de'], {
    status: 'failed',
    errorCode: 'no_text',
    pageCount: 1,
    createdAt: getPastTime(96),
  }),
  'page-limit': buildDocument('Handbook.pdf', ['de'], {
    status: 'failed',
    errorCode: 'page_limit',
    pageCount: 12,
    createdAt: getPastTime(120),
  }),
  'engines-unavailable': buildDocument('Invitation.docx', ['th'], {
    status: 'failed',
    errorCode: 'engines_unavailable',
    pageCount: 2,
    createdAt: getPastTime(144),
  }),
  'ten-targets': buildDocument(
    LONG_NAME,
    ['zh-Hant', 'pt-BR', 'mni-Mtei', 'es', 'fr', 'de', 'ar', 'th', 'hi', 'ko'],
    { pageCount: 48, pagesWithoutText: [2, 3, 4, 17], createdAt: getPastTime(168) },
  ),
};

async function serveDocuments(page: Page) {
  await page.route(LIST_URL, (route) => route.fulfill({ json: Object.values(DOCUMENTS) }));
  for (const json of Object.values(DOCUMENTS)) {
    await page.route(`**/documents/${json.id}`, (route) => route.fulfill({ json }));
  }
  await page.route('**/usage', async (route) => {
    const usage = await (await route.fetch()).json();
    await route.fulfill({ json: { ...usage, documents: 3 } });
  });
}

async function reopenDocuments(page: Page) {
  await page.reload();
  await openTab(page, 'Documents');
}

async function openDocuments(page: Page, api: Api) {
  await signIn(page, api, createEmailAddress());
  await reopenDocuments(page);
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('Documents without any', async ({ page, api, context }) => {
  await page.goto('/');
  await openTab(page, 'Documents');
  await captureScreen(page, 'documents-guest');

  await openDocuments(page, api);
  await page.getByText('No documents yet').waitFor();
  await captureScreen(page, 'documents-empty');

  await page.route(LIST_URL, () => undefined);
  await reopenDocuments(page);
  await captureScreen(page, 'documents-loading');

  await page.route(LIST_URL, (route) => route.fulfill({ status: 503 }));
  await reopenDocuments(page);
  await captureScreen(page, 'documents-error');

  await context.setOffline(true);
  await captureScreen(page, 'documents-offline');
});

test('Documents list and Document Detail', async ({ page, api }) => {
  test.slow();
  await serveDocuments(page);
  await openDocuments(page, api);
  await captureScreen(page, 'documents-list');
  await page.getByText('Korean').scrollIntoViewIfNeeded();
  await captureScreen(page, 'documents-list-long-name');

  for (const [state, { fileName }] of Object.entries(DOCUMENTS)) {
    await page.getByRole('button', { name: fileName }).click();
    await captureScreen(page, `document-${state}`);
    await page.getByLabel(/back$/).click();
  }

  await page.getByText(DOCUMENTS.done.fileName).click();
  await getButton(page, 'Delete document').click();
  await captureScreen(page, 'document-delete');
});

test('The upload step', async ({ page, api }) => {
  await openDocuments(page, api);
  await pickFile(page, 'Lease agreement.docx', Buffer.alloc(421_000));
  await captureScreen(page, 'upload-no-targets');

  await selectTargets(page, ['Japanese', 'German', 'French']);
  await getButton(page, /^Options/).click();
  await page.getByRole('radio', { name: 'Formal', exact: true }).click();
  await getButton(page, 'Done').click();
  await captureScreen(page, 'upload-ready');

  await page.route('**/documents', () => undefined, { times: 1 });
  const uploadRequest = page.waitForRequest('**/documents');
  await getButton(page, 'Translate document').click();
  await uploadRequest;
  await captureScreen(page, 'upload-progress');
  await getButton(page, 'Cancel upload').click();

  await getButton(page, 'Translate document').click();
  await page.getByText('Not a PDF or Word file').waitFor();
  await captureScreen(page, 'upload-refused');
});

test('Files that are rejected before the upload', async ({ page, api }) => {
  await openDocuments(page, api);
  await pickFile(page, LONG_NAME, Buffer.alloc(12_900_000));
  await captureScreen(page, 'upload-too-large');

  await reopenDocuments(page);
  await pickFile(page, 'Minutes 2003.doc', Buffer.alloc(64_000));
  await captureScreen(page, 'upload-wrong-type');
});
