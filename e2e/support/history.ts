import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { Api } from './api';

export function getHistoryEntries(page: Page): Locator {
  return page.getByTestId('history-entry');
}

/** Drags a finger to the left across `row`. */
export async function swipeLeft(row: Locator) {
  await row.tap({ trial: true });
  const box = (await row.boundingBox())!;
  const [startX, y] = [box.x + box.width - 30, box.y + box.height / 2];
  const session = await row.page().context().newCDPSession(row.page());
  for (let distance = 0; distance <= 120; distance += 15) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: startX - distance, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Stores records in an account, as another device would. */
export async function pushRecords(
  api: Api,
  email: string,
  kind: 'job' | 'preset' | 'glossary_term',
  records: object[],
) {
  const now = new Date().toISOString();
  const changes = records.map((data) => ({ kind, id: randomUUID(), editedAt: now, data }));
  await api.request.post('/sync/push', {
    headers: await api.createSessionHeaders(email),
    data: { sentAt: now, changes },
  });
}
