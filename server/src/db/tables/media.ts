import type { Generated } from 'kysely';

export interface FilesTable {
  /** Also the file's key in the media store. */
  id: Generated<string>;
  /** Null for a file that is nobody's any more, and waits for the sweep. */
  userId: string | null;
  purpose: 'upload' | 'output' | 'report';
  /** An output is downloaded from `/media/<jobId>/<name>`. */
  jobId: string | null;
  name: string | null;
  mimeType: string;
  size: number;
  /** Set for an uploaded recording. */
  durationSeconds: number | null;
  /** False while the file is being written or deleted, and if either broke off. */
  kept: Generated<boolean>;
  /** Null for a report's copy, which stays until the report is resolved. */
  expiresAt: Date | null;
}

export interface MediaTables {
  files: FilesTable;
}
