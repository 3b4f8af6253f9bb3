import { Tool } from '@multitool/contract';
import { dice } from './dice.ts';

// Users come in groups. The busiest of each has many jobs going at once, and runs out of credits.
const JOBS_PER_GROUP = 1000;
const USERS_PER_GROUP = 40;

/** Who sends which job, and how their phone behaves. The seed decides all of it. */
export function planJob(seed, number) {
  const chance = dice(seed, 'job', number);
  const group = Math.floor(number / JOBS_PER_GROUP);
  const mostlyTheFirst = chance.below(1 + chance.below(USERS_PER_GROUP));
  return {
    user: group * USERS_PER_GROUP + mostlyTheFirst,
    tool: chance.pick(Tool.options),
    callMinutes: chance.oneIn(10) ? 2 : 1,
    isRefused: chance.oneIn(60),
    hangUpAfterMs: chance.oneIn(5) ? chance.pick([1, 5, 20, 100, 400]) : undefined,
    sendsTwice: chance.oneIn(8),
    cancelAfterMs: chance.oneIn(14) ? chance.pick([0, 20, 100, 400, 1000]) : undefined,
    confirms: !chance.oneIn(5),
  };
}
