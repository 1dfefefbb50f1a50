import { apiClient } from './client';
import type { CrashReportRequest } from './types';

export const crashApi = {
  async sendReport(report: CrashReportRequest): Promise<void> {
    await apiClient.post('/crash', report, { isAnonymous: true });
  },
};
