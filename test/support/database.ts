import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  postgresUrl,
  runStatement,
  withDatabase,
} from '../../dev/server/local-database.ts';

/** An empty database, and the way to remove it. */
export async function createDatabase() {
  const name = `multitool_test_${randomBytes(6).toString('hex')}`;
  const server = withDatabase(postgresUrl(), 'postgres');
  await createDatabaseIfMissing(withDatabase(server, name));
  // No test crashes PostgreSQL itself, so none needs to wait for its disk.
  await runStatement(server, `alter database ${name} set synchronous_commit = off`);
  return {
    url: withDatabase(server, name),
    drop: () => runStatement(server, `drop database ${name} with (force)`),
  };
}
