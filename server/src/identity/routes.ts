import { InstallRequest } from '@multitool/contract';
import type { App } from '../http/app.ts';
import { rateLimitByAddress } from '../http/rate-limit.ts';
import type { Runner } from '../jobs/runner.ts';
import type { Services } from '../services.ts';
import { deleteUser } from './delete-user.ts';
import { register } from './users.ts';

export function installRoute(app: App, services: Services): void {
  app.post(
    '/v1/installs',
    { onRequest: rateLimitByAddress(services, 'installs'), schema: { body: InstallRequest } },
    ({ body }) => register(services.db, body, services.now()),
  );
}

export function deleteAccountRoute(app: App, services: Services, runner: Runner): void {
  app.delete('/v1/account', async ({ user }, reply) => {
    await deleteUser(services, runner, user.id);
    return reply.status(204).send();
  });
}
