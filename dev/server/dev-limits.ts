import type { RateLimits } from '../../server/src/limits.ts';

const PLENTY = { max: 1_000_000, windowMs: 60_000 };

/** High enough for a load test from one address. */
export const DEV_LIMITS: RateLimits = {
  installs: PLENTY,
  jobs: PLENTY,
  uploads: PLENTY,
  filesWithoutPlan: PLENTY,
  reports: PLENTY,
  syncs: PLENTY,
  syncsByAddress: PLENTY,
  billingSweeps: PLENTY,
};
