import { sql } from 'kysely';
import { saveWallet } from '../credits/wallet-store.ts';
import { countUp, windowEnd } from '../db/counters.ts';
import type { Trx } from '../db/database.ts';
import type { Services } from '../services.ts';
import { applyPurchases } from './apply-purchases.ts';
import { Purchase } from './billing-service.ts';
import { beginDueRead, beginRead, finishRead, noteNews, type Read } from './customers.ts';
import { joinWallets } from './join-wallets.ts';

// With a sweep a second, this leaves part of the provider's rate limit for purchases and Restore.
const READS_PER_SWEEP = 3;

/** Reads a customer from the provider now. If that fails, nothing changes, and a sweep tries again. */
export async function syncCustomer(services: Services, customerId: string): Promise<void> {
  await noteNews(services.db, [customerId], services.now());
  const read = await beginRead(services.db, customerId, services.now());
  if (read) await sync(services, read);
}

export async function syncDueCustomers(services: Services): Promise<void> {
  if (!(await takeTurn(services))) return;
  for (let count = 0; count < READS_PER_SWEEP; count++) {
    const read = await beginDueRead(services.db, services.now());
    if (!read) return;
    await sync(services, read);
  }
}

/** False if another instance has already swept this second. */
async function takeTurn({ db, limits, now }: Services): Promise<boolean> {
  const { max, windowMs } = limits.billingSweeps;
  const resetsAt = windowEnd(now(), windowMs);
  return (await countUp(db, { name: 'billingSweeps', amount: 1, resetsAt })) <= max;
}

async function sync({ db, billing, now }: Services, read: Read): Promise<void> {
  const purchases = await billing.readPurchases(read.customerId);

  await db.transaction().execute(async (trx) => {
    // One at a time, so that a purchase on its way between two customers cannot reach two wallets.
    await sql`select pg_advisory_xact_lock(hashtext('billing sync'))`.execute(trx);
    const wallet = await joinWallets(trx, read.customerId, purchases, now());
    const rows = await trx
      .selectFrom('purchases')
      .selectAll()
      .where('walletId', '=', wallet.id)
      .execute();

    // A read that began after this one may have finished first.
    const readSince = new Set(
      rows.filter((row) => row.readNumber > read.number).map(({ id }) => id),
    );
    const fresh = purchases.filter(({ id }) => !readSince.has(id));
    const known = rows.map(({ state }) => Purchase.parse(state));
    applyPurchases(wallet, known, fresh);

    await saveWallet(trx, wallet);
    await savePurchases(trx, wallet.id, fresh, read);
    await finishRead(trx, read, wallet);
  });
}

async function savePurchases(trx: Trx, walletId: string, purchases: Purchase[], read: Read) {
  if (purchases.length === 0) return;
  await trx
    .insertInto('purchases')
    .values(purchases.map((state) => ({ id: state.id, walletId, state, readNumber: read.number })))
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((eb) => ({ state: eb.ref('excluded.state'), readNumber: read.number })),
    )
    .execute();
}
