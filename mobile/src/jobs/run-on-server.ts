import type { Job, JobRequest, JobTool } from '@multitool/contract';
import { isRefusal } from '../api/errors.ts';
import type { Attempt } from './attempt.ts';
import { HANDLERS } from './handlers.ts';
import { saveRequest } from './job-rows.ts';
import { GivingUp, type LocalJob } from './local-job.ts';
import { uploadFailure } from './uploads.ts';
import { watchJob } from './watch-job.ts';

/** Takes a job from wherever it was left to its end on the server. */
export function runOnServer(job: LocalJob, attempt: Attempt): Promise<Job> {
  if (job.cancelRequested) return cancel(job, attempt);
  return job.accepted ? resume(job, attempt) : send(job, attempt);
}

async function cancel(job: LocalJob, { api }: Attempt): Promise<Job> {
  if (!job.accepted && !job.request) throw new GivingUp(null);
  try {
    return await api.cancelJob(job.id);
  } catch (error) {
    throw isRefusal(error, 'not_found') ? new GivingUp(null) : error;
  }
}

async function resume(job: LocalJob, attempt: Attempt): Promise<Job> {
  try {
    return await watchJob(job, null, attempt);
  } catch (error) {
    throw isRefusal(error, 'not_found') ? new GivingUp({ code: 'expired' }) : error;
  }
}

async function send(job: LocalJob, attempt: Attempt): Promise<Job> {
  try {
    return await watchJob(job, job.request ?? (await prepareRequest(job, attempt)), attempt);
  } catch (error) {
    if (!(error instanceof GivingUp && error.failure?.code === 'not_found')) throw error;
    // The server keeps an upload for a day, and a conversation can last longer.
    attempt.uploads.forget();
    return watchJob(job, await prepareRequest(job, attempt), attempt);
  }
}

async function prepareRequest<Name extends JobTool>(
  job: LocalJob<Name>,
  attempt: Attempt,
): Promise<JobRequest> {
  const { storage, locale, canceled } = attempt;
  const input = await HANDLERS[job.tool].serverInput(job, {
    upload: (path) => upload(job.id, path, attempt),
    read: storage.read,
  });
  const request = { tool: job.tool, input, locale: locale() } as JobRequest;
  await storage.write((sql) => saveRequest(sql, job.id, request));
  if (canceled.aborted) throw new GivingUp(null);
  return request;
}

async function upload(
  jobId: string,
  path: string,
  { uploads, progress, canceled }: Attempt,
): Promise<string> {
  progress.update(jobId, { stage: 'uploading' });
  try {
    return (await uploads.send(path, canceled)).id;
  } catch (error) {
    throw new GivingUp(canceled.aborted ? null : uploadFailure(error));
  } finally {
    progress.update(jobId, { stage: null });
  }
}
