import type { Stage } from '@multitool/contract';
import { PREPARED } from '../db/prepared.ts';
import type { Services } from '../services.ts';
import { toJson, updateUnfinished } from './job-rows.ts';

export const RENEW_EVERY_MS = 1000;

// Long enough to sit out a database failover, and short enough for a prompt refund after a crash.
const LEASE_MS = 20_000;

export function leaseFrom(now: Date): Date {
  return new Date(now.getTime() + LEASE_MS);
}

/** Saves a job's work so far, vouches for it anew, and learns what other instances did to it. */
export async function renewLease(
  { db, now }: Pick<Services, 'db' | 'now'>,
  jobId: string,
  { stage, output }: { stage?: Stage | null; output?: unknown } = {},
): Promise<'held' | 'cancel_requested' | 'ended'> {
  const row = await updateUnfinished(db, jobId)
    .set({ stage, output: toJson(output), leaseExpiresAt: leaseFrom(now()) })
    .returning('cancelRequested')
    .modifyEnd(PREPARED)
    .executeTakeFirst();
  if (!row) return 'ended';
  return row.cancelRequested ? 'cancel_requested' : 'held';
}
