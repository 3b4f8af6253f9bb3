import { Tool } from '@multitool/contract';

const byJob = (entries) => Map.groupBy(entries, ({ jobId }) => jobId);
const repeated = (entries) => [...byJob(entries).values()].filter((same) => same.length > 1);

function videosLeft(journal) {
  const discarded = new Set(journal.all('video discarded').map(({ operation }) => operation));
  return journal.all('video awaited').filter(({ operation }) => !discarded.has(operation));
}

/** Whether the sweeps have done what they do after the last phone has gone. */
export async function isSettled(db, journal) {
  const unfinished = db.selectFrom('jobs').select('id').where('finishedAt', 'is', null);
  return videosLeft(journal).length === 0 && !(await unfinished.executeTakeFirst());
}

/** What the phones saw, what the servers logged and what the rows say, held against each other. */
export function checkJobs(jobs, journal) {
  const seen = journal.all('seen');
  const isAsStored = ({ id, status, finishedAt }) =>
    status === jobs.get(id)?.status && finishedAt === jobs.get(id).finishedAt?.toISOString();

  return {
    'every job finished, and its phone learned how': [
      ...jobs.values().filter(({ finishedAt }) => !finishedAt),
      ...journal.all('gave up'),
    ],
    'no job finished twice': [
      ...repeated(journal.all('job ended')),
      ...seen.filter((job) => !isAsStored(job)),
    ],
    'no job but Animate ran twice': repeated(
      journal.all('job begun').filter(({ jobId }) => jobs.get(jobId)?.tool !== 'animate'),
    ),
    'every tool succeeded': Tool.options.filter(
      (name) => !seen.some(({ tool, status }) => tool === name && status === 'succeeded'),
    ),
    'every output could be fetched whole': seen.filter(({ flaw }) => flaw),
    'no video was bought twice': repeated(journal.all('video bought')),
    'every video whose id we learned is gone from the provider': videosLeft(journal),
    'no answer was a 500': journal.all('answered 500'),
    'no server crashed': journal.all('crashed'),
  };
}

/** For each job that was running in a killed server, how soon it was refunded or taken up again. */
export function recoveries(jobs, journal) {
  const killedAt = new Map(journal.all('killed').map(({ pid, time }) => [pid, time]));
  const beginnings = byJob(journal.all('job begun'));

  return journal.all('job begun').flatMap(({ jobId, pid, time }) => {
    const { status, finishedAt } = jobs.get(jobId);
    if (!killedAt.has(pid) || finishedAt <= killedAt.get(pid)) return [];
    const takenUp = beginnings.get(jobId).find((later) => later.time > time);
    const seconds = ((takenUp?.time ?? finishedAt) - killedAt.get(pid)) / 1000;
    if (takenUp) return { jobId, seconds, how: 'taken up again' };
    return { jobId, seconds, how: status === 'failed' ? 'refunded' : status };
  });
}
