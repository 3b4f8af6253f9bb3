import type { ErrorBody, ErrorCode } from '@multitool/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isPassingFault } from '../db/passing-faults.ts';
import { AppError, StoreError } from '../errors.ts';
import type { Monitoring } from '../monitoring/monitoring.ts';

const STATUS: Record<ErrorCode, number> = {
  invalid_input: 400,
  unauthorized: 401,
  subscription_required: 402,
  not_enough_credits: 402,
  suspended: 403,
  not_found: 404,
  too_large: 413,
  unsupported_media: 415,
  refused: 422,
  unreadable: 422,
  busy: 429,
  daily_limit: 429,
  failed: 500,
  timeout: 504,
};

export function errorHandler(monitoring: Monitoring) {
  return (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    const refusal = error instanceof AppError ? error : refusalOf(error);
    if (refusal && refusal.code !== 'failed') {
      send(reply, refusal);
    } else if (isPassingFault(error)) {
      request.log.warn({ err: error }, 'a connection failed');
      sendOutage(reply);
    } else {
      request.log.error({ err: error }, 'request failed');
      monitoring.captureError(error, { requestId: request.id });
      if (error instanceof StoreError) sendOutage(reply);
      else send(reply, new AppError('failed', `Request ${request.id} failed`));
    }
  };
}

function sendOutage(reply: FastifyReply) {
  send(reply, new AppError('busy', 'Try again shortly'), 503);
}

function send(reply: FastifyReply, { code, message, details }: AppError, status = STATUS[code]) {
  const body: ErrorBody = { error: { code, message, ...details } };
  void reply.status(status).type('application/json').send(body);
}

/** Fastify's refusals in our own words, since its messages can quote the request. */
function refusalOf({ statusCode }: FastifyError) {
  if (statusCode === 413) return new AppError('too_large', 'The request is too large');
  if (statusCode === 415) return new AppError('unsupported_media', 'Send application/json');
  if (statusCode === 400 || statusCode === 414) {
    return new AppError('invalid_input', 'The request is malformed');
  }
  return undefined;
}
