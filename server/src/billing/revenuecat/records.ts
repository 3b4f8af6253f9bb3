import { utc } from '@date-fns/utc';
import { PACK_PRODUCTS, PACK_SIZES, PaidPlan, PLAN_PRODUCTS } from '@multitool/contract';
import { addMonths } from 'date-fns/addMonths';
import { differenceInDays } from 'date-fns/differenceInDays';
import { min } from 'date-fns/min';
import * as z from 'zod';
import { PLAN_MONTHS } from '../../credits/plan.ts';
import type { Pack, Subscription } from '../billing-service.ts';

const Sale = z.object({
  original_customer_id: z.string(),
  /** RevenueCat's own id. Null for access that was given in its dashboard. */
  product_id: z.string().nullable(),
  environment: z.string(),
});

export const SubscriptionRecord = Sale.extend({
  id: z.string(),
  current_period_starts_at: z.number(),
  current_period_ends_at: z.number().nullable(),
  gives_access: z.boolean(),
  status: z.string(),
  auto_renewal_status: z.string(),
  total_revenue_in_usd: z.object({ gross: z.number() }),
});

export const PurchaseRecord = Sale.extend({
  store: z.string(),
  // The specification says a string, and its example is a number.
  store_purchase_identifier: z.union([z.string(), z.number()]),
  quantity: z.int(),
  status: z.string(),
});

export const ProductRecord = z.object({
  // Google Play adds the base plan, as in `plan_monthly:base`.
  store_identifier: z.string().overwrite((id) => id.replace(/:.*/, '')),
});

const RENEWING = ['will_renew', 'will_change_product', 'has_already_renewed'];
// In whole days: a February that loses an hour to a change of the clocks.
const SHORTEST_PAID_DAYS = 27;

/** Undefined for a product that is not one of our plans, and while the first payment is pending. */
export function subscriptionOf(
  record: z.infer<typeof SubscriptionRecord>,
  storeProduct: string | undefined,
): Subscription | undefined {
  const plan = PaidPlan.options.find((name) => PLAN_PRODUCTS[name] === storeProduct);
  if (!plan || (record.status === 'incomplete' && !record.gives_access)) return undefined;

  const isInGrace = record.status === 'in_grace_period';
  const statusWithAccess = isInGrace ? 'grace' : 'active';
  const periodStart = new Date(record.current_period_starts_at);
  const periodEnd = new Date(record.current_period_ends_at ?? periodStart);
  return {
    ...saleOf(record),
    ...(isInGrace ? withoutGrace(plan, periodStart, periodEnd) : { periodStart, periodEnd }),
    kind: 'subscription',
    id: record.id,
    plan,
    status: record.gives_access ? statusWithAccess : 'expired',
    willRenew: RENEWING.includes(record.auto_renewal_status),
    paid: record.total_revenue_in_usd.gross > 0,
  };
}

/** The part that was paid for. A store's grace either lengthens it, or is shown in its place. */
function withoutGrace(plan: PaidPlan, start: Date, end: Date) {
  const isAllGrace = differenceInDays(end, start) < SHORTEST_PAID_DAYS;
  if (isAllGrace) return { periodStart: null, periodEnd: start };
  const paidUntil = addMonths(start, PLAN_MONTHS[plan], { in: utc });
  return { periodStart: start, periodEnd: min([end, paidUntil]) };
}

/** Undefined for a product that is not one of our packs. */
export function packOf(
  record: z.infer<typeof PurchaseRecord>,
  storeProduct: string | undefined,
): Pack | undefined {
  const size = PACK_SIZES.find((credits) => PACK_PRODUCTS[credits] === storeProduct);
  if (!size) return undefined;
  return {
    ...saleOf(record),
    kind: 'pack',
    id: `${record.environment}:${record.store}:${record.store_purchase_identifier}`,
    credits: size * record.quantity,
    refunded: record.status !== 'owned',
  };
}

function saleOf(record: z.infer<typeof Sale>) {
  return { buyerId: record.original_customer_id, sandbox: record.environment !== 'production' };
}
