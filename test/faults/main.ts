import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { openDatabase } from '../../server/src/db/database.ts';
import { createStorage } from '../support/storage.ts';
import { isSettled } from './check-jobs.ts';
import { openDatabaseLine } from './database-line.ts';
import { dice } from './dice.ts';
import { openJournal } from './journal.ts';
import { report } from './report.ts';
import { supervisedServer } from './servers.ts';
import { storm } from './storm.ts';

// Twice the longest stall. Progress is the measure, since a slow machine is no failure.
const STUCK_MS = 120_000;
const SETTLING_SECONDS = 60;

const { values } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, jobs: { type: 'string', default: '1000' } },
});
const [seed, jobs] = [values.seed, Number(values.jobs)];
if (!Number.isInteger(jobs) || jobs < 1) {
  console.error('--jobs takes a whole number, such as 10000.');
  process.exit(2);
}

async function untilStuck(journal) {
  let seen;
  do {
    seen = journal.all('seen').length;
    await sleep(STUCK_MS);
  } while (journal.all('seen').length > seen);
  return 'got stuck';
}

async function faultRun() {
  await using cleanup = new AsyncDisposableStack();
  const journal = openJournal();
  const storage = await createStorage();
  cleanup.defer(storage.remove);
  const db = openDatabase(storage.databaseUrl, 2);
  cleanup.defer(() => db.destroy());
  const line = await openDatabaseLine(storage.databaseUrl, dice(seed, 'database'), journal);
  cleanup.defer(line.close);
  const servers = ['first', 'second'].map((name) =>
    supervisedServer({ ...storage, databaseUrl: line.url, seed: `${seed},${name}` }, journal),
  );
  const stopServers = () => Promise.all(servers.map((server) => server.stop()));
  cleanup.defer(stopServers);

  async function play() {
    await Promise.all(servers.map((server) => server.start()));
    await storm({ servers, line, journal }, { seed, jobs });
    for (let second = 0; second < SETTLING_SECONDS && !(await isSettled(db, journal)); second++) {
      await sleep(1000);
    }
    return 'ended';
  }

  console.log(`${jobs} jobs on two servers, with seed ${seed}`);
  const outcome = await Promise.race([
    play(),
    untilStuck(journal),
    ...['SIGINT', 'SIGTERM'].map((signal) => once(process, signal).then(() => 'was interrupted')),
  ]);
  await stopServers();
  console.log(`The run ${outcome} after ${Math.round(process.uptime())} s`);
  if (outcome === 'was interrupted') return false;
  return (await report(db, storage, journal)) && outcome === 'ended';
}

process.exit((await faultRun()) ? 0 : 1);
