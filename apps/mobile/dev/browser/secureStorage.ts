import type { SecureStorageService } from '../../src/services/secureStorage/types';

export const browserSecureStorage: SecureStorageService = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};
