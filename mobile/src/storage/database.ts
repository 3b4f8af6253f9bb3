import { Mutex } from 'async-mutex';
import type { SqliteConnection, SqlValue } from '../device/sqlite.ts';
import { MIGRATIONS } from './migrations.ts';

const SETTINGS = `
  -- A search may read all of History's text, which large, mapped pages make quicker.
  PRAGMA page_size = 16384;
  PRAGMA mmap_size = 268435456;
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  -- Deleted history is overwritten, not just unlinked.
  PRAGMA secure_delete = ON`;

/** Runs one statement, as a template tag. Each `${value}` is bound, never spliced in. */
export type Sql = <Row>(parts: TemplateStringsArray, ...values: SqlValue[]) => Promise<Row[]>;

export type SqlTask<Result> = (sql: Sql) => Promise<Result>;

export interface Database {
  /** Waits for any transaction to end, so that it never sees half of one. */
  run: <Result>(task: SqlTask<Result>) => Promise<Result>;
  transaction: <Result>(task: SqlTask<Result>) => Promise<Result>;
}

/** Until this is run, deleted text can still be read from the database's log. */
export async function emptyLog(sql: Sql): Promise<void> {
  await sql`PRAGMA wal_checkpoint(TRUNCATE)`;
}

export async function openDatabase(
  connection: SqliteConnection,
  migrations = MIGRATIONS,
): Promise<Database> {
  const lock = new Mutex();
  const sql: Sql = (parts, ...values) => connection.getAllAsync(parts.join('?'), values);
  const run: Database['run'] = (task) => lock.runExclusive(() => task(sql));

  const transaction: Database['transaction'] = (task) =>
    run(async () => {
      await connection.execAsync('BEGIN');
      try {
        const result = await task(sql);
        await connection.execAsync('COMMIT');
        return result;
      } catch (error) {
        // On a full disk SQLite has rolled back already, and the first error is the one to tell.
        await Promise.allSettled([connection.execAsync('ROLLBACK')]);
        throw error;
      }
    });

  await connection.execAsync(SETTINGS);
  const [stored] = await sql<{ user_version: number }>`PRAGMA user_version`;
  for (const [index, migration] of migrations.entries()) {
    if (index < (stored?.user_version ?? 0)) continue;
    await transaction(() =>
      connection.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
  return { run, transaction };
}
