import { apiClient } from './client';
import type { Account, Schemas } from './types';

// A deletion takes time in proportion to the account's size.
const DELETION_CONFIG = { timeout: 120_000 };

export const accountApi = {
  async getAccount(): Promise<Account> {
    return (await apiClient.get<Account>('/account')).data;
  },

  async updateAccount(update: Schemas['AccountUpdate']): Promise<Account> {
    return (await apiClient.patch<Account>('/account', update)).data;
  },

  async recordPurchase(receipt: string): Promise<Account> {
    return (await apiClient.post<Account>('/account/purchases', { receipt })).data;
  },

  async requestDataDeletion(): Promise<Account> {
    return (await apiClient.post<Account>('/account/data-deletion', undefined, DELETION_CONFIG))
      .data;
  },

  async deleteAccount(): Promise<void> {
    await apiClient.delete('/account', DELETION_CONFIG);
  },
};
