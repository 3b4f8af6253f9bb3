import { sql } from 'kysely';
import type { App } from './http/app.ts';
import { createApp } from './http/create-app.ts';
import { authenticated } from './identity/authenticate.ts';
import { installRoute } from './identity/routes.ts';
import { mediaRoutes } from './media/routes.ts';
import { reportRoutes } from './reports/routes.ts';
import type { Services } from './services.ts';

export interface ServerOptions {
  /** The addresses of proxies whose `X-Forwarded-For` is believed, separated by commas. */
  trustProxy?: string;
  /** Lets an entry point add its own hooks and routes, ahead of the product's. */
  extend?: (app: App) => Promise<void>;
}

/** Every route, not yet listening. */
export async function buildServer(services: Services, options: ServerOptions = {}): Promise<App> {
  const app = createApp(services, options.trustProxy);
  await options.extend?.(app);

  app.get('/health', async () => {
    await sql`select 1`.execute(services.db);
    return { status: 'ok' };
  });
  installRoute(app, services);

  await authenticated(app, services.db, (scope) => {
    mediaRoutes(scope, services);
    reportRoutes(scope, services);
  });
  return app;
}
