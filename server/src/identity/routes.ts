import { InstallRequest } from '@multitool/contract';
import type { App } from '../http/app.ts';
import { rateLimitByAddress } from '../http/rate-limit.ts';
import type { Services } from '../services.ts';
import { register } from './users.ts';

export function installRoute(app: App, services: Services): void {
  app.post(
    '/v1/installs',
    { onRequest: rateLimitByAddress(services, 'installs'), schema: { body: InstallRequest } },
    ({ body }) => register(services.db, body, services.now()),
  );
}
