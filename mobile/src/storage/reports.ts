import type { ReportReason } from '@multitool/contract';
import type { Sql } from './database.ts';

export interface Report {
  id: string;
  itemId: string;
  jobId: string;
  reason: ReportReason;
  comment: string;
  /** The report's own copy of the result, so that it can be sent after the item is deleted. */
  content: string;
  mediaPath: string | null;
  status: 'pending' | 'sent';
  sentAt: string | null;
}

export async function addReport(
  sql: Sql,
  report: Omit<Report, 'status' | 'sentAt'>,
): Promise<void> {
  const { id, itemId, jobId, reason, comment, content, mediaPath } = report;
  await sql`
    INSERT INTO reports (id, itemId, jobId, reason, comment, content, mediaPath)
    VALUES (${id}, ${itemId}, ${jobId}, ${reason}, ${comment}, ${content}, ${mediaPath})`;
}

export async function reportStatusOf(sql: Sql, jobId: string): Promise<Report['status'] | null> {
  const [report] = await sql<Report>`SELECT status FROM reports WHERE jobId = ${jobId}`;
  return report?.status ?? null;
}

export function pendingReports(sql: Sql): Promise<Report[]> {
  return sql<Report>`SELECT * FROM reports WHERE status = 'pending'`;
}

export async function markReportSent(sql: Sql, id: string): Promise<void> {
  await sql`
    UPDATE reports
    SET status = 'sent', sentAt = ${new Date().toISOString()}, content = '', mediaPath = NULL
    WHERE id = ${id}`;
}

/** A sent report is kept only for its item's badge. */
export async function removeSentReportsWithoutItem(sql: Sql): Promise<void> {
  await sql`DELETE FROM reports WHERE status = 'sent' AND itemId NOT IN (SELECT id FROM items)`;
}
