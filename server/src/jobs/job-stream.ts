import type { ServerResponse } from 'node:http';
import { STREAM_HEARTBEAT_MS, type JobEvent } from '@multitool/contract';
import { describeJob, type JobRow } from './job-rows.ts';
import { workInRow, type WorkSoFar } from './progress.ts';

export interface JobStream {
  /** Sends whatever part of the work this reader has not had. */
  show: (work: WorkSoFar) => void;
  end: (job: JobRow) => void;
}

/** Writes a job's server-sent events, beginning with `start`. */
export function openJobStream(response: ServerResponse, job: JobRow): JobStream {
  let sent: WorkSoFar = { stage: null, text: '', parts: [] };
  let latest = sent;

  function catchUp() {
    // Nothing is queued for a reader that has stalled. If it reads again, it gets the rest at once.
    if (response.writableNeedDrain || response.writableEnded) return;
    const events = additions(sent, latest);
    if (events.length === 0) return;
    response.write(encode(events));
    sent = { ...latest, parts: [...latest.parts] };
  }

  const heartbeat = setInterval(() => {
    if (!response.writableNeedDrain && !response.writableEnded) response.write(':\n\n');
  }, STREAM_HEARTBEAT_MS);
  response.on('close', () => clearInterval(heartbeat));
  response.on('drain', catchUp);
  response.write(encode([{ type: 'start', job: describeJob({ ...job, output: undefined }) }]));

  return {
    show(work) {
      latest = work;
      catchUp();
    },
    end(ended) {
      const end: JobEvent = { type: 'end', job: describeJob(ended) };
      response.end(encode([...additions(sent, workInRow(ended)), end]));
    },
  };
}

function additions(sent: WorkSoFar, { stage, text, parts }: WorkSoFar): JobEvent[] {
  const events: JobEvent[] = [];
  if (stage && stage !== sent.stage) events.push({ type: 'stage', stage });
  // A tool may tidy its text at the end, and then only the `end` event can give it.
  if (text.length > sent.text.length && text.startsWith(sent.text)) {
    events.push({ type: 'text', text: text.slice(sent.text.length) });
  }
  for (const path of parts.slice(sent.parts.length)) events.push({ type: 'part', path });
  return events;
}

function encode(events: JobEvent[]): string {
  return events.map((event) => `data: ${JSON.stringify(event)}\n\n`).join('');
}
