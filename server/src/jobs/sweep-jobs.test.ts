import { expect, test } from 'vitest';
import { newJob } from '../../../test/support/new-job.ts';
import { serverForFile } from '../../../test/support/test-server.ts';
import { lockWallet } from '../credits/wallet-store.ts';
import { openJob } from './open-job.ts';

const server = serverForFile();

/** A subscriber with a job that was charged, and that no process is running. */
async function userWithAbandonedJob() {
  const user = await server.subscriber();
  await openJob(server.services, newJob(user));
  server.clock.advance({ seconds: 20 });
  return user;
}

test("a locked wallet holds up no other user's refund", async () => {
  const [locked, other] = [await userWithAbandonedJob(), await userWithAbandonedJob()];

  const { sweep } = await server.db.transaction().execute(async (trx) => {
    await lockWallet(trx, locked.id, server.clock.now());
    const started = { sweep: server.sweep('jobs') };

    await expect.poll(other.credits).toBe(500);
    return started;
  });
  await sweep;
});
