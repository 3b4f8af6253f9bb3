import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { billingRoute } from '../../dev/server/billing/billing-route.ts';
import { fakeBilling } from '../../dev/server/billing/fake-billing.ts';
import { DEV_LIMITS } from '../../dev/server/dev-limits.ts';
import { fakeModels } from '../../dev/server/models/fake-models.ts';
import { instantPace } from '../../dev/server/models/pace.ts';
import { readSettings, Settings } from '../../server/src/config.ts';
import { addPack } from '../../server/src/credits/packs.ts';
import { spend } from '../../server/src/credits/spending.ts';
import { lockWallet, saveWallet } from '../../server/src/credits/wallet-store.ts';
import { createLog } from '../../server/src/log.ts';
import { openServices } from '../../server/src/open-services.ts';
import { startServer } from '../../server/src/start-server.ts';
import { SWEEPS } from '../../server/src/sweeps.ts';
import { testClock } from './clock.ts';
import { createStorage } from './storage.ts';
import { registerUser, request } from './test-user.ts';

/**
 * A real server on a throwaway database, with the fakes and a clock that stands still. Sweeps run
 * only when a test calls `sweep`. `env` holds settings, and any other option replaces a service.
 */
export function serverForFile(options) {
  const server = {};
  let storage;
  beforeAll(async () => {
    storage = await createStorage();
    Object.assign(server, await startInstance({ ...storage, clock: testClock() }, options));
  });
  afterAll(async () => {
    await server.stop?.();
    await storage?.remove();
  });
  return server;
}

/** The same for one test. */
export async function serverForTest(options) {
  const storage = await createStorage();
  onTestFinished(storage.remove);
  return instanceBeside({ ...storage, clock: testClock() }, options);
}

/** For one test, another instance with a server's database, files and clock. */
export async function instanceBeside(server, options) {
  const instance = await startInstance(server, options);
  onTestFinished(instance.stop);
  return instance;
}

async function startInstance({ databaseUrl, mediaDir, clock }, options = {}) {
  const { env, models, limits, webhook, ...overrides } = options;
  const settings = readSettings(Settings, {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '5',
    MEDIA_DIR: mediaDir,
    HOST: '127.0.0.1',
    PORT: '0',
    DRAIN_SECONDS: '0',
    ...env,
  });
  const logs = [];
  const log = createLog('info', { write: (line) => logs.push(JSON.parse(line)) });
  const opened = await openServices(settings, log);
  const store = { ...(await fakeBilling(opened.db, clock.now)), webhook };
  const services = {
    ...opened,
    models: { ...fakeModels(instantPace), ...models },
    billing: store,
    limits: { ...DEV_LIMITS, ...limits },
    now: clock.now,
    ...overrides,
  };
  const routes = [];
  const { port, stop } = await startServer(services, settings.server, {
    sweeps: {},
    extend(app) {
      app.addHook('onRoute', ({ method, url }) => {
        if (method !== 'HEAD') routes.push({ method, url });
      });
      return billingRoute(app, services, store);
    },
  });

  const url = `http://127.0.0.1:${port}`;
  let stopped;
  return {
    url,
    databaseUrl,
    mediaDir,
    clock,
    logs,
    routes,
    services,
    store,
    db: services.db,
    request: (...parts) => request(url, ...parts),
    newUser: (install) => registerUser(url, install),
    subscriber: (wallet) => subscriber(url, services, wallet),
    sweep: (name) => SWEEPS[name].run(services),
    /** Replaces some capabilities until the end of the test. */
    useModels(replacements) {
      const before = services.models;
      services.models = { ...before, ...replacements };
      onTestFinished(() => void (services.models = before));
    },
    stop: () => (stopped ??= stop()),
  };
}

async function subscriber(url, { db, now }, wanted = {}) {
  const { plan = 'monthly', allowanceRemaining = 500, packRemaining = 0 } = wanted;
  const user = await registerUser(url);
  await user.billing('subscribe', { plan });
  await db.transaction().execute(async (trx) => {
    const wallet = await lockWallet(trx, user.id, now());
    spend(wallet, 500 - allowanceRemaining, { id: randomUUID(), tool: 'chat' });
    addPack(wallet, packRemaining);
    await saveWallet(trx, wallet);
  });
  return user;
}
