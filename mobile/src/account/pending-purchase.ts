import { allowsTools, type Account } from '@multitool/contract';
import type { Product } from '../device/store.ts';
import type { Kept } from '../storage/kept-values.ts';

const POLL_EVERY_MS = 5_000;
const POLL_FOR_MS = 60_000;
// A payment that a parent or a bank turns down is never announced, so the wait needs an end.
const WAIT_AT_MOST_MS = 3_600_000;

/** Something that the store has taken, and the server has not confirmed yet. */
export interface PendingPurchase {
  product: Product;
  packsBefore: number;
  startedAt: number;
}

export const PENDING_PURCHASE: Kept<PendingPurchase | null> = {
  key: 'account/purchase',
  initial: null,
};

function hasArrived({ product, packsBefore }: PendingPurchase, account: Account): boolean {
  return 'plan' in product
    ? allowsTools(account.entitlement.status)
    : account.packsBought > packsBefore;
}

export function isSettled(purchase: PendingPurchase, account: Account, now: number): boolean {
  return hasArrived(purchase, account) || now - purchase.startedAt > WAIT_AT_MOST_MS;
}

export function pollInterval(purchase: PendingPurchase | null, now: number): number | false {
  return purchase && now - purchase.startedAt < POLL_FOR_MS ? POLL_EVERY_MS : false;
}
