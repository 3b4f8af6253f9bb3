import { setTimeout as sleep } from 'node:timers/promises';
import * as z from 'zod';
import { syncCustomer } from '../../../server/src/billing/sync.ts';
import { readAccount } from '../../../server/src/credits/account.ts';
import type { App } from '../../../server/src/http/app.ts';
import { authenticated } from '../../../server/src/identity/authenticate.ts';
import type { Services } from '../../../server/src/services.ts';
import type { FakeBilling } from './fake-billing.ts';
import { StoreAction } from './store-actions.ts';

const BillingRequest = StoreAction.and(
  z.object({
    /** By default, each user has one of their own. */
    storeAccount: z
      .string()
      .regex(/^[ -~]{1,200}$/)
      .optional(),
    decline: z.boolean().optional(),
    delaySeconds: z.number().min(0).max(3600).optional(),
  }),
);

export function billingRoute(app: App, services: Services, store: FakeBilling): Promise<void> {
  return authenticated(app, services.db, (scope) => {
    scope.post(
      '/dev/billing',
      { schema: { body: BillingRequest } },
      async ({ user, body, log }) => {
        const answer = async (outcome: 'completed' | 'pending' | 'declined') => ({
          outcome,
          ...(await readAccount(services, user.id)),
        });
        async function complete() {
          await store.perform(user.id, body.storeAccount ?? user.id, body);
          await syncCustomer(services, user.id);
        }

        if (body.decline) return answer('declined');
        if (body.delaySeconds) {
          sleep(body.delaySeconds * 1000, undefined, { ref: false })
            .then(complete)
            .catch((error: unknown) => log.error({ err: error }, 'delayed purchase failed'));
          return answer('pending');
        }
        await complete();
        return answer('completed');
      },
    );
  });
}
