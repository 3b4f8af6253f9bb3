import { sql, type RawBuilder } from 'kysely';
import { toRecords } from '../db/batch.ts';
import type { Wallet } from './wallet.ts';

/**
 * A `with` clause that saves wallets and their new entries. `saved` holds the `place` of each one
 * that it saved. It leaves out a wallet that has changed since it was read or that another
 * transaction has locked, and of a wallet that is listed twice it saves one copy.
 */
export function savingWallets(wallets: Wallet[]): RawBuilder<unknown> {
  return sql`
    with changed as (
      select * from json_to_recordset(${toRecords(wallets)}) as wallet (
        place integer, id uuid, version xid, now timestamptz, "newEntries" json,
        plan text, status text, "periodStart" timestamptz, "periodEnd" timestamptz,
        "willRenew" boolean, sandbox boolean, "allowanceId" uuid, "grantedFor" timestamptz,
        "allowanceRemaining" integer, "allowanceWithheld" integer,
        "packRemaining" integer, "packDebt" integer,
        tallies jsonb, "suspendedAt" timestamptz, "updatedAt" timestamptz
      )
    ), unlocked as (
      select id from wallets where id = any(array(select id from changed))
      for no key update skip locked
    ), saved as (
      update wallets set
        plan = changed.plan,
        status = changed.status,
        period_start = changed."periodStart",
        period_end = changed."periodEnd",
        will_renew = changed."willRenew",
        sandbox = changed.sandbox,
        allowance_id = changed."allowanceId",
        granted_for = changed."grantedFor",
        allowance_remaining = changed."allowanceRemaining",
        allowance_withheld = changed."allowanceWithheld",
        pack_remaining = changed."packRemaining",
        pack_debt = changed."packDebt",
        tallies = changed.tallies,
        suspended_at = changed."suspendedAt",
        updated_at = changed."updatedAt"
      from changed
      where wallets.id = changed.id and wallets.xmin = changed.version
        and wallets.id = any(array(select id from unlocked))
      returning changed.place, changed.id, changed.now, changed."newEntries"
    ), entries as (
      insert into ledger (wallet_id, type, amount, tool, job_id, at)
      select saved.id, entry.*, saved.now
      from saved, json_to_recordset(saved."newEntries")
        as entry (type text, amount integer, tool text, "jobId" uuid)
    )`;
}
