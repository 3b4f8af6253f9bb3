import type { Sql } from './database.ts';

/** A job that the server may now erase. An abandoned one has to be canceled first. */
export interface Receipt {
  jobId: string;
  abandoned: 0 | 1;
}

export async function addReceipt(sql: Sql, { jobId, abandoned }: Receipt): Promise<void> {
  await sql`REPLACE INTO receipts VALUES (${jobId}, ${abandoned})`;
}

export function listReceipts(sql: Sql): Promise<Receipt[]> {
  return sql<Receipt>`SELECT * FROM receipts`;
}

export async function removeReceipt(sql: Sql, jobId: string): Promise<void> {
  await sql`DELETE FROM receipts WHERE jobId = ${jobId}`;
}
