import type { Database } from '../db/database.ts';
import { AppError } from '../errors.ts';
import type { App } from '../http/app.ts';
import { findUser, type User } from './users.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes inside `authenticated`. */
    user: User;
  }
}

/** Adds routes that need a bearer token. It is checked before any of the body is read. */
export async function authenticated(
  app: App,
  db: Database,
  addRoutes: (scope: App) => void | Promise<void>,
): Promise<void> {
  await app.register(async (scope: App) => {
    scope.decorateRequest('user');
    scope.addHook('onRequest', async (request) => {
      const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      const user = token && (await findUser(db, token));
      if (!user) throw new AppError('unauthorized', 'The token is missing or unknown');
      request.user = user;
    });
    await addRoutes(scope);
  });
}
