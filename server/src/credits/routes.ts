import * as z from 'zod';
import type { App } from '../http/app.ts';
import type { Services } from '../services.ts';
import { readAccount, readLedger } from './account.ts';

const LedgerQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,18}$/, 'Not a cursor')
    .optional(),
});

export function creditRoutes(app: App, services: Services): void {
  app.get('/v1/account', ({ user }) => readAccount(services, user.id));

  app.get('/v1/ledger', { schema: { querystring: LedgerQuery } }, ({ user, query }) =>
    readLedger(services, user.id, query.cursor),
  );
}
