import { apiClient } from './client';
import type { Usage } from './types';

export const usageApi = {
  async getUsage(signal?: AbortSignal): Promise<Usage> {
    return (await apiClient.get<Usage>('/usage', { signal })).data;
  },
};
