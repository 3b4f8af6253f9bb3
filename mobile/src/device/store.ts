import type { PackSize, PaidPlan } from '@multitool/contract';

export interface PlanPrice {
  /** What is billed, written by the store in the user's currency. */
  billed: string;
  perMonth: string;
  amount: number;
}

export interface Prices {
  plans: Record<PaidPlan, PlanPrice>;
  packs: Record<PackSize, string>;
}

export type Product = { plan: PaidPlan } | { pack: PackSize };

/** `pending` waits for someone else, such as a parent or a bank. `owned` was bought before. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'owned' | 'canceled' | 'declined';

/** The App Store or Google Play. What it says grants nothing: only the server does. */
export interface Store {
  /** Lets the store hand over any purchase that completed while the app was closed. */
  connect: (anonUserId: string) => Promise<void>;
  prices: (anonUserId: string) => Promise<Prices>;
  buy: (anonUserId: string, product: Product) => Promise<PurchaseOutcome>;
  restore: (anonUserId: string) => Promise<void>;
  manageSubscription: () => Promise<void>;
}
