import { randomUUID } from 'node:crypto';

import type { APIRequestContext } from '@playwright/test';

import type { Stub } from './stub';

const MONTH_MS = 30 * 24 * 60 * 60 * 1000;

/** Tests share a database, so each one uses an address of its own. */
export function createEmailAddress() {
  return `ana.${randomUUID().slice(0, 6)}@example.com`;
}

/** Calls the API as another device would, to arrange and inspect the server's state. */
export class Api {
  constructor(
    readonly request: APIRequestContext,
    private readonly stub: Stub,
  ) {}

  async requestSignInLink(email: string) {
    await this.request.post('/auth/request', { data: { email } });
    return this.stub.getSignInLink(email);
  }

  async createSessionHeaders(email: string) {
    const [, token] = (await this.requestSignInLink(email)).split('token=');
    const response = await this.request.post('/auth/verify', { data: { token } });
    return { Authorization: `Bearer ${(await response.json()).sessionToken}` };
  }

  async purchasePremium(email: string, expiresAt = new Date(Date.now() + MONTH_MS)) {
    await this.request.post('/account/purchases', {
      headers: await this.createSessionHeaders(email),
      data: { receipt: `fake-receipt:${randomUUID()}:${expiresAt.toISOString()}` },
    });
  }
}
