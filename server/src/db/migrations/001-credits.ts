export const credits = `
  create table wallets (
    id uuid primary key default gen_random_uuid(),
    plan text not null default 'none',
    status text not null default 'inactive',
    period_start timestamptz,
    period_end timestamptz,
    will_renew boolean not null default false,
    sandbox boolean not null default false,
    allowance_id uuid,
    granted_for timestamptz,
    allowance_remaining integer not null default 0 check (allowance_remaining >= 0),
    allowance_withheld integer not null default 0 check (allowance_withheld >= 0),
    pack_remaining integer not null default 0 check (pack_remaining >= 0),
    pack_debt integer not null default 0 check (pack_debt >= 0),
    tallies jsonb not null default '{}',
    suspended_at timestamptz,
    updated_at timestamptz not null
  ) with (fillfactor = 80);

  create table ledger (
    id bigint generated always as identity,
    wallet_id uuid not null references wallets,
    type text not null,
    amount integer not null check (amount <> 0),
    tool text,
    job_id uuid,
    at timestamptz not null,
    primary key (wallet_id, id)
  );

  create table counters (
    key text primary key,
    count integer not null,
    resets_at timestamptz not null
  );
`;
