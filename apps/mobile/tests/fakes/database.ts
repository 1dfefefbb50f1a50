import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { Database, DatabaseService, SqlValue } from '../../src/services/database/types';

function adaptDatabase(database: SqlJsDatabase): Database {
  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      return { changes: database.run(sql, parameters).getRowsModified() };
    },
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const statement = database.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
  };
}

/** Real SQLite in memory. Opening it again, as after a restart, gives the same data. */
export function createFakeDatabase(): DatabaseService {
  const database = initSqlJs().then((sqlJs) => adaptDatabase(new sqlJs.Database()));
  return { openDatabase: () => database };
}
