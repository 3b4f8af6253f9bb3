import { COSTS, LiveTool } from '@multitool/contract';
import { checkCredits } from './check-credits.ts';
import { checkFiles } from './check-files.ts';
import { checkJobs, recoveries } from './check-jobs.ts';
import { FAULTS } from './faults.ts';

const RECOVERY_SECONDS = 45;

/** Prints what happened and which rules held. Returns whether all did. */
export async function report(db, storage, journal) {
  const rows = await db.selectFrom('jobs').selectAll().execute();
  const jobs = new Map(rows.map((job) => [job.id, job]));
  const struck = Map.groupBy(journal.all('struck'), ({ fault }) => fault);
  const recovered = recoveries(jobs, journal);

  console.log('\nFaults that struck');
  for (const fault of Object.values(FAULTS)) printCount(struck.get(fault) ?? [], fault);

  console.log(`\nJobs of ${new Set(rows.map(({ userId }) => userId)).size} users`);
  printCounts(rows, ({ status, errorCode }) => (errorCode ? `${status} (${errorCode})` : status));
  printCount(journal.all('turned away'), 'turned away at the daily limit on refunds');

  console.log('\nCalls among them');
  printCounts(
    rows.filter(({ tool }) => LiveTool.options.includes(tool)),
    ({ status, costCredits }) => `${status} in minute ${costCredits / COSTS.livePerMinute}`,
  );

  console.log("\nKilled servers' jobs");
  for (const [how, same] of Map.groupBy(recovered, (job) => job.how)) {
    const longest = Math.max(...same.map(({ seconds }) => seconds));
    printCount(same, `${how}, after ${longest.toFixed(1)} s at most`);
  }

  return printRules({
    ...checkJobs(jobs, journal),
    ...(await checkCredits(db, journal)),
    ...(await checkFiles(db, storage, journal)),
    [`a killed server's jobs were refunded or taken up within ${RECOVERY_SECONDS} s`]: [
      ...recovered.filter(({ seconds }) => seconds > RECOVERY_SECONDS),
      ...['refunded', 'taken up again']
        .filter((wanted) => !recovered.some(({ how }) => how === wanted))
        .map((how) => `none was ${how}`),
    ],
    'every kind of fault struck': Object.values(FAULTS).filter((fault) => !struck.has(fault)),
  });
}

function printCount(things, label) {
  console.log(`${String(things.length).padStart(7)}  ${label}`);
}

function printCounts(things, labelOf) {
  for (const [label, same] of [...Map.groupBy(things, labelOf)].sort()) printCount(same, label);
}

function printRules(breachesByRule) {
  console.log('\nRules');
  for (const [rule, breaches] of Object.entries(breachesByRule)) {
    console.log(`${(breaches.length === 0 ? 'held' : 'BROKEN').padStart(7)}  ${rule}`);
    if (breaches.length > 0) printCount(breaches, `such as ${JSON.stringify(breaches[0])}`);
  }
  return Object.values(breachesByRule).every((breaches) => breaches.length === 0);
}
