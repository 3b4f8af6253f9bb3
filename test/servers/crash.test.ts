import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { cutConnections } from '../support/database.ts';
import { heldChat, question } from '../support/held-text.ts';
import { eventStream, loopbackProvider } from '../support/loopback-provider.ts';
import { startProcess } from '../support/server-process.ts';
import { serverForTest } from '../support/test-server.ts';

/** A chat whose process is killed in mid-answer, and the instance that is left. */
async function killedInMidAnswer() {
  const { body } = eventStream({ choices: [{ delta: { content: 'Light' } }] });
  const provider = await loopbackProvider((response) => response.write(body));
  const survivor = await serverForTest();
  survivor.clock.set(Date.now());
  const settings = { TEXT_BASE_URL: `${provider.url}/v1`, TEXT_MODEL: 'stalling' };
  const doomed = await startProcess('dev/server/main.ts', settings, survivor);
  const user = await survivor.subscriber();
  const { id } = (await user.on(doomed).putJob('chat', question())).body;
  await (await user.watchJob(id)).next('text');

  await doomed.kill('SIGKILL');
  return { survivor, user, id };
}

test("a killed process's job is refunded within 45 seconds, and keeps its text", async () => {
  const { survivor, user, id } = await killedInMidAnswer();

  survivor.clock.set(Date.now() + 30_000);
  await survivor.sweep('jobs');

  expect(await user.job(id)).toMatchObject({ status: 'failed', output: 'Light' });
  expect(await user.credits()).toBe(500);
});

test("a cancel ends a killed process's job", async () => {
  const { user, id } = await killedInMidAnswer();

  expect(await user.cancel(id)).toMatchObject({ status: 'canceled', output: 'Light' });
});

test('while the database is away, requests are answered as busy', async () => {
  const server = await serverForTest();
  const user = await server.subscriber();

  onTestFinished(await cutConnections(server.databaseUrl));

  const { status, body } = await user.putJob('chat', question());
  expect([status, body.error.code]).toEqual([503, 'busy']);
});

test('a connection that is cut inside a transaction is answered as busy', async () => {
  const server = await serverForTest();
  const user = await server.subscriber();

  const response = await server.db.transaction().execute(async (trx) => {
    await trx.selectFrom('wallets').select('id').forUpdate().execute();
    const blocked = user.putJob('chat', question());
    const cut = sql`select pg_terminate_backend(pid) from pg_locks
      where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    await expect.poll(async () => (await cut.execute(trx)).rows).toHaveLength(1);
    return blocked;
  });

  expect(response.status).toBe(503);
});

test('an answer that finishes while the database is away is not lost', async () => {
  const server = await serverForTest();
  const chat = await heldChat(server, await server.subscriber());
  const mend = await cutConnections(server.databaseUrl);

  chat.call.say('Light scatters');
  chat.call.finish();
  await mend();

  expect(await chat.ended()).toMatchObject({ status: 'succeeded', output: 'Light scatters' });
});
