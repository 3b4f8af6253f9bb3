import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { countUp, windowEnd } from '../db/counters.ts';
import { AppError } from '../errors.ts';
import type { RateLimits } from '../limits.ts';
import type { Services } from '../services.ts';

type Context = Pick<Services, 'db' | 'limits' | 'now'>;

/** An `onRequest` hook that counts a user's requests, on whichever instance. */
export function rateLimit(context: Context, name: keyof RateLimits) {
  return (request: FastifyRequest) => countRequest(context, name, request.user.id);
}

/** The same for requests that come with no token. */
export function rateLimitByAddress(context: Context, name: keyof RateLimits) {
  return (request: FastifyRequest) => countRequest(context, name, networkOf(request.ip));
}

/** Anyone can have a new install, with a new quota, so files from outside a plan count by address. */
export function limitFilesWithoutPlan(context: Context) {
  const countByAddress = rateLimitByAddress(context, 'filesWithoutPlan');
  return async (request: FastifyRequest) => {
    if (request.user.wallet.plan === 'none') await countByAddress(request);
  };
}

export async function countRequest(
  { db, limits, now }: Context,
  name: keyof RateLimits,
  who: string,
): Promise<void> {
  const { max, windowMs } = limits[name];
  const resetsAt = windowEnd(now(), windowMs);
  if ((await countUp(db, { name: `${name}:${who}`, amount: 1, resetsAt })) > max) {
    throw new AppError('busy', 'Too many requests', { retryAt: resetsAt.toISOString() });
  }
}

/** One IPv6 customer holds a whole /64, and could use a new address for each request. */
function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
