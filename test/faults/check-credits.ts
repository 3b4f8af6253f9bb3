import { COSTS, LiveTool } from '@multitool/contract';
import { sql } from 'kysely';

const entriesOf = (type) => sql`
  select job_id as id, count(*) as entries, abs(sum(amount)) as credits
  from ledger where type = ${type} group by job_id`;

// A call is charged a minute at a time, and only its last charge can come back.
const IS_CALL = sql`tool = any(${LiveTool.options})`;
const ONE_CHARGE = sql`case when ${IS_CALL} then ${COSTS.livePerMinute} else cost_credits end`;

/** Each rule is a query for the rows that break it. */
const rules = (idsWithOutput) => ({
  'every job, and every minute of a call, was charged once, and nothing else was': sql`
    select id, cost_credits, entries, credits
    from jobs full join (${entriesOf('spend')}) as spent using (id)
    where credits is distinct from cost_credits or credits <> entries * ${ONE_CHARGE}`,

  'no call was charged for a minute that it did not reach': sql`
    select id, cost_credits, created_at, finished_at from jobs
    where ${IS_CALL}
      and finished_at < created_at + (cost_credits / ${ONE_CHARGE} - 1) * interval '1 minute'`,

  'every failure was refunded once, and no success was': sql`
    select id, status, cost_credits, refunded_credits, entries, credits
    from jobs full join (${entriesOf('refund')}) as refunded using (id)
    where entries > 1
      or coalesce(credits, 0) is distinct from refunded_credits
      or status = 'failed' and refunded_credits <> ${ONE_CHARGE}
      or status = 'succeeded' and refunded_credits <> 0`,

  'a cancel was refunded only before any output': sql`
    select id, cost_credits, refunded_credits from jobs
    where status = 'canceled'
      and refunded_credits <> case when id = any(${idsWithOutput}) then 0 else ${ONE_CHARGE} end`,

  'no balance is negative, or ever was': sql`
    select wallet_id from (
      select wallet_id, sum(amount) over (partition by wallet_id order by id) as balance from ledger
    ) as history where balance < 0
    union select id from wallets where allowance_remaining < 0 or pack_remaining < 0`,

  'every ledger sums to its balance': sql`
    select id, allowance_remaining, pack_remaining from wallets
    where allowance_remaining + pack_remaining
      <> (select coalesce(sum(amount), 0) from ledger where wallet_id = wallets.id)`,

  'every plan and pack was granted once': sql`
    select wallet_id from users join dev_store_accounts as store on customer_id = users.id
    where jsonb_array_length(store.purchases) <> (
      select count(*) from ledger where wallet_id = users.wallet_id and type in ('grant', 'pack')
    )`,
});

export async function checkCredits(db, journal) {
  // The rows cannot say, since a receipt erases the output.
  const idsWithOutput = journal.all('seen').flatMap(({ id, hasOutput }) => (hasOutput ? id : []));
  const breaches = {};
  for (const [rule, query] of Object.entries(rules(idsWithOutput))) {
    breaches[rule] = (await query.execute(db)).rows;
  }
  return breaches;
}
