import type { SignInResult } from '../../src/api/types';
import type { SecureStorageService } from '../../src/services/secureStorage/types';
import { SESSION_KEY } from '../../src/stores/sessionStore';

export interface FakeSecureStorage extends SecureStorageService {
  items: Map<string, string>;
}

/** With `session`, the app starts signed in. */
export function createFakeSecureStorage(session?: SignInResult): FakeSecureStorage {
  const items = new Map<string, string>();
  if (session) items.set(SESSION_KEY, JSON.stringify(session));
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}
