import type { JobRequest, JobTool } from '@multitool/contract';
import type { Sql } from '../storage/database.ts';
import type { JobResult, LocalJob } from './local-job.ts';

type JsonColumn = 'input' | 'request' | 'result';
type JobRow = Omit<LocalJob, JsonColumn> & Record<JsonColumn, string | null>;

function fromRow<Name extends JobTool>(row: JobRow): LocalJob<Name> {
  const parse = (json: string | null): unknown => JSON.parse(json ?? 'null');
  const job = {
    ...row,
    input: parse(row.input),
    request: parse(row.request),
    result: parse(row.result),
  };
  return job as LocalJob<Name>;
}

export async function insertJob(
  sql: Sql,
  job: Pick<LocalJob, 'id' | 'itemId' | 'tool' | 'screen' | 'input'>,
): Promise<void> {
  await sql`
    INSERT INTO jobs (id, itemId, tool, screen, createdAt, input)
    VALUES (${job.id}, ${job.itemId}, ${job.tool}, ${job.screen},
      ${new Date().toISOString()}, ${JSON.stringify(job.input)})`;
}

/** The caller names the tool, if it knows it. */
export async function getJob<Name extends JobTool>(
  sql: Sql,
  id: string,
): Promise<LocalJob<Name> | null> {
  const [row] = await sql<JobRow>`SELECT * FROM jobs WHERE id = ${id}`;
  return row ? fromRow<Name>(row) : null;
}

/** An item's jobs of the given tools, oldest first. */
export async function jobsOfItem<Name extends JobTool>(
  sql: Sql,
  itemId: string,
  tools: Name[],
): Promise<LocalJob<Name>[]> {
  const rows = await sql<JobRow>`
    SELECT * FROM jobs
    WHERE itemId = ${itemId} AND tool IN (SELECT value FROM json_each(${JSON.stringify(tools)}))
    ORDER BY rowid`;
  return rows.map(fromRow<Name>);
}

export async function latestJobOnScreen<Name extends JobTool>(
  sql: Sql,
  screen: string,
  tool: Name,
): Promise<LocalJob<Name> | null> {
  const [row] = await sql<JobRow>`
    SELECT * FROM jobs WHERE screen = ${screen} AND tool = ${tool} ORDER BY rowid DESC LIMIT 1`;
  return row ? fromRow<Name>(row) : null;
}

export async function pendingJobIds(sql: Sql): Promise<string[]> {
  const rows = await sql<JobRow>`SELECT id FROM jobs WHERE result IS NULL ORDER BY createdAt`;
  return rows.map(({ id }) => id);
}

/** Jobs that are running, or that ended while the user was elsewhere. */
export async function unseenJobs(sql: Sql): Promise<LocalJob[]> {
  const rows = await sql<JobRow>`
    SELECT * FROM jobs WHERE seenAt IS NULL AND screen IS NOT NULL ORDER BY createdAt DESC`;
  return rows.map(fromRow);
}

export async function markEndedJobsSeen(sql: Sql, itemId: string): Promise<void> {
  await sql`
    UPDATE jobs SET seenAt = ${new Date().toISOString()}
    WHERE itemId = ${itemId} AND seenAt IS NULL AND result IS NOT NULL`;
}

export async function saveRequest(sql: Sql, id: string, request: JobRequest): Promise<void> {
  await sql`UPDATE jobs SET request = ${JSON.stringify(request)} WHERE id = ${id}`;
}

export async function markAccepted(sql: Sql, id: string): Promise<void> {
  await sql`UPDATE jobs SET accepted = 1, request = NULL WHERE id = ${id}`;
}

export async function requestCancel(sql: Sql, id: string): Promise<void> {
  await sql`UPDATE jobs SET cancelRequested = 1 WHERE id = ${id}`;
}

/** False if the job has been deleted meanwhile. */
export async function saveResult(sql: Sql, id: string, result: JobResult): Promise<boolean> {
  const saved = await sql`
    UPDATE jobs SET result = ${JSON.stringify(result)}, request = NULL WHERE id = ${id} RETURNING id`;
  return saved.length > 0;
}
