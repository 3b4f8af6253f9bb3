import type { CallTurn, EndReason } from '@multitool/contract';
import { AppError } from '../errors.ts';
import type { Outcome } from '../jobs/mark-ended.ts';
import type { Usage } from '../models/model-call.ts';
import type { Services } from '../services.ts';

function isFailure(reason: EndReason) {
  return reason === 'failed' || reason === 'busy' || reason === 'timeout' || reason === 'refused';
}

/** Why an error ends a call. A failure is logged, and a wallet that may not pay is none. */
export function reasonOf({ log, monitoring }: Services, jobId: string, error: unknown): EndReason {
  const reason = error instanceof AppError ? error.code : 'failed';
  if (isFailure(reason)) log.warn({ jobId, err: error }, 'call failed');
  if (reason === 'failed') monitoring.captureError(error, { jobId });
  return reason;
}

/** How a call's job ends. A failure, or a hang-up before anything was said, refunds the last minute. */
export function outcomeOf(reason: EndReason, turns: CallTurn[]): Outcome {
  const output = { turns, reason };
  if (isFailure(reason)) return { status: 'failed', errorCode: reason, output };
  if (reason === 'hung_up' && turns.length === 0) return { status: 'canceled' };
  return { status: 'succeeded', output };
}

/** A model reports each turn's tokens, and the log gets their sum. */
export function addUsage([sum]: Usage[], turn: Usage): Usage[] {
  const inputTokens = turn.inputTokens + (sum?.inputTokens ?? 0);
  const outputTokens = turn.outputTokens + (sum?.outputTokens ?? 0);
  return [{ model: turn.model, inputTokens, outputTokens }];
}
