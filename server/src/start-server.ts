import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { buildServer, type HttpOptions } from './build-server.ts';
import type { Settings } from './config.ts';
import { openDatabase } from './db/database.ts';
import { StartupError } from './errors.ts';
import type { App } from './http/app.ts';
import { createRunner, type Runner } from './jobs/runner.ts';
import { startWorker } from './jobs/worker.ts';
import type { OpenServices } from './open-services.ts';
import type { Services } from './services.ts';
import { runSweeps, type Sweep } from './sweeps.ts';

const LAST_EVENTS_MS = 250;

interface Server {
  port: number;
  /** Takes no more work, gives what is running time to finish, refunds the rest and closes all. */
  stop: () => Promise<void>;
}

/** One instance: it answers requests, works on the queue and sweeps. */
export async function startServer(
  services: Services & OpenServices,
  settings: Settings['server'],
  { sweeps, extend }: { sweeps: Record<string, Sweep>; extend?: HttpOptions['extend'] },
): Promise<Server> {
  const runner = createRunner(services);
  const app = await buildServer(services, runner, { trustProxy: settings.TRUST_PROXY, extend });
  await app
    .listen({ host: settings.HOST ?? '0.0.0.0', port: settings.PORT })
    .catch((error: unknown) => {
      throw new StartupError(`${(error as Error).message}. Check HOST and PORT.`);
    });
  // On connections of their own, queued jobs and refunds do not wait behind a rush of requests.
  const background = { ...services, db: openDatabase(settings.DATABASE_URL, 4) };
  const stopWorker = await startWorker(background, runner, settings.JOB_CONCURRENCY);
  const sweeping = new AbortController();
  const sweepsEnded = runSweeps(background, sweeps, sweeping.signal);

  return {
    port: (app.server.address() as AddressInfo).port,
    async stop() {
      services.log.info('draining');
      sweeping.abort();
      await stopWorker();
      await Promise.all([drain(app, runner, settings.DRAIN_SECONDS * 1000), sweepsEnded]);
      await background.db.destroy();
      await services.close();
    },
  };
}

async function drain(app: App, runner: Runner, drainMs: number): Promise<void> {
  const closed = app.close();
  // A kept-alive connection would otherwise hold the server open after its last answer.
  const tidying = setInterval(() => app.server.closeIdleConnections(), 50);
  await within(drainMs, closed.then(runner.idle));

  runner.giveUpAll();
  await runner.idle();
  await within(LAST_EVENTS_MS, closed);
  app.server.closeAllConnections();
  await closed;
  clearInterval(tidying);
}

function within(milliseconds: number, work: Promise<unknown>): Promise<unknown> {
  return Promise.race([work, sleep(milliseconds, undefined, { ref: false })]);
}
