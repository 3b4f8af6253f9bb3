import { setTimeout as sleep } from 'node:timers/promises';
import { dice } from './dice.ts';
import { subscribedPhone } from './phone.ts';
import { planJob } from './plan.ts';
import { playJob } from './play-job.ts';

const JOBS_AT_ONCE = 100;
const BETWEEN_JOBS_MS = 25;

// Counted in jobs and not in seconds, so that a slow machine meets the same faults.
const JOBS_PER_KILL = 250;
const JOBS_PER_CUT = 70;
const CUTS_PER_OUTAGE = 5;
const OUTAGE_MS = 1500;

/** Sends every job, while it kills servers and cuts their database off. Ends when all have ended. */
export async function storm(run, { seed, jobs }) {
  const phones = new Map();
  const playing = new Set();
  const over = new AbortController();
  let kills = Promise.resolve();

  async function play(plan) {
    if (!phones.has(plan.user)) {
      phones.set(plan.user, subscribedPhone(run.servers, dice(seed, 'phone', plan.user)));
    }
    await playJob(run, await phones.get(plan.user), plan);
  }

  for (let number = 1; number <= jobs; number++) {
    const played = play(planJob(seed, number - 1))
      .catch((error) => run.journal.note('gave up', { number, reason: error.message }))
      .finally(() => playing.delete(played));
    playing.add(played);

    if (number % JOBS_PER_KILL === JOBS_PER_KILL / 2) {
      kills = kills.then(() => killDuringVideo(run, over.signal));
    }
    if (number % JOBS_PER_CUT === 0) {
      run.line.cutFor(number % (JOBS_PER_CUT * CUTS_PER_OUTAGE) === 0 ? OUTAGE_MS : 0);
    }
    if (number % 1000 === 0) console.log(`${number} jobs sent`);

    await sleep(BETWEEN_JOBS_MS);
    if (playing.size >= JOBS_AT_ONCE) await Promise.race(playing);
  }
  await Promise.all(playing);
  over.abort();
  await kills;
}

/** Kills the next server to wait for a video, so that each kill leaves one to be taken up. */
async function killDuringVideo({ servers, journal }, signal) {
  const awaited = await journal.next('video awaited', signal).catch(() => undefined);
  await servers.find(({ pid }) => pid === awaited?.pid)?.killAndRestart();
}
