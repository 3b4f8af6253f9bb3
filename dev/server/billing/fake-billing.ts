import { sql, type ColumnType } from 'kysely';
import * as z from 'zod';
import { Purchase, type BillingService } from '../../../server/src/billing/billing-service.ts';
import type { Database } from '../../../server/src/db/database.ts';
import { act, type StoreAction } from './store-actions.ts';

const Purchases = z.array(Purchase);

/** The stand-in for an Apple or Google account. Its purchases belong to one customer at a time. */
interface StoreAccountsTable {
  id: string;
  customerId: string;
  purchases: ColumnType<unknown, undefined, string>;
}

const CREATE_TABLE = sql`
  select pg_advisory_xact_lock(hashtext('dev store'));
  create table if not exists dev_store_accounts (
    id text primary key,
    customer_id uuid not null,
    purchases jsonb not null default '[]'
  );
  create index if not exists dev_store_customers on dev_store_accounts (customer_id);
`;

export interface FakeBilling extends BillingService {
  /** As with RevenueCat, using a store account moves its purchases to the customer who does. */
  perform: (customerId: string, storeAccount: string, step: StoreAction) => Promise<void>;
}

/** A store where everything is free. It keeps its books in the database, to outlast a restart. */
export async function fakeBilling(database: Database, now: () => Date): Promise<FakeBilling> {
  const db = database.$extendTables<{ devStoreAccounts: StoreAccountsTable }>();
  await CREATE_TABLE.execute(db);

  return {
    async readPurchases(customerId) {
      const accounts = await db
        .selectFrom('devStoreAccounts')
        .select('purchases')
        .where('customerId', '=', customerId)
        .execute();
      return accounts.flatMap(({ purchases }) => Purchases.parse(purchases));
    },

    perform: (customerId, id, step) =>
      db.transaction().execute(async (trx) => {
        const account = await trx
          .insertInto('devStoreAccounts')
          .values({ id, customerId })
          .onConflict((conflict) => conflict.column('id').doUpdateSet({ customerId }))
          .returning('purchases')
          .executeTakeFirstOrThrow();
        const purchases = Purchases.parse(account.purchases);
        act(purchases, step, customerId, now());
        await trx
          .updateTable('devStoreAccounts')
          .set({ purchases: JSON.stringify(purchases) })
          .where('id', '=', id)
          .execute();
      }),
  };
}
