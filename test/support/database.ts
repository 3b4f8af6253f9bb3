import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  postgresUrl,
  runStatement,
  withDatabase,
} from '../../dev/server/local-database.ts';

/** What a child process needs of our environment to reach PostgreSQL as we do. */
export const DRIVER_SETTINGS = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => /^(PG|USER$)/.test(name)),
);

/** An empty database, and the way to remove it. */
export async function createDatabase() {
  const name = `multitool_test_${randomBytes(6).toString('hex')}`;
  const server = withDatabase(postgresUrl(), 'postgres');
  await createDatabaseIfMissing(withDatabase(server, name));
  // No test crashes PostgreSQL itself, so none needs to wait for its disk.
  await runStatement(server, `alter database ${name} set synchronous_commit = off`);
  return {
    url: withDatabase(server, name),
    async drop() {
      // Not `with (force)`, which an ordinary role may not use while autovacuum is at work.
      await cutConnections(withDatabase(server, name));
      await runStatement(server, `drop database ${name}`);
    },
  };
}

/** Cuts our connections to a database and refuses new ones. Returns the way back. */
export async function cutConnections(url) {
  const name = new URL(url).pathname.slice(1);
  const run = (statement) => runStatement(withDatabase(url, 'postgres'), statement);
  await run(`alter database ${name} allow_connections false`);
  await run(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = '${name}' and usename = current_user`);
  return () => run(`alter database ${name} allow_connections true`);
}
