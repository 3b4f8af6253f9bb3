export const identity = `
  create table users (
    id uuid primary key default gen_random_uuid(),
    wallet_id uuid not null references wallets,
    token_hash text not null unique,
    install_id uuid not null,
    locale text not null,
    created_at timestamptz not null
  );
  create index on users (wallet_id);
`;
