import { randomUUID } from 'node:crypto';
import { utc } from '@date-fns/utc';
import { PackSize, PaidPlan } from '@multitool/contract';
import { addMonths } from 'date-fns/addMonths';
import * as z from 'zod';
import type { Purchase, Subscription } from '../../../server/src/billing/billing-service.ts';
import { PLAN_MONTHS } from '../../../server/src/credits/plan.ts';
import { AppError } from '../../../server/src/errors.ts';

export const StoreAction = z.discriminatedUnion('action', [
  z.object({ action: z.literal('subscribe'), plan: PaidPlan }),
  z.object({ action: z.literal('buy-pack'), credits: PackSize }),
  z.object({ action: z.enum(['renew', 'grace', 'expire', 'cancel', 'refund-pack', 'restore']) }),
]);
export type StoreAction = z.infer<typeof StoreAction>;

/** Does to one store account's purchases what the store would. */
export function act(purchases: Purchase[], step: StoreAction, buyerId: string, now: Date): void {
  const bought = { id: randomUUID(), buyerId, sandbox: false };
  const latest = purchases.findLast((purchase) => purchase.kind === 'subscription');

  function change(changes: (subscription: Subscription) => Partial<Subscription>) {
    if (!latest) throw new AppError('not_found', 'There is no subscription');
    Object.assign(latest, changes(latest));
  }

  switch (step.action) {
    case 'subscribe': {
      const isSwitch = latest?.status === 'active' && latest.periodEnd > now;
      if (isSwitch && latest.plan === step.plan) {
        latest.willRenew = true;
        break;
      }
      const period = newPeriod(step.plan, now, latest);
      if (latest) latest.status = 'expired';
      purchases.push({ ...bought, ...period, kind: 'subscription', paid: !isSwitch });
      break;
    }
    case 'renew':
      change(({ plan }) => ({ ...newPeriod(plan, now, latest), paid: true }));
      break;
    case 'grace':
      change(() => ({ status: 'grace', periodEnd: now }));
      break;
    case 'expire':
      change(() => ({ status: 'expired', periodEnd: now, willRenew: false }));
      break;
    case 'cancel':
      change(() => ({ willRenew: false }));
      break;
    case 'buy-pack':
      purchases.push({ ...bought, kind: 'pack', credits: step.credits, refunded: false });
      break;
    case 'refund-pack': {
      const packs = purchases.filter((purchase) => purchase.kind === 'pack');
      const pack = packs.findLast(({ refunded }) => !refunded);
      if (!pack) throw new AppError('not_found', 'There is no pack');
      pack.refunded = true;
      break;
    }
    case 'restore':
  }
}

function newPeriod(plan: PaidPlan, now: Date, previous: Subscription | undefined) {
  // It must begin after the last one did, also when a test's clock stands still.
  const last = previous?.periodStart;
  const start = last ? Math.max(now.getTime(), last.getTime()) + 1 : now;
  return {
    plan,
    status: 'active' as const,
    periodStart: new Date(start),
    periodEnd: addMonths(start, PLAN_MONTHS[plan], { in: utc }),
    willRenew: true,
  };
}
