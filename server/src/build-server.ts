import { sql } from 'kysely';
import { syncRoute, webhookRoute } from './billing/routes.ts';
import { creditRoutes } from './credits/routes.ts';
import type { App } from './http/app.ts';
import { createApp } from './http/create-app.ts';
import { authenticated } from './identity/authenticate.ts';
import { deleteAccountRoute, installRoute } from './identity/routes.ts';
import { jobRoutes } from './jobs/routes.ts';
import type { Runner } from './jobs/runner.ts';
import { callRoute } from './live/routes.ts';
import { mediaRoutes } from './media/routes.ts';
import { reportRoutes } from './reports/routes.ts';
import type { Services } from './services.ts';

export interface HttpOptions {
  /** The addresses of proxies whose `X-Forwarded-For` is believed. */
  trustProxy: string[];
  /** Lets an entry point add its own hooks and routes, ahead of the product's. */
  extend?: (app: App) => Promise<void>;
}

/** Every route, not yet listening. */
export async function buildServer(
  services: Services,
  runner: Runner,
  options: HttpOptions,
): Promise<App> {
  const app = createApp(services, options.trustProxy);
  await options.extend?.(app);
  await callRoute(app, services);

  app.get('/health', async () => {
    await sql`select 1`.execute(services.db);
    return { status: 'ok' };
  });
  installRoute(app, services);
  webhookRoute(app, services);

  await authenticated(app, services.db, (scope) => {
    creditRoutes(scope, services);
    syncRoute(scope, services);
    deleteAccountRoute(scope, services, runner);
    jobRoutes(scope, services, runner);
    mediaRoutes(scope, services);
    reportRoutes(scope, services);
  });
  return app;
}
