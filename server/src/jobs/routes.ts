import { JobRequest, MEGABYTE } from '@multitool/contract';
import * as z from 'zod';
import type { App } from '../http/app.ts';
import { parseInput } from '../http/parse-input.ts';
import type { User } from '../identity/users.ts';
import type { Services } from '../services.ts';
import { cancelJob } from './cancel-job.ts';
import { markReceived } from './erase-output.ts';
import { describeJob, findJob, requireJob, type JobKey, type JobRow } from './job-rows.ts';
import { storedWork } from './progress.ts';
import type { Runner } from './runner.ts';
import { startJob } from './start-job.ts';
import { watchJob } from './watch-job.ts';

// In lower case, as PostgreSQL gives it back.
const schema = { params: z.object({ jobId: z.guid().toLowerCase() }) };

// Holds the longest notes, even if a client escapes every character.
const BODY_LIMIT = 2 * MEGABYTE;

function keyOf({ params, user }: { params: { jobId: string }; user: User }): JobKey {
  return { id: params.jobId, userId: user.id };
}

export function jobRoutes(app: App, services: Services, runner: Runner): void {
  const { db } = services;

  /** The row is up to a second behind a job that this process is running. */
  function describeLatest(job: JobRow) {
    const run = job.finishedAt ? undefined : runner.find(job.id);
    return describeJob(run ? { ...job, ...storedWork(run.work) } : job);
  }

  /** An earlier copy is looked for only after a refusal, which saves a new job that query. */
  async function startOnce(id: string, user: User, body: unknown): Promise<JobRow> {
    try {
      return await startJob(services, runner, { id, user, request: parseInput(JobRequest, body) });
    } catch (refusal) {
      const earlier = await findJob(db, { id, userId: user.id });
      if (!earlier) throw refusal;
      return earlier;
    }
  }

  app.put('/v1/jobs/:jobId', { schema, bodyLimit: BODY_LIMIT }, async (request, reply) => {
    const job = await startOnce(request.params.jobId, request.user, request.body);
    const wantsEvents = request.headers.accept?.includes('text/event-stream');
    return wantsEvents ? watchJob(db, runner, job, reply) : describeLatest(job);
  });

  app.get('/v1/jobs/:jobId', { schema }, async (request) =>
    describeLatest(await requireJob(db, keyOf(request))),
  );

  app.get('/v1/jobs/:jobId/events', { schema }, async (request, reply) =>
    watchJob(db, runner, await requireJob(db, keyOf(request)), reply),
  );

  app.post('/v1/jobs/:jobId/cancel', { schema }, async (request) =>
    describeJob(await cancelJob(services, runner, keyOf(request))),
  );

  app.post('/v1/jobs/:jobId/received', { schema }, async (request) =>
    describeJob(await markReceived(services, keyOf(request))),
  );
}
