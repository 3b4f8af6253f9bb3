import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';
import { preparingPool } from './prepared.ts';
import type { BillingTables } from './tables/billing.ts';
import type { CreditTables } from './tables/credits.ts';
import type { IdentityTables } from './tables/identity.ts';
import type { JobTables } from './tables/jobs.ts';
import type { MediaTables } from './tables/media.ts';
import type { ReportTables } from './tables/reports.ts';

interface Schema
  extends CreditTables, IdentityTables, BillingTables, JobTables, MediaTables, ReportTables {}

export type Database = Kysely<Schema>;
export type Trx = Transaction<Schema>;

export function openDatabase(url: string, poolSize = 10): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: 20_000,
    // A machine that vanishes inside a transaction would otherwise keep a wallet locked for hours.
    idle_in_transaction_session_timeout: 20_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // A cut connection fails its query, and the pool replaces it. The event that comes with it
  // needs no more than a listener, without which it would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  return new Kysely<Schema>({
    dialect: new PostgresDialect({ pool: preparingPool(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
