export const billing = `
  create sequence billing_reads as integer;

  create table customers (
    id uuid primary key,
    wallet_id uuid not null references wallets,
    news_at timestamptz not null,
    sync_due_at timestamptz not null,
    read_number integer
  );
  create index on customers (wallet_id);
  create index on customers (sync_due_at);

  create table purchases (
    id text primary key,
    wallet_id uuid not null references wallets,
    state jsonb not null,
    read_number integer not null
  );
  create index on purchases (wallet_id);

  create table billing_events (
    id text primary key,
    type text not null,
    customer_ids uuid[] not null,
    received_at timestamptz not null
  );
`;
