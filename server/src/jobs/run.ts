import { EventEmitter } from 'node:events';
import type { JobRequest } from '@multitool/contract';
import { retryPassingFaults } from '../db/passing-faults.ts';
import type { Usage } from '../models/model-call.ts';
import type { Services } from '../services.ts';
import { TOOLS } from '../tools/tool-table.ts';
import { callTool } from './call-tool.ts';
import { endJob } from './end-job.ts';
import type { JobRow } from './job-rows.ts';
import { RENEW_EVERY_MS, renewLease } from './lease.ts';
import type { Outcome } from './mark-ended.ts';
import { gatherProgress, storedWork, type WorkSoFar } from './progress.ts';

/** A job that this process is working on. */
export interface Run {
  work: WorkSoFar;
  /** `end` comes without the job if this process left it unfinished, for a sweep to find. */
  events: EventEmitter<{ progress: []; end: [job?: JobRow] }>;
  cancel: () => void;
  /** For a process that is shutting down. */
  giveUp: () => void;
}

export function startRun(services: Services, job: JobRow, request: JobRequest): Run {
  const { log, now } = services;
  const work: WorkSoFar = { stage: null, text: '', parts: [] };
  const events: Run['events'] = new EventEmitter();
  const usage: Usage[] = [];
  const tool = new AbortController();
  const ticker = setInterval(tick, RENEW_EVERY_MS);
  let renewal: Promise<void> | undefined;
  let isOver = false;

  /** The first outcome counts. The tool is not waited for, since it may ignore its signal. */
  function end(outcome: Outcome) {
    if (isOver) return;
    leave();
    const withOutput = { output: storedWork(work).output, ...outcome };
    if (outcome.status !== 'succeeded') tool.abort();
    retryPassingFaults(() => endJob(services, job, withOutput, usage)).then(
      (ended) => events.emit('end', ended),
      (error: unknown) => {
        log.error({ jobId: job.id, err: error }, 'job could not be ended');
        events.emit('end');
      },
    );
  }

  function leave() {
    isOver = true;
    clearInterval(ticker);
  }

  function tick() {
    if (job.deadlineAt && now() >= job.deadlineAt) end({ status: 'failed', errorCode: 'timeout' });
    else renewal ??= renew().finally(() => (renewal = undefined));
  }

  async function renew() {
    try {
      const standing = await renewLease(services, { id: job.id, ...storedWork(work) });
      // If the job has ended elsewhere, this only stops the tool.
      if (standing !== 'held') cancel();
    } catch (error) {
      log.warn({ jobId: job.id, err: error }, 'lease could not be renewed');
    }
  }

  function cancel() {
    end({ status: 'canceled' });
  }

  function giveUp() {
    if (TOOLS[request.tool].mode !== 'resumable') {
      end({ status: 'failed', errorCode: 'failed' });
    } else if (!isOver) {
      // When its lease runs out, another instance takes it up.
      leave();
      tool.abort();
      events.emit('end');
    }
  }

  events.setMaxListeners(Infinity);
  void callTool(services, job, request, {
    signal: tool.signal,
    progress: gatherProgress(work, () => isOver || events.emit('progress')),
    reportUsage: (entry) => usage.push(entry),
  }).then(end);
  return { work, events, cancel, giveUp };
}
