import type { FastifyBaseLogger } from 'fastify';
import { fromKysely, PgBoss } from 'pg-boss';
import type { Trx } from '../db/database.ts';

const QUEUE = 'jobs';

/** Hands job ids to workers. Once a worker has a job, the job's lease watches over it. */
export interface JobQueue {
  enqueue: (trx: Trx, jobId: string) => Promise<void>;
  /** For a job that has had its turn once. */
  enqueueFirst: (trx: Trx, jobId: string) => Promise<void>;
  /** Offers ids one at a time. An id is offered again if `take` throws, or its process dies in it. */
  work: (take: (jobId: string) => Promise<void>) => Promise<void>;
  stopWorking: () => Promise<void>;
  close: () => Promise<void>;
}

export async function openJobQueue(databaseUrl: string, log: FastifyBaseLogger): Promise<JobQueue> {
  // With the defaults, a job waits about a second, and a dead worker goes unnoticed for 15 minutes.
  const boss = new PgBoss({
    connectionString: databaseUrl,
    max: 2,
    schedule: false,
    useListenNotify: true,
    superviseIntervalSeconds: 2,
    monitorIntervalSeconds: 2,
  });
  boss.on('error', (error) => log.warn({ err: error }, 'queue fault'));
  await boss.start();
  await boss.createQueue(QUEUE, {
    notify: true,
    heartbeatSeconds: 10,
    retryLimit: 20,
    retryDelay: 1,
    deleteAfterSeconds: 3600,
  });

  return {
    async enqueue(trx, jobId) {
      await boss.send(QUEUE, { jobId }, { db: fromKysely(trx) });
    },
    async enqueueFirst(trx, jobId) {
      await boss.send(QUEUE, { jobId }, { db: fromKysely(trx), priority: 1 });
    },
    async work(take) {
      const options = { burstWhenBatchFull: true, notifyPollingIntervalSeconds: 2 };
      await boss.work<{ jobId: string }>(QUEUE, options, async (offers) => {
        for (const { data } of offers) {
          await take(data.jobId).catch((error: unknown) => {
            log.error({ jobId: data.jobId, err: error }, 'job could not be taken');
            // The queue stores what is thrown, and the original could quote the job's input.
            throw new Error('The job could not be taken');
          });
        }
      });
    },
    stopWorking: () => boss.offWork(QUEUE, { wait: true }),
    close: () => boss.stop(),
  };
}
