import { apiClient } from './client';

export const HEALTH_PATH = '/health';

export const healthApi = {
  async checkHealth(): Promise<void> {
    await apiClient.get(HEALTH_PATH, { isAnonymous: true, timeout: 5_000 });
  },
};
