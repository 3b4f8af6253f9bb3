import { randomUUID } from 'node:crypto';
import {
  COSTS,
  hasEnded,
  JobRequest,
  minutesToTranscribe,
  readAloudCost,
} from '@multitool/contract';
import { spokenText } from '@multitool/contract/markdown';
import { HttpResponse } from 'msw';

export function refusal(status, code, details) {
  return HttpResponse.json({ error: { code, message: code, ...details } }, { status });
}

function costOf({ tool, input }, backend) {
  if (tool === 'research') return COSTS.research[input.depth];
  if (tool === 'music') return COSTS.music[input.seconds];
  if (tool === 'tts') return readAloudCost(spokenText(input.text));
  if (tool === 'transcribe') return minutesToTranscribe(backend.uploadKind.durationSeconds, input);
  return input.step === 'outline' ? 0 : COSTS[tool];
}

/** A job that runs until the test ends it. */
function mockJob(id, request, backend) {
  const { tool } = request;
  const at = new Date().toISOString();
  const costCredits = costOf(request, backend);
  const unfinished = {
    status: 'running',
    stage: null,
    output: null,
    cutOff: false,
    errorCode: null,
  };
  const record = {
    id,
    tool,
    costCredits,
    refundedCredits: 0,
    createdAt: at,
    finishedAt: null,
    ...unfinished,
  };
  const events = [{ type: 'start', job: { ...record } }];
  const watchers = new Set();

  function book(type, amount) {
    backend.balance.allowanceRemaining += amount;
    backend.ledger.unshift({ id: randomUUID(), type, amount, tool, jobId: id, at });
  }
  function send(watcher, event) {
    watcher.enqueue(Buffer.from(`data: ${JSON.stringify(event)}\n\n`));
    if (event.type === 'end') watcher.close();
  }
  function emit(event, changes) {
    Object.assign(record, changes);
    events.push(event);
    for (const watcher of watchers) send(watcher, event);
  }
  function end(changes) {
    if (changes.refundedCredits) book('refund', costCredits);
    emit({ type: 'end', job: record }, { ...changes, finishedAt: at });
  }

  book('spend', -costCredits);
  return {
    id,
    ...request,
    record,
    received: false,
    media: new Map(),

    /** Gives the media path of a new file of this job. */
    file(name, content = name) {
      this.media.set(name, content);
      return `/media/${id}/${name}`;
    },
    stage: (stage) => emit({ type: 'stage', stage }, { stage }),
    write: (text) => emit({ type: 'text', text }, { output: (record.output ?? '') + text }),
    part: (path) =>
      emit({ type: 'part', path }, { output: { parts: [...(record.output?.parts ?? []), path] } }),
    succeed: (output = record.output, changes) => end({ status: 'succeeded', output, ...changes }),
    fail(errorCode = 'failed') {
      const output = errorCode === 'refused' ? null : record.output;
      end({ status: 'failed', errorCode, output, refundedCredits: costCredits });
    },
    cancel() {
      if (!hasEnded(record.status))
        end({ status: 'canceled', refundedCredits: record.output ? 0 : costCredits });
    },
    dropConnections() {
      for (const watcher of watchers) watcher.close();
      watchers.clear();
    },
    eventStream() {
      let watcher;
      const body = new ReadableStream({
        start(controller) {
          watchers.add((watcher = controller));
          for (const event of events) send(watcher, event);
        },
        cancel: () => watchers.delete(watcher),
      });
      return new HttpResponse(body, { headers: { 'Content-Type': 'text/event-stream' } });
    },
  };
}

export function jobRoutes(backend) {
  const find = (id) => backend.jobs.find((job) => job.id === id);
  const withJob =
    (answer) =>
    ({ params }) =>
      find(params.id) ? answer(find(params.id), params) : refusal(404, 'not_found');

  async function put({ params, request }) {
    const body = JobRequest.parse(await request.json());
    if (!find(params.id)) {
      const { allowanceRemaining, packRemaining } = backend.balance;
      if (costOf(body, backend) > allowanceRemaining + packRemaining)
        return refusal(402, 'not_enough_credits');
      backend.jobs.push(mockJob(params.id, body, backend));
    }
    if (backend.responsesToLose-- > 0) return HttpResponse.error();
    const job = find(params.id);
    return request.headers.get('Accept') === 'text/event-stream'
      ? job.eventStream()
      : HttpResponse.json(job.record);
  }

  return [
    ['put', '/v1/jobs/:id', put],
    ['get', '/v1/jobs/:id', withJob((job) => HttpResponse.json(job.record))],
    ['get', '/v1/jobs/:id/events', withJob((job) => job.eventStream())],
    [
      'post',
      '/v1/jobs/:id/cancel',
      withJob((job) => {
        job.cancel();
        return HttpResponse.json(job.record);
      }),
    ],
    [
      'post',
      '/v1/jobs/:id/received',
      withJob((job) => {
        job.received = true;
        return HttpResponse.json(job.record);
      }),
    ],
    [
      'all',
      '/media/:id/:file',
      withJob(({ media }, { file }) =>
        media.has(file) ? new HttpResponse(media.get(file)) : refusal(404, 'not_found'),
      ),
    ],
  ];
}
