// A report outlives its job, so job_id is no foreign key.
export const reports = `
  create table reports (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    job_id uuid not null,
    tool text,
    reason text not null,
    comment text,
    content text,
    file_id uuid references files on delete set null,
    created_at timestamptz not null,
    resolved_at timestamptz
  );
  create index on reports (user_id);
  create index on reports (file_id) where file_id is not null;
  create index on reports (created_at) where resolved_at is null;
`;
