import type { Database, DatabaseService } from '../services/database/types';
import { migrateDatabase } from './migrations';

let connection: Database | undefined;

export async function connectDatabase(service: DatabaseService): Promise<void> {
  const database = await service.openDatabase();
  // Without secure_delete, deleted text stays readable in the file's free pages.
  await database.execAsync('PRAGMA secure_delete = ON');
  await migrateDatabase(database);
  connection = database;
}

export function getDatabase(): Database {
  if (!connection) throw new Error('getDatabase was called before connectDatabase');
  return connection;
}
