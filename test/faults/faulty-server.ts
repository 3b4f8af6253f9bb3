import { destination } from 'pino';
import { billingRoute } from '../../dev/server/billing/billing-route.ts';
import { fakeBilling } from '../../dev/server/billing/fake-billing.ts';
import { DEV_LIMITS } from '../../dev/server/dev-limits.ts';
import { readSettings, Settings } from '../../server/src/config.ts';
import { createLog } from '../../server/src/log.ts';
import { openServices } from '../../server/src/open-services.ts';
import { runUntilSignal } from '../../server/src/process.ts';
import { startServer } from '../../server/src/start-server.ts';
import { SWEEPS } from '../../server/src/sweeps.ts';
import { dice } from './dice.ts';
import { faultyModels } from './faulty-models.ts';
import { faultyStore } from './faulty-store.ts';

// However the run ends, its servers end with it.
process.stdin.on('end', () => process.exit(1)).resume();

/** The real server, handed a provider and a media store that misbehave. The run reads its log. */
await runUntilSignal(async () => {
  const settings = readSettings(Settings, process.env);
  const chance = dice(process.env.FAULT_SEED);
  // By default a line waits in a buffer, and a kill would take evidence with it.
  const log = createLog('info', destination({ sync: true }));
  const opened = await openServices(settings, log);
  const billing = await fakeBilling(opened.db, opened.now);

  function traceJob(job, run) {
    log.info({ jobId: job.id }, 'job begun');
    return run();
  }

  const services = {
    ...opened,
    billing,
    limits: DEV_LIMITS,
    models: await faultyModels(chance, log),
    media: { ...opened.media, store: faultyStore(opened.media.store, chance, log) },
    monitoring: { ...opened.monitoring, traceJob },
  };
  const { port, stop } = await startServer(services, settings.server, {
    sweeps: SWEEPS,
    extend: (app) => billingRoute(app, services, billing),
  });
  log.info({ port }, 'ready');
  return stop;
});
