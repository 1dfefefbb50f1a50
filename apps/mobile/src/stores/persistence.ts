import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage } from 'zustand/middleware';

/** Returns the `persist` options of a store that `startApp` loads before the first screen. */
export function createPersistOptions<State>(storeName: string) {
  return {
    name: `tutti.${storeName}`,
    storage: createJSONStorage<State>(() => AsyncStorage),
    skipHydration: true,
  };
}
