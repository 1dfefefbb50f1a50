import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from './stack';

const LONGEST_TRANSITION_MS = 400;

async function findSeriousViolations(page: Page) {
  // Legacy mode skips the extra page that only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function findConsoleWarnings(page: Page) {
  const warnings = (await page.consoleMessages())
    .filter((message) => ['warning', 'error'].includes(message.type()))
    .map((message) => message.text())
    // Chromium itself reports each failed request, and the error states cause them on purpose.
    .filter((text) => !/^(Failed to load resource|WebSocket connection to)/.test(text));
  return [...warnings, ...(await page.pageErrors()).map(String)];
}

/** Saves `screenshots/<project>/<name>.png`, and checks accessibility and the console. */
export async function captureScreen(page: Page, name: string) {
  const directory = path.join(REPOSITORY_DIRECTORY, 'screenshots', test.info().project.name);
  await page.waitForTimeout(LONGEST_TRANSITION_MS);
  await page.screenshot({ path: path.join(directory, `${name}.png`) });
  expect.soft(await findSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
  expect.soft(await findConsoleWarnings(page), `console warnings in ${name}`).toEqual([]);
}
