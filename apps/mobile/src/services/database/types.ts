export type SqlValue = string | number | null;

/** The part of expo-sqlite's connection that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface DatabaseService {
  openDatabase(): Promise<Database>;
}
