import { expect, test } from 'vitest';
import { newJob } from '../../../test/support/new-job.ts';
import { serverForFile } from '../../../test/support/test-server.ts';
import { endJob } from './end-job.ts';
import { requireJob, updateUnfinished } from './job-rows.ts';
import { renewLease } from './lease.ts';
import { openJob } from './open-job.ts';

const server = serverForFile();

async function runningJob() {
  return openJob(server.services, newJob(await server.subscriber()));
}

const renewTogether = (...jobs) => Promise.all(jobs.map((job) => renewLease(server.services, job)));
const stored = (job) => requireJob(server.db, job);

function whileLocked(job, work) {
  return server.db.transaction().execute(async (trx) => {
    await trx.selectFrom('jobs').select('id').where('id', '=', job.id).forUpdate().execute();
    return work();
  });
}

test('jobs that are renewed together each keep their own work', async () => {
  const [one, other] = [await runningJob(), await runningJob()];

  await renewTogether({ ...one, output: 'Light' }, { ...other, stage: 'writing' });

  expect(await stored(one)).toMatchObject({ stage: null, output: 'Light' });
  expect(await stored(other)).toMatchObject({ stage: 'writing', output: null });
});

test('jobs that are renewed together each learn their own standing', async () => {
  const [ended, canceled, held] = [await runningJob(), await runningJob(), await runningJob()];
  await endJob(server.services, ended, { status: 'failed' });
  await updateUnfinished(server.db, canceled.id).set({ cancelRequested: true }).execute();

  expect(await renewTogether(ended, canceled, held)).toEqual(['ended', 'cancel_requested', 'held']);
});

test.each(['NULL', '{"a", \\b}', 'NUL \0', 'half an emoji \ud83d'])(
  'the text %j is saved as it is',
  async (output) => {
    const job = await runningJob();

    await renewTogether({ ...job, output });

    expect(await stored(job)).toMatchObject({ output });
  },
);

test('a renewed job is not swept', async () => {
  const job = await runningJob();
  server.clock.advance({ seconds: 15 });

  await renewTogether(job);
  server.clock.advance({ seconds: 15 });
  await server.sweep('jobs');

  expect(await stored(job)).toMatchObject({ status: 'running' });
});

test('a late renewal leaves the output of an ended job alone', async () => {
  const job = await runningJob();
  await endJob(server.services, job, { status: 'succeeded', output: 'Light scatters' });

  await renewTogether({ ...job, output: 'Light' });

  expect(await stored(job)).toMatchObject({ output: 'Light scatters' });
});

test("a locked row holds up no other job's renewal", async () => {
  const [locked, other] = [await runningJob(), await runningJob()];

  await whileLocked(locked, () => renewTogether(locked, { ...other, output: 'Light' }));

  expect(await stored(other)).toMatchObject({ output: 'Light' });
});

test('a job whose row is locked is still held', async () => {
  const job = await runningJob();

  expect(await whileLocked(job, () => renewTogether(job))).toEqual(['held']);
});
