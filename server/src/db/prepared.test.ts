import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { question } from '../../../test/support/held-text.ts';
import { serverForFile } from '../../../test/support/test-server.ts';

const server = serverForFile({ env: { DATABASE_POOL_SIZE: '1' } });

async function chat() {
  const user = await server.subscriber();
  return (await user.streamJob('chat', question())).ended();
}

test('a connection prepares the statement that charges for jobs once', async () => {
  await chat();
  await chat();

  const { rows } = await sql`select from pg_prepared_statements
    where statement like '%insert into jobs%' and name <> ''`.execute(server.db);

  expect(rows).toHaveLength(1);
});

test('a running instance goes on working after a newer one has added columns', async () => {
  await chat();

  for (const table of ['users', 'wallets', 'jobs']) {
    await server.db.schema.alterTable(table).addColumn('novelty', 'text').execute();
  }

  expect(await chat()).toMatchObject({ status: 'succeeded' });
});
