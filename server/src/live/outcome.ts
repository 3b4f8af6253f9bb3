import type { CallTurn, EndReason } from '@multitool/contract';
import type { Outcome } from '../jobs/end-job.ts';

/** How a call's job ends. A failure, or a hang-up before anything was said, refunds the last minute. */
export function outcomeOf(reason: EndReason, turns: CallTurn[]): Outcome {
  const output = { turns, reason };
  if (reason === 'failed' || reason === 'busy' || reason === 'timeout' || reason === 'refused') {
    return { status: 'failed', errorCode: reason, output };
  }
  if (reason === 'hung_up' && turns.length === 0) return { status: 'canceled' };
  return { status: 'succeeded', output };
}
