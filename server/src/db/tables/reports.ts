import type { ReportReason, Tool } from '@multitool/contract';

interface ReportsTable {
  id: string;
  userId: string;
  jobId: string;
  /** Null if the server no longer knew the job. */
  tool: Tool | null;
  reason: ReportReason;
  /** The comment, and the copies of the reported text and file, go when the report is resolved. */
  comment: string | null;
  content: string | null;
  fileId: string | null;
  createdAt: Date;
  resolvedAt: Date | null;
}

export interface ReportTables {
  reports: ReportsTable;
}
