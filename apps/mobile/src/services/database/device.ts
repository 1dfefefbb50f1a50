import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseService } from './types';

export const deviceDatabase: DatabaseService = {
  openDatabase: () => openDatabaseAsync('tutti.db'),
};
