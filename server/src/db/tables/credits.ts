import type { Entitlement, LedgerEntry, Tool } from '@multitool/contract';
import type { Generated, GeneratedAlways } from 'kysely';

export type TallyName = 'jobs' | 'refunds' | 'outlines' | 'sandbox';

/** A plan, its credits and its ledger. Restore lets several users share one. */
export interface WalletsTable {
  id: Generated<string>;
  plan: Generated<Entitlement['plan']>;
  /** As the billing provider last gave it. `currentStatus` adds what time has changed. */
  status: Generated<Entitlement['status']>;
  periodStart: Date | null;
  periodEnd: Date | null;
  willRenew: Generated<boolean>;
  /** Holds credits from test purchases, for which nobody paid. */
  sandbox: Generated<boolean>;
  /** New with each grant, so that a refund can tell whether its allowance is still the current one. */
  allowanceId: string | null;
  /** The start of the latest month that has had its grant. */
  grantedFor: Date | null;
  allowanceRemaining: Generated<number>;
  /** What a lapse took from this month's allowance, in case the same month comes back into force. */
  allowanceWithheld: Generated<number>;
  packRemaining: Generated<number>;
  /** Credits of a refunded pack that had already been spent. */
  packDebt: Generated<number>;
  tallies: Generated<Partial<Record<TallyName, { count: number; resetsAt: number }>>>;
  suspendedAt: Date | null;
  updatedAt: Date;
}

interface LedgerTable {
  id: GeneratedAlways<string>;
  walletId: string;
  type: LedgerEntry['type'];
  amount: number;
  tool: Tool | null;
  jobId: string | null;
  at: Date;
}

export interface CreditTables {
  wallets: WalletsTable;
  ledger: LedgerTable;
  counters: { key: string; count: number; resetsAt: Date };
}
