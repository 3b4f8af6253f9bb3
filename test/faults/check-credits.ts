import { sql } from 'kysely';

const entriesOf = (type) => sql`
  select job_id as id, count(*) as entries, abs(sum(amount)) as credits
  from ledger where type = ${type} group by job_id`;

/** Each rule is a query for the rows that break it. */
const RULES = {
  'every job was charged once, and nothing else was': sql`
    select id, cost_credits, entries, credits
    from jobs full join (${entriesOf('spend')}) as spent using (id)
    where entries is distinct from 1 or credits is distinct from cost_credits`,

  'every failure was refunded once, and no success was': sql`
    select id, status, cost_credits, refunded_credits, entries, credits
    from jobs full join (${entriesOf('refund')}) as refunded using (id)
    where entries > 1
      or coalesce(credits, 0) is distinct from refunded_credits
      or status = 'failed' and refunded_credits <> cost_credits
      or status = 'succeeded' and refunded_credits <> 0`,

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
};

export async function checkCredits(db, journal) {
  const breaches = {};
  for (const [rule, query] of Object.entries(RULES))
    breaches[rule] = (await query.execute(db)).rows;
  return {
    ...breaches,
    'a cancel was refunded only before any output': journal
      .all('seen')
      .filter(({ status }) => status === 'canceled')
      .filter((job) => job.refundedCredits !== (job.hasOutput ? 0 : job.costCredits)),
  };
}
