import * as SecureStore from 'expo-secure-store';

import type { SecureStorageService } from './types';

// A backup restored on a second phone must not copy the install id: sync tells devices apart by it.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecureStorage: SecureStorageService = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
