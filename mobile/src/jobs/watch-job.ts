import { hasEnded, type Job, type JobEvent, type JobRequest } from '@multitool/contract';
import { Refusal } from '../api/errors.ts';
import { pause, whenAborted, type Attempt } from './attempt.ts';
import { downloadOutput } from './download-output.ts';
import { HANDLERS } from './handlers.ts';
import { markAccepted } from './job-rows.ts';
import { GivingUp, type LocalJob } from './local-job.ts';

const POLL_MS = 1000;

/** Sends the request, if there is one to send, and follows the job on the server until it ends. */
export function watchJob(
  job: LocalJob,
  request: JobRequest | null,
  attempt: Attempt,
): Promise<Job> {
  return HANDLERS[job.tool].follow === 'stream'
    ? stream(job, request, attempt)
    : poll(job, request, attempt);
}

// The server answers a resent job whatever else has changed, so a refusal means it has none.
function giveUpIfRefused(error: unknown): never {
  throw error instanceof Refusal ? new GivingUp(error.reason) : error;
}

async function noteConnected(job: LocalJob, { storage, progress, refreshAccount }: Attempt) {
  progress.update(job.id, { waitingFor: null });
  if (job.accepted) return;
  refreshAccount();
  await storage.write((sql) => markAccepted(sql, job.id));
}

async function poll(job: LocalJob, request: JobRequest | null, attempt: Attempt): Promise<Job> {
  const { api, progress, nudge } = attempt;
  let remote = await (request
    ? api.putJob(job.id, request).catch(giveUpIfRefused)
    : api.job(job.id));
  await noteConnected(job, attempt);
  while (!hasEnded(remote.status)) {
    progress.update(job.id, { stage: remote.status === 'queued' ? 'queued' : remote.stage });
    await pause(POLL_MS, nudge);
    nudge.throwIfAborted();
    remote = await api.job(job.id);
  }
  return remote;
}

async function stream(job: LocalJob, request: JobRequest | null, attempt: Attempt): Promise<Job> {
  const { api, progress, nudge } = attempt;
  const connection = new AbortController();
  const heard: { text: string; ended?: Job } = { text: '' };
  let chores = Promise.resolve();

  // In order, and none after one that fails, so that no part is ever skipped.
  function addChore(chore: () => Promise<void>) {
    chores = chores.then(chore);
    chores.catch(() => connection.abort());
  }

  function onEvent(event: JobEvent) {
    if (event.type === 'start') {
      // Only now: a cancel that overtook the start would leave the job running.
      whenAborted(nudge, () => connection.abort());
      addChore(() => noteConnected(job, attempt));
    } else if (event.type === 'stage') {
      progress.update(job.id, { stage: event.stage });
    } else if (event.type === 'text') {
      heard.text += event.text;
      // After a reconnect the server may be a second behind what is already on screen.
      if (heard.text.length > progress.get(job.id).text.length)
        progress.update(job.id, { text: heard.text });
    } else if (event.type === 'part') {
      addChore(async () => {
        const path = await downloadOutput(job, event.path, attempt);
        progress.update(job.id, { parts: [...new Set([...progress.get(job.id).parts, path])] });
      });
    } else {
      heard.ended = event.job;
    }
  }

  const watcher = { signal: connection.signal, onEvent };
  try {
    await (request
      ? api.putAndWatchJob(job.id, request, watcher).catch(giveUpIfRefused)
      : api.watchJob(job.id, watcher));
  } finally {
    await chores;
  }
  if (!heard.ended) throw new Error('The stream closed before the job ended');
  return heard.ended;
}
