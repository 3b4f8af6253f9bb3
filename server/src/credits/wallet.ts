import type { LedgerEntry, Tool } from '@multitool/contract';
import type { Selectable } from 'kysely';
import type { WalletsTable } from '../db/tables/credits.ts';

export interface WalletRow extends Selectable<WalletsTable> {
  /** PostgreSQL's `xmin`, which changes with every write to the row. */
  version: string;
}

/** A wallet in memory at one moment. The rules change it, and it is then saved as a whole. */
export interface Wallet extends WalletRow {
  now: Date;
  newEntries: Omit<LedgerEntry, 'id' | 'at'>[];
}

export interface PaidJob {
  id: string;
  tool: Tool;
}

/** Changes the balance and the ledger together, so that the one always sums to the other. */
export function record(
  wallet: Wallet,
  type: LedgerEntry['type'],
  { allowance = 0, pack = 0 }: { allowance?: number; pack?: number },
  job?: PaidJob,
): void {
  if (allowance + pack === 0) return;
  wallet.allowanceRemaining += allowance;
  wallet.packRemaining += pack;
  wallet.updatedAt = wallet.now;
  wallet.newEntries.push({
    type,
    amount: allowance + pack,
    tool: job?.tool ?? null,
    jobId: job?.id ?? null,
  });
}
