import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { heldTool } from '../../../test/support/held-tool.ts';
import { instanceBeside, serverForTest } from '../../../test/support/test-server.ts';
import { startWorker } from './worker.ts';

const research = (topic) => ({ topic, depth: 'standard' });

/** A server with room for one queued job, which is taken. */
async function busyWorker() {
  const server = await serverForTest({ env: { JOB_CONCURRENCY: '1' } });
  const tool = heldTool('research');
  const user = await server.subscriber();
  const running = await user.streamJob('research', research('tides'));
  return { server, tool, user, running, call: await tool.nextCall() };
}

test("a queued job's stages and output reach its reader", async () => {
  const { running, call } = await busyWorker();

  call.progress.stage('searching');
  await running.next('stage');
  call.finish({ text: 'The moon' });
  await running.ended();

  expect(running.events).toMatchObject([
    { job: { status: 'queued' } },
    { stage: 'searching' },
    { job: { status: 'succeeded', output: { text: 'The moon' } } },
  ]);
});

test('a job waits in the queue until there is room', async () => {
  const { user, tool, call } = await busyWorker();
  const { body } = await user.putJob('research', research('waves \uD83D'));
  expect((await user.job(body.id)).status).toBe('queued');

  call.finish({});

  expect((await tool.nextCall()).input).toEqual(research('waves \uD83D'));
});

test('a job that is canceled while it waits never runs', async () => {
  const { user, tool, call } = await busyWorker();
  await user.cancel((await user.putJob('research', research('waves'))).body.id);
  await user.putJob('research', research('currents'));

  call.finish({});

  expect((await tool.nextCall()).input.topic).toBe('currents');
});

test('a job that waits for ten minutes times out, and is refunded', async () => {
  const { server, user } = await busyWorker();
  const { body } = await user.putJob('research', research('waves'));

  server.clock.advance({ minutes: 10 });
  await server.sweep('jobs');

  await expect
    .poll(() => user.job(body.id))
    .toMatchObject({ errorCode: 'timeout', refundedCredits: 6 });
});

test('a cancel after stages but no output is refunded', async () => {
  const { user, running, call } = await busyWorker();

  call.progress.stage('reading');

  expect((await user.cancel(running.id)).refundedCredits).toBe(6);
});

test("the queue holds only a job's id", async () => {
  const { server, running } = await busyWorker();

  const { rows } = await sql`select data from pgboss.job`.execute(server.db);

  expect(rows).toEqual([{ data: { jobId: running.id } }]);
});

test("a job's input is erased when it ends", async () => {
  const { server, running, call } = await busyWorker();

  call.finish({});
  await running.ended();

  expect(await server.db.selectFrom('jobs').select('input').execute()).toEqual([{ input: null }]);
});

test('a job that is taken up again goes ahead of those that wait', async () => {
  const { server, user, tool, call } = await busyWorker();
  await user.putJob('research', research('waves'));
  const { body } = await user.putJob('research', research('currents'));

  await server.db.transaction().execute((trx) => server.services.queue.enqueueFirst(trx, body.id));
  call.finish({});

  expect((await tool.nextCall()).input.topic).toBe('currents');
});

test('a queued job starts while requests hold all their connections', async () => {
  const { server, user, tool } = await busyWorker();
  const crowded = await instanceBeside(server, { env: { DATABASE_POOL_SIZE: '1' } });

  const call = await crowded.db.connection().execute(async () => {
    await user.putJob('research', research('waves'));
    return tool.nextCall();
  });

  expect(call.input.topic).toBe('waves');
});

test('a job that is claimed and never begun is refunded after ten seconds', async () => {
  const { server, user } = await busyWorker();
  const deadRunner = { start: () => ({ events: new EventEmitter() }) };
  await startWorker(server.services, deadRunner, 2);
  const { body } = await user.putJob('research', research('waves'));
  await expect.poll(() => user.job(body.id)).toMatchObject({ status: 'running' });

  server.clock.advance({ seconds: 10 });
  await server.sweep('jobs');

  expect((await user.job(body.id)).refundedCredits).toBe(6);
});
