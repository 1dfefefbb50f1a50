import { readFile } from 'node:fs/promises';

import { signIn } from '../support/account';
import { createEmailAddress } from '../support/api';
import {
  buildDocx,
  buildPdf,
  openOutput,
  pickFile,
  readDocxParagraphs,
  submitUpload,
} from '../support/documents';
import { expect, test } from '../support/fixtures';
import { openTab } from '../support/translate';

test.beforeEach(async ({ page, api }) => {
  await signIn(page, api, createEmailAddress());
  await openTab(page, 'Documents');
});

test('Acceptance check 6: document translation', async ({ page, stub }) => {
  // Without live events, and with an engine slower than the poll, every status stays visible.
  await page.routeWebSocket('**/events', () => undefined);
  await stub.setEngine('gemini', { mode: 'ok', latencyMs: 4_000 });
  await page.reload();
  await openTab(page, 'Documents');

  await pickFile(page, 'Lease.docx', buildDocx(3));
  await submitUpload(page, ['Japanese']);

  await expect(page.getByText('Starting soon. You can leave this screen.')).toBeVisible();
  await expect(page.getByText('Translating. You can leave this screen.')).toBeVisible();
  await expect(page.getByText('Translated into 1 language')).toBeVisible();
  const download = await openOutput(page, 'Japanese');
  expect(download.suggestedFilename()).toBe('Lease (Japanese).docx');
  const paragraphs = readDocxParagraphs(await readFile(await download.path()));
  expect(paragraphs).toEqual(Array(3).fill(expect.stringMatching(/^[^a-z]+$/i)));
});

test('Acceptance check 7: page limit', async ({ page }) => {
  await pickFile(page, 'Handbook.pdf', buildPdf(12));
  await submitUpload(page, ['German']);

  await expect(
    page.getByText('This document has 12 pages, and your plan takes up to 10.'),
  ).toBeVisible();
  const usageResponse = page.waitForResponse('**/usage');
  await page.reload();
  await usageResponse;
  await openTab(page, 'Documents');
  await expect(page.getByText('0 of 5 documents')).toBeVisible();
});

test('a file name in several scripts survives to the download', async ({ page }) => {
  await pickFile(page, 'Résumé 履歴書 (final).PDF', buildPdf(1));
  await submitUpload(page, ['German']);

  const download = await openOutput(page, 'German');
  expect(download.suggestedFilename()).toBe('Résumé 履歴書 (final) (German).pdf');
});
