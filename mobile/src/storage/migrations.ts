/** Version n of the database is the first n of these. A released one is never edited. */
export const MIGRATIONS = [
  `
  CREATE TABLE keptValues (key TEXT PRIMARY KEY, value TEXT NOT NULL);

  CREATE TABLE items (
    id TEXT PRIMARY KEY,
    tool TEXT NOT NULL,
    title TEXT NOT NULL,
    preview TEXT NOT NULL,
    thumbnailPath TEXT,
    jobId TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    content TEXT NOT NULL
  );
  CREATE INDEX itemsByTime ON items (updatedAt, id, tool);
  CREATE INDEX itemsByTool ON items (tool);

  CREATE TABLE searchTexts (
    itemId TEXT NOT NULL REFERENCES items ON DELETE CASCADE,
    part TEXT NOT NULL,
    sketch TEXT NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (itemId, part)
  );

  CREATE TABLE jobs (
    id TEXT PRIMARY KEY,
    itemId TEXT NOT NULL,
    tool TEXT NOT NULL,
    screen TEXT,
    createdAt TEXT NOT NULL,
    accepted INTEGER NOT NULL DEFAULT 0,
    cancelRequested INTEGER NOT NULL DEFAULT 0,
    seenAt TEXT,
    result TEXT,
    input TEXT NOT NULL,
    request TEXT
  );
  CREATE INDEX jobsByItem ON jobs (itemId);
  CREATE INDEX jobsByScreen ON jobs (screen);
  CREATE INDEX pendingJobs ON jobs (createdAt) WHERE result IS NULL;
  CREATE INDEX unseenJobs ON jobs (createdAt) WHERE seenAt IS NULL AND screen IS NOT NULL;

  CREATE TABLE receipts (jobId TEXT PRIMARY KEY, abandoned INTEGER NOT NULL);

  CREATE TABLE reports (
    id TEXT PRIMARY KEY,
    itemId TEXT NOT NULL,
    jobId TEXT NOT NULL UNIQUE,
    reason TEXT NOT NULL,
    comment TEXT NOT NULL,
    content TEXT NOT NULL,
    mediaPath TEXT,
    status TEXT NOT NULL DEFAULT 'pending',
    sentAt TEXT
  );
  CREATE INDEX reportsByItem ON reports (itemId)
  `,
];
