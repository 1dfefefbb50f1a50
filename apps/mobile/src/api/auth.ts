import { apiClient } from './client';
import type { SignInResult } from './types';

export const authApi = {
  async requestLink(email: string): Promise<void> {
    await apiClient.post('/auth/request', { email }, { isAnonymous: true });
  },

  async verifyLink(token: string): Promise<SignInResult> {
    const response = await apiClient.post<SignInResult>(
      '/auth/verify',
      { token },
      { isAnonymous: true },
    );
    return response.data;
  },

  async revokeSession(): Promise<void> {
    await apiClient.post('/auth/sign-out');
  },
};
