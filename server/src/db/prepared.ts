import { hash } from 'node:crypto';
import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';

const MARK = '/* prepared */';

/**
 * Ends a statement that every job runs, which a connection then plans only once. Such a statement
 * must name the columns that it returns: a `*` would fail once a newer instance had added one.
 */
export const PREPARED = sql.raw(MARK);

/** The pool as Kysely uses it. Kysely names no statement, and `pg` prepares only named ones. */
export function preparingPool(pool: pg.Pool): PostgresPool {
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): unknown =>
        client.query({ text, values, name: text.endsWith(MARK) ? hash('sha1', text) : undefined });
      return {
        query: query as PostgresPoolClient['query'],
        release: (destroy) => client.release(destroy),
      };
    },
  };
}
