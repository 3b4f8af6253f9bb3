import { readAccount } from '../credits/account.ts';
import { AppError } from '../errors.ts';
import type { App } from '../http/app.ts';
import { rateLimit, rateLimitByAddress } from '../http/rate-limit.ts';
import type { Services } from '../services.ts';
import { noteNews, ourIds } from './customers.ts';
import { syncCustomer } from './sync.ts';

export function syncRoute(app: App, services: Services): void {
  const onRequest = [rateLimit(services, 'syncs'), rateLimitByAddress(services, 'syncsByAddress')];
  app.post('/v1/account/sync', { onRequest }, async ({ user }) => {
    await syncCustomer(services, user.id);
    return readAccount(services, user.id);
  });
}

/** Stores an event and answers at once. The next billing sweep reads the customers that it names. */
export function webhookRoute(app: App, { db, billing: { webhook }, now }: Services): void {
  if (!webhook) return;
  app.post(
    '/v1/billing/webhook',
    {
      onRequest({ headers }, _, done) {
        if (webhook.isGenuine(headers.authorization ?? '')) done();
        else done(new AppError('unauthorized', "The webhook's secret is missing or wrong"));
      },
    },
    async ({ body }) => {
      const event = webhook.readEvent(body);
      const customerIds = ourIds(event.customerIds);
      await db
        .insertInto('billingEvents')
        .values({ ...event, customerIds, receivedAt: now() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      await noteNews(db, customerIds, now());
      return {};
    },
  );
}
