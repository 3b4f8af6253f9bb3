import { DatabaseSync } from 'node:sqlite';
import type { SqliteConnection, SqlValue } from '../src/device/sqlite.ts';

/** Real SQLite, from Node, behind the interface that expo-sqlite gives the app. */
export function nodeSqlite(file = ':memory:'): SqliteConnection {
  const database = new DatabaseSync(file);
  return {
    execAsync: async (statements) => database.exec(statements),
    getAllAsync: async <Row>(statement: string, values: SqlValue[]) =>
      Array.from(database.prepare(statement).all(...values), (row) => ({ ...row }) as Row),
  };
}
