import path from 'node:path';

import { request, test as baseTest, type Page } from '@playwright/test';

import { Api } from './api';
import { startStack, type Stack } from './stack';
import { Stub } from './stub';

export { expect } from '@playwright/test';

/** Each Playwright worker has its own stack, so a test's engine switches affect no other. */
export const test = baseTest.extend<{ stub: Stub; api: Api; secondPage: Page }, { stack: Stack }>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide, { project, workerIndex }) => {
      const stack = await startStack(path.join(project.outputDir, `stack-${workerIndex}.log`));
      await provide(stack);
      await stack.stopProcesses();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  stub: [
    async ({ stack }, provide) => {
      const context = await request.newContext({ baseURL: stack.stubUrl, failOnStatusCode: true });
      const stub = new Stub(context);
      await stub.resetState();
      await provide(stub);
      await context.dispose();
    },
    { auto: true },
  ],

  api: async ({ stack, stub }, provide) => {
    const context = await request.newContext({ baseURL: stack.apiUrl, failOnStatusCode: true });
    await provide(new Api(context, stub));
    await context.dispose();
  },

  // Another device, with storage of its own.
  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
  baseURL: ({ stack }, provide) => provide(stack.previewUrl),

  storageState: ({ stack }, provide) => {
    const localStorage = [{ name: 'tutti.dev.apiUrl', value: stack.apiUrl }];
    return provide({ cookies: [], origins: [{ origin: stack.previewUrl, localStorage }] });
  },
});
