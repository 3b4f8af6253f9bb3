import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

export interface RateLimit {
  max: number;
  windowMs: number;
}

export type RateLimits = Record<keyof typeof RATE_LIMITS, RateLimit>;

/** What production allows. Ordinary use stays far below each. */
export const RATE_LIMITS = {
  /** For each address, behind which a mobile carrier or a school can have many phones. */
  installs: { max: 120, windowMs: 10 * millisecondsInMinute },
  /** For each wallet. */
  jobs: { max: 60, windowMs: millisecondsInMinute },
  uploads: { max: 60, windowMs: millisecondsInMinute },
  /** For each address. */
  filesWithoutPlan: { max: 60, windowMs: millisecondsInHour },
  reports: { max: 120, windowMs: millisecondsInHour },
  /** Each is two requests to the billing provider, which allows the whole project 480 a minute. */
  syncs: { max: 20, windowMs: 10 * millisecondsInMinute },
  syncsByAddress: { max: 120, windowMs: 10 * millisecondsInMinute },
  /** For all instances together, since they share those 480 too. */
  billingSweeps: { max: 1, windowMs: 1000 },
};
