import { PaidPlan } from '@multitool/contract';
import * as z from 'zod';

const Bought = z.object({
  /** Stays the same through renewals, and when the purchase moves to another customer. */
  id: z.string(),
  /** The customer who first bought it. */
  buyerId: z.string(),
  sandbox: z.boolean(),
});

const Subscription = Bought.extend({
  kind: z.literal('subscription'),
  plan: PaidPlan,
  /** A refunded subscription is an expired one. */
  status: z.enum(['active', 'grace', 'expired']),
  /** Null in a grace that the provider shows without the paid period before it. */
  periodStart: z.coerce.date().nullable(),
  /** Grace runs from here. */
  periodEnd: z.coerce.date(),
  willRenew: z.boolean(),
  /** False until money has been taken for it, as when it replaces another in mid-period. */
  paid: z.boolean(),
});
export type Subscription = z.infer<typeof Subscription>;

const Pack = Bought.extend({ kind: z.literal('pack'), credits: z.int(), refunded: z.boolean() });
export type Pack = z.infer<typeof Pack>;

export const Purchase = z.discriminatedUnion('kind', [Subscription, Pack]);
export type Purchase = z.infer<typeof Purchase>;

/** Only a reason to read these customers again. Nothing is granted on an event's word. */
interface BillingEvent {
  id: string;
  type: string;
  customerIds: string[];
}

export interface Webhook {
  isGenuine: (authorization: string) => boolean;
  readEvent: (body: unknown) => BillingEvent;
}

/** The payment provider. A customer's id is a user's `anonUserId`. */
export interface BillingService {
  /** All that the customer holds, as it stands now. It throws rather than return a part. */
  readPurchases: (customerId: string) => Promise<Purchase[]>;
  webhook?: Webhook;
}
