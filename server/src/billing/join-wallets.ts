import { sql } from 'kysely';
import { mergeWallet } from '../credits/merge.ts';
import { lockWalletById } from '../credits/wallet-store.ts';
import type { Wallet } from '../credits/wallet.ts';
import type { Trx } from '../db/database.ts';
import type { Purchase } from './billing-service.ts';
import { ourIds } from './customers.ts';

/**
 * Restore. When the provider shows that a customer holds a purchase from another wallet, the two
 * become one, which all their users share. Returns that wallet, locked.
 */
export async function joinWallets(
  trx: Trx,
  customerId: string,
  purchases: Purchase[],
  now: Date,
): Promise<Wallet> {
  const { walletId: ownId } = await trx
    .selectFrom('customers')
    .select('walletId')
    .where('id', '=', customerId)
    .executeTakeFirstOrThrow();
  const otherIds = (await walletsBehind(trx, purchases)).filter((id) => id !== ownId);

  // The newcomer's wallet is the one to go, since it has the shorter ledger to move.
  const [keptId, ...mergedIds] = [...otherIds, ownId];
  const kept = await lockWalletById(trx, keptId, now);
  for (const id of mergedIds) await absorb(trx, kept, await lockWalletById(trx, id, now));
  return kept;
}

async function walletsBehind(trx: Trx, purchases: Purchase[]): Promise<string[]> {
  const purchaseIds = purchases.map(({ id }) => id);
  const buyerIds = ourIds(purchases.map(({ buyerId }) => buyerId));
  const walletsOf = (table: 'purchases' | 'customers', ids: string[]) =>
    trx
      .selectFrom(table)
      .select('walletId')
      .where((eb) => eb('id', '=', eb.fn.any(eb.val(ids))));
  const rows = await walletsOf('purchases', purchaseIds)
    .union(walletsOf('customers', buyerIds))
    .execute();
  return rows.map(({ walletId }) => walletId);
}

async function absorb(trx: Trx, kept: Wallet, merged: Wallet): Promise<void> {
  mergeWallet(kept, merged);
  // A running job's allowance lives on in the kept wallet, so its refund must not expire.
  await trx
    .updateTable('jobs')
    .set({ reservation: sql`reservation || ${{ allowanceId: kept.allowanceId }}` })
    .where('finishedAt', 'is', null)
    .where(sql`reservation ->> 'allowanceId'`, '=', merged.allowanceId)
    .execute();
  for (const table of ['users', 'customers', 'purchases', 'ledger'] as const) {
    await trx
      .updateTable(table)
      .set({ walletId: kept.id })
      .where('walletId', '=', merged.id)
      .execute();
  }
  await trx.deleteFrom('wallets').where('id', '=', merged.id).execute();
}
