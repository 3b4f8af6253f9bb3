import { hash, randomBytes } from 'node:crypto';
import type { InstallRequest, Registration } from '@multitool/contract';
import { sql } from 'kysely';
import { selectWallets } from '../credits/wallet-store.ts';
import type { WalletRow } from '../credits/wallet.ts';
import { batched } from '../db/batch.ts';
import type { Database } from '../db/database.ts';
import { PREPARED } from '../db/prepared.ts';

export interface User {
  id: string;
  locale: string;
  /** As it stood when the token was checked, which saves a new job a query. */
  wallet: WalletRow;
}

/** An install id proves nothing, so each registration is a new user with an empty wallet. */
export async function register(
  db: Database,
  install: InstallRequest,
  now: Date,
): Promise<Registration> {
  const token = randomBytes(32).toString('base64url');
  const user = await db
    .with('wallet', (query) =>
      query.insertInto('wallets').values({ updatedAt: now }).returning('id'),
    )
    .insertInto('users')
    .values((eb) => ({
      ...install,
      walletId: eb.selectFrom('wallet').select('id'),
      tokenHash: hash('sha256', token),
      createdAt: now,
    }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return { token, anonUserId: user.id };
}

/** The user whose token this is. */
export const findUser = batched(findUsers);

async function findUsers(db: Database, tokens: readonly string[]): Promise<(User | undefined)[]> {
  const hashes = tokens.map((token) => hash('sha256', token));
  const rows = await selectWallets(db)
    .innerJoin('users', 'users.walletId', 'wallets.id')
    .select(['users.id as userId', 'locale', 'tokenHash'])
    // If PostgreSQL saw how few the hashes are, it would plan the statement anew each time.
    .where('tokenHash', '=', sql<string>`any(array(select unnest(${hashes}::text[])))`)
    .modifyEnd(PREPARED)
    .execute();

  const users = new Map(
    rows.map(({ tokenHash, userId, locale, ...wallet }) => [
      tokenHash,
      { id: userId, locale, wallet },
    ]),
  );
  return hashes.map((tokenHash) => users.get(tokenHash));
}

/**
 * Stops a user from starting jobs, or with `null` lets them again. False if there is no such user.
 * The mark is on the wallet, so that reinstalling and restoring does not shake it off.
 */
export async function setSuspendedAt(
  db: Database,
  userId: string,
  suspendedAt: Date | null,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('wallets')
    .set({ suspendedAt })
    .where('id', '=', db.selectFrom('users').select('walletId').where('id', '=', userId))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
