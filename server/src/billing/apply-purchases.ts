import { settleAllowance } from '../credits/allowance.ts';
import { addPack, removePack } from '../credits/packs.ts';
import { currentStatus, isGranted } from '../credits/plan.ts';
import type { Wallet } from '../credits/wallet.ts';
import type { Purchase, Subscription } from './billing-service.ts';

/**
 * Brings a wallet into line with purchases that were just read, given those it already knew.
 * A known purchase that was not read has only moved to another customer, so it still counts.
 */
export function applyPurchases(wallet: Wallet, known: Purchase[], read: Purchase[]): void {
  const byId = new Map(known.map((purchase) => [purchase.id, purchase]));
  for (const purchase of read) {
    const gained = packCredits(purchase) - packCredits(byId.get(purchase.id));
    if (gained > 0) addPack(wallet, gained);
    if (gained < 0) removePack(wallet, -gained);
    byId.set(purchase.id, purchase);
  }

  const purchases = [...byId.values()];
  const subscription = bestSubscription(purchases, wallet.now);
  if (subscription) follow(wallet, subscription);

  const hasTestPack = purchases.some((purchase) => purchase.sandbox && packCredits(purchase) > 0);
  wallet.sandbox = subscription?.sandbox === true || (hasTestPack && wallet.packRemaining > 0);
}

function packCredits(purchase: Purchase | undefined): number {
  return purchase?.kind === 'pack' && !purchase.refunded ? purchase.credits : 0;
}

/** The one that gives the most access, and of those the latest. */
function bestSubscription(purchases: Purchase[], now: Date): Subscription | undefined {
  const access = (subscription: Subscription) =>
    ['expired', 'grace', 'active'].indexOf(currentStatus({ ...subscription, now }));
  const start = ({ periodStart, periodEnd }: Subscription) => (periodStart ?? periodEnd).getTime();
  return purchases
    .filter((purchase) => purchase.kind === 'subscription')
    .sort((a, b) => access(a) - access(b) || start(a) - start(b))
    .at(-1);
}

function follow(wallet: Wallet, subscription: Subscription): void {
  const { plan, status, periodStart, periodEnd, willRenew, paid } = subscription;
  if (periodStart && !paid) skipEarlyGrant(wallet, periodStart);
  Object.assign(wallet, { plan, status, periodStart, periodEnd, willRenew });
  settleAllowance(wallet);
}

/** Changing plan, or canceling and subscribing again, must not refill the allowance for free. */
function skipEarlyGrant(wallet: Wallet, periodStart: Date): void {
  const cutsPeriodShort = wallet.periodEnd !== null && periodStart < wallet.periodEnd;
  if (cutsPeriodShort && !isGranted(wallet, periodStart)) wallet.grantedFor = periodStart;
}
