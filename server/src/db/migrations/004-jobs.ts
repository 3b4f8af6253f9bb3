// No index holds a column that a running job rewrites each second, so those writes stay cheap.
// Unfinished jobs are indexed by id, as the planner picks that small index to update one of them.
// Content is json, not jsonb, which refuses NUL and half of a surrogate pair.
export const jobs = `
  create table jobs (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    tool text not null,
    status text not null,
    stage text,
    cost_credits integer not null,
    refunded_credits integer not null default 0,
    reservation jsonb not null,
    language text not null,
    input json,
    output json,
    cut_off boolean not null default false,
    error_code text,
    cancel_requested boolean not null default false,
    lease_expires_at timestamptz,
    deadline_at timestamptz,
    created_at timestamptz not null,
    finished_at timestamptz,
    output_expires_at timestamptz
  ) with (fillfactor = 80);
  create index on jobs (user_id);
  create index on jobs (id) where finished_at is null;
  create index on jobs (output_expires_at) where output_expires_at is not null;

  create table operations (
    id text primary key,
    job_id uuid references jobs on delete set null,
    discard_after timestamptz not null
  );
  create index on operations (job_id);
`;
