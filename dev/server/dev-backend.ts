import cors from '@fastify/cors';
import type * as z from 'zod';
import { ifSet, readSettings, Settings } from '../../server/src/config.ts';
import { createLog } from '../../server/src/log.ts';
import { withCompatibleText } from '../../server/src/models/compatible/text.ts';
import { geminiModels } from '../../server/src/models/gemini/gemini-models.ts';
import { GeminiSettings } from '../../server/src/models/model-settings.ts';
import { openServices } from '../../server/src/open-services.ts';
import { startServer } from '../../server/src/start-server.ts';
import { SWEEPS } from '../../server/src/sweeps.ts';
import { billingRoute } from './billing/billing-route.ts';
import { fakeBilling } from './billing/fake-billing.ts';
import { DEV_LIMITS } from './dev-limits.ts';
import { createDatabaseIfMissing, postgresUrl, withDatabase } from './local-database.ts';
import { fakeModels } from './models/fake-models.ts';
import type { Pace } from './models/pace.ts';

const DevSettings = Settings.extend({ gemini: ifSet('GEMINI_API_KEY', GeminiSettings) });
type DevSettings = z.infer<typeof DevSettings>;

const LOCAL_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export interface DevBackend {
  url: string;
  host: string;
  settings: DevSettings;
  stop: () => Promise<void>;
}

/** The real server with a free store, and with sample models unless `env` names real ones. */
export async function startDevBackend(env: NodeJS.ProcessEnv, pace: Pace): Promise<DevBackend> {
  const DATABASE_URL = env.DATABASE_URL || withDatabase(postgresUrl(), 'multitool_dev');
  const settings = readSettings(DevSettings, { ...env, DATABASE_URL });
  await createDatabaseIfMissing(DATABASE_URL);

  const opened = await openServices(settings, createLog(settings.server.LOG_LEVEL));
  const billing = await fakeBilling(opened.db, opened.now);
  const services = { ...opened, models: modelsFor(settings, pace), billing, limits: DEV_LIMITS };

  // Whoever reaches this server can subscribe for nothing, and so spend a real key.
  const holdsKey = Boolean(settings.gemini ?? settings.compatible?.TEXT_API_KEY);
  const host = settings.server.HOST ?? (holdsKey ? '127.0.0.1' : '0.0.0.0');

  const { port, stop } = await startServer(
    services,
    { ...settings.server, HOST: host },
    {
      sweeps: SWEEPS,
      async extend(app) {
        await app.register(cors, {
          origin: holdsKey ? LOCAL_ORIGIN : true,
          methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
          exposedHeaders: ['accept-ranges', 'content-range'],
          maxAge: 600,
        });
        await billingRoute(app, services, billing);
      },
    },
  );
  return { url: `http://${host === '0.0.0.0' ? '127.0.0.1' : host}:${port}`, host, settings, stop };
}

function modelsFor({ gemini, compatible }: DevSettings, pace: Pace) {
  const models = gemini ? geminiModels(gemini) : fakeModels(pace);
  return compatible ? withCompatibleText(models, compatible) : models;
}
