import { openDatabaseAsync } from 'expo-sqlite';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqliteConnection {
  execAsync: (statements: string) => Promise<void>;
  getAllAsync: <Row>(statement: string, values: SqlValue[]) => Promise<Row[]>;
}

export function openPhoneSqlite(): Promise<SqliteConnection> {
  return openDatabaseAsync('history.db');
}
