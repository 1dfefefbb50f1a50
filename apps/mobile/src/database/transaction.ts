import type { Database } from '../services/database/types';

const lastTransactions = new WeakMap<Database, Promise<unknown>>();

/**
 * Runs `task` in a transaction, after all earlier ones. Every write goes through here: the app has
 * one connection, so a write outside the queue would join whichever transaction is open.
 */
export function runInTransaction<Result>(
  database: Database,
  task: () => Promise<Result>,
): Promise<Result> {
  async function executeTask(): Promise<Result> {
    await database.execAsync('BEGIN');
    try {
      const result = await task();
      await database.execAsync('COMMIT');
      return result;
    } catch (error) {
      await database.execAsync('ROLLBACK');
      throw error;
    }
  }

  const previous = lastTransactions.get(database) ?? Promise.resolve();
  const transaction = previous.then(executeTask, executeTask);
  lastTransactions.set(database, transaction);
  return transaction;
}
