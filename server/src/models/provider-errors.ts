import { setTimeout as sleep } from 'node:timers/promises';
import { AppError, isBusy } from '../errors.ts';

const BACKOFF_MS = 1000;

/** Providers' error bodies can quote the prompt, so only the status is passed on. */
export function providerError(status: number): AppError {
  return status === 429
    ? new AppError('busy', 'The model provider is rate-limiting us')
    : new AppError('failed', `The model provider answered with status ${status}`);
}

export function brokenOff(): AppError {
  return new AppError('failed', "The model's reply ended before it was finished");
}

/** Tries once more after a rate limit. The pause varies, so that waiting calls spread out. */
export async function retryOnceIfBusy<Reply>(
  signal: AbortSignal,
  attempt: () => Promise<Reply>,
): Promise<Reply> {
  try {
    return await attempt();
  } catch (error) {
    if (!isBusy(error)) throw error;
    await sleep(BACKOFF_MS * (1 + Math.random()), undefined, { signal });
    return attempt();
  }
}
