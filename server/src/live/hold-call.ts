import { addAbortListener } from 'node:events';
import { callEndOf, type CallSetup, type EndReason } from '@multitool/contract';
import pLimit from 'p-limit';
import { retryPassingFaults } from '../db/passing-faults.ts';
import { endJob } from '../jobs/end-job.ts';
import { RENEW_EVERY_MS } from '../jobs/lease.ts';
import type { Usage } from '../models/model-call.ts';
import type { Services } from '../services.ts';
import { saveCall, type HeldCall } from './call-row.ts';
import { createMeter } from './meter.ts';
import { addUsage, outcomeOf, reasonOf } from './outcome.ts';
import { CLOSE_CODE, type PhoneLine } from './phone-line.ts';
import { relay } from './relay.ts';
import { createTranscript } from './transcript.ts';

interface Caller {
  setup: CallSetup;
  phone: PhoneLine;
  /** Aborts when this instance drains. */
  leaving: AbortSignal;
}

/**
 * Looks after a call until it ends or is handed over. That goes on after its socket has closed,
 * so that the phone can come back, and so that its absence is not refunded as our failure.
 */
export async function holdCall(services: Services, call: HeldCall, caller: Caller): Promise<void> {
  const { log, models, now } = services;
  const { setup, phone, leaving } = caller;
  const { id: jobId, language } = call.job;
  const { promise: stopped, resolve: stop } = Promise.withResolvers<EndReason | 'handed_over'>();
  const model = new AbortController();
  let usage: Usage[] = [];
  const meter = createMeter(services, call);
  const inOrder = pLimit(1);

  let savedTurns = callEndOf(call.job).turns;
  const languages = setup.tool === 'interpret' ? setup.languages : undefined;
  const transcript = createTranscript(savedTurns, languages, (turn, finished) => {
    meter.noteSpeech();
    phone.send({ type: 'turn', turn, finished });
    if (finished) saveSoon();
  });

  async function save() {
    const turns = transcript.latestTurns();
    const lease = await saveCall(services, call, turns === savedTurns ? undefined : { turns });
    savedTurns = turns;
    if (lease !== 'held') stop(lease === 'lost' ? 'handed_over' : 'hung_up');
    return lease;
  }

  function saveSoon() {
    if (inOrder.pendingCount > 0) return;
    inOrder(save).catch((err: unknown) => log.warn({ jobId, err }, 'call could not be saved'));
  }

  function tick() {
    phone.beat();
    if (meter.isSilent()) stop(phone.isOpen() ? 'silence' : 'disconnected');
    else saveSoon();
  }

  function onFailure(error: unknown) {
    if (!model.signal.aborted) stop(reasonOf(services, jobId, error));
  }

  const ticker = setInterval(tick, RENEW_EVERY_MS);
  addAbortListener(leaving, () => stop('handed_over'));
  void relay(models.live, {
    setup,
    phone,
    language,
    now,
    meter,
    transcript,
    onFailure,
    signal: model.signal,
    reportUsage: (turn) => (usage = addUsage(usage, turn)),
  })
    .then((reason) => reason && stop(reason), onFailure)
    .finally(() => model.abort());

  const reason = await stopped;
  clearInterval(ticker);
  model.abort();
  transcript.finishTurn();
  const lease = await retryPassingFaults(() => inOrder(save));
  if (reason === 'handed_over' || lease === 'lost') {
    log.info({ jobId, usage }, 'call handed over');
    phone.close(CLOSE_CODE.reconnect);
    return;
  }

  const outcome = outcomeOf(reason, savedTurns);
  const ended = await retryPassingFaults(() => endJob(services, call.job, outcome, usage));
  phone.end(callEndOf(ended));
}
