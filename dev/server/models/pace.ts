import { setTimeout as sleep } from 'node:timers/promises';

/** Lets the time pass that a real model would take. */
export type Pace = (milliseconds: number, signal: AbortSignal) => Promise<void>;

export const humanPace: Pace = (milliseconds, signal) => sleep(milliseconds, undefined, { signal });

/** For tests, which have no use for the wait. */
export const instantPace: Pace = (_, signal) => sleep(0, undefined, { signal });
