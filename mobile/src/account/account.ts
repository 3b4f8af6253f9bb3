import { allowsTools, type Account, type LedgerEntry } from '@multitool/contract';
import type { QueryClient } from '@tanstack/react-query';
import type { Kept, KeptValues } from '../storage/kept-values.ts';
import { isSettled, PENDING_PURCHASE } from './pending-purchase.ts';

export const SERVER_QUERIES = 'server';
export const ACCOUNT_QUERY = [SERVER_QUERIES, 'account'];

// Copies of what the server last said, to show at launch and offline.
export const ACCOUNT: Kept<Account | null> = { key: 'account/state', initial: null };
export const RECENT_LEDGER: Kept<LedgerEntry[]> = { key: 'account/ledger', initial: [] };

/** This phone had a plan under an identity that it has lost. */
export const RESTORE_SUGGESTED: Kept<boolean> = { key: 'account/restore', initial: false };

export function isSubscribed(account: Account | null): boolean {
  return account !== null && allowsTools(account.entitlement.status);
}

export async function keepAccount(values: KeptValues, account: Account): Promise<Account> {
  const pending = values.get(PENDING_PURCHASE);
  const writes = [values.set(ACCOUNT, account)];
  if (pending && isSettled(pending, account, Date.now()))
    writes.push(values.set(PENDING_PURCHASE, null));
  if (isSubscribed(account)) writes.push(values.set(RESTORE_SUGGESTED, false));
  // These are copies, so a full disk must not make the server look unreachable.
  await Promise.allSettled(writes);
  return account;
}

/** A new identity has no credits, whatever the one before it had. */
export async function startNewAccount(values: KeptValues): Promise<void> {
  const hadPlan = isSubscribed(values.get(ACCOUNT)) || values.get(RESTORE_SUGGESTED);
  await values.reset('account/');
  await values.set(RESTORE_SUGGESTED, hadPlan);
}

/** Reads the balance and the ledger again. */
export function refreshAccount(queries: QueryClient): void {
  void queries.invalidateQueries({ queryKey: [SERVER_QUERIES] });
}

/** Settles once the kept account is up to date, or the backend has failed to answer. */
export function awaitFreshAccount(queries: QueryClient): Promise<void> {
  return queries.refetchQueries({ queryKey: ACCOUNT_QUERY });
}
