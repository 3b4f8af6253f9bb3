// A deleted user's rows stay, without an owner, until the sweep has taken their files.
export const media = `
  create table files (
    id uuid primary key default gen_random_uuid(),
    user_id uuid references users on delete set null,
    purpose text not null,
    job_id uuid,
    name text,
    mime_type text not null,
    size integer not null,
    duration_seconds double precision,
    kept boolean not null default false,
    expires_at timestamptz
  );
  create index on files (user_id);
  create index on files (job_id) where job_id is not null;
  create index on files (expires_at);
`;
