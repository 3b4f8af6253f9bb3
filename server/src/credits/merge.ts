import { allowsTools } from '@multitool/contract';
import { collectPackDebt } from './packs.ts';
import { currentStatus, isGranted } from './plan.ts';
import { addToTally, tally } from './tallies.ts';
import type { Wallet } from './wallet.ts';

/** Moves all that one wallet holds and owes into another. The caller moves the saved ledger too. */
export function mergeWallet(kept: Wallet, merged: Wallet): void {
  kept.allowanceRemaining += merged.allowanceRemaining;
  kept.packRemaining += merged.packRemaining;
  kept.packDebt += merged.packDebt;
  kept.newEntries.push(...merged.newEntries);
  kept.allowanceId ??= merged.allowanceId;
  kept.suspendedAt ??= merged.suspendedAt;
  kept.updatedAt = kept.now;

  if (merged.grantedFor && !isGranted(kept, merged.grantedFor)) {
    kept.grantedFor = merged.grantedFor;
    kept.allowanceWithheld = merged.allowanceWithheld;
  }
  // What one plan lost by lapsing must not come back because the other is in force.
  if ([kept, merged].map(currentStatus).some(allowsTools)) kept.allowanceWithheld = 0;

  for (const name of ['refunds', 'outlines', 'sandbox'] as const) {
    addToTally(kept, name, tally(merged, name));
  }
  collectPackDebt(kept);
}
