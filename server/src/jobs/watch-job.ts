import type { OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyReply } from 'fastify';
import type { Database } from '../db/database.ts';
import { retryPassingFaults } from '../db/passing-faults.ts';
import { requireJob, type JobRow } from './job-rows.ts';
import { openJobStream, type JobStream } from './job-stream.ts';
import { workInRow } from './progress.ts';
import type { Run } from './run.ts';
import type { Runner } from './runner.ts';

// A queued job usually starts within moments, so the first looks come quickly.
const FIRST_POLL_MS = 20;
const SLOWEST_POLL_MS = 320;

/** Answers with a job's events, from its start until it ends or the reader leaves. */
export async function watchJob(
  db: Database,
  runner: Runner,
  job: JobRow,
  reply: FastifyReply,
): Promise<void> {
  const response = reply.hijack().raw;
  if (response.destroyed) return;
  response.writeHead(200, {
    ...(reply.getHeaders() as OutgoingHttpHeaders),
    'content-type': 'text/event-stream; charset=utf-8',
    'cache-control': 'no-store, no-transform',
    'x-accel-buffering': 'no',
  });

  try {
    await relay(db, runner, job, response);
  } catch (error) {
    // The phone takes a broken stream as a reason to connect again.
    reply.log.warn({ jobId: job.id, err: error }, 'stream broken off');
    response.destroy();
  }
}

/** Follows the job in memory while this process runs it, and otherwise through its row. */
async function relay(db: Database, runner: Runner, first: JobRow, response: ServerResponse) {
  const stream = openJobStream(response, first);
  let job = first;
  let pause = FIRST_POLL_MS;

  async function pollRow() {
    stream.show(workInRow(job));
    await sleep(pause);
    pause = Math.min(2 * pause, SLOWEST_POLL_MS);
    return retryPassingFaults(() => requireJob(db, job));
  }

  while (!job.finishedAt) {
    const run = runner.find(job.id);
    job = (run && (await followRun(run, stream, response))) ?? (await pollRow());
    if (response.destroyed) return;
  }
  stream.end(job);
}

function followRun({ work, events }: Run, stream: JobStream, response: ServerResponse) {
  return new Promise<JobRow | undefined>((resolve) => {
    const show = () => stream.show(work);
    events.on('progress', show).once('end', resolve);
    response.once('close', () => {
      events.off('progress', show).off('end', resolve);
      resolve(undefined);
    });
    show();
  });
}
