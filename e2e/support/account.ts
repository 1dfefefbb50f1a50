import { expect, type Page } from '@playwright/test';

import type { Api } from './api';
import { getButton } from './translate';

/** Delivers an email's link to the app. On a page that has not loaded yet, it is a cold start. */
export async function openSignInLink(page: Page, link: string) {
  await page.goto(`/${new URL(link).hash}`);
}

/** Signs in on the current screen, and declines the offer to upload guest history. */
export async function signIn(page: Page, api: Api, email: string) {
  await openSignInLink(page, await api.requestSignInLink(email));
  const declineButton = getButton(page, 'Keep on this phone only');
  await expect(page.getByText(`Signed in as ${email}`).or(declineButton)).toBeVisible();
  if (await declineButton.isVisible()) await declineButton.click();
}

/** Fills in the open Sign in screen. */
export async function submitEmail(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await getButton(page, 'Email me a link').click();
}
