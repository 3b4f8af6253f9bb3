import type { ReportRequest } from '@multitool/contract';
import type { Database } from '../db/database.ts';
import { AppError } from '../errors.ts';
import { deleteFile, keepFile, storeFile, type MediaContext } from '../media/files.ts';
import { formatName, isMedia } from '../media/formats.ts';
import type { IncomingFile } from '../media/incoming.ts';
import { unsupportedFormat } from '../media/refusals.ts';
import { noSuchReport } from './queue.ts';

interface ReportKey {
  id: string;
  userId: string;
}

/** Adds a report to the queue. Sending it again changes nothing, even once it is resolved. */
export async function fileReport(
  { db, now }: MediaContext,
  key: ReportKey,
  report: ReportRequest,
): Promise<void> {
  // A report carries its own copy, so it needs no job, but it may not name someone else's.
  const job = await db
    .selectFrom('jobs')
    .select(['userId', 'tool'])
    .where('id', '=', report.jobId)
    .executeTakeFirst();
  if (job && job.userId !== key.userId) throw new AppError('not_found', 'No such job');

  await db
    .insertInto('reports')
    .values({ ...report, ...key, tool: job?.tool, createdAt: now() })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  await requireOwnReport(db, key);
}

export async function requireOwnReport(db: Database, { id, userId }: ReportKey): Promise<void> {
  await db
    .selectFrom('reports')
    .select('id')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(noSuchReport);
}

/** Keeps the first copy of a reported file. A repeat, or one that comes too late, is deleted. */
export async function attachCopy(
  context: MediaContext,
  { id, userId }: ReportKey,
  { type, size, path }: IncomingFile,
): Promise<void> {
  if (!type || !isMedia(type)) throw unsupportedFormat(formatName(type));
  const file = { userId, name: `report-${id}.${type.ext}`, mimeType: type.mime, size };
  const fileId = await storeFile(context, { ...file, purpose: 'report' }, { path, size });

  const attached = await context.db.transaction().execute(async (trx) => {
    const report = await trx
      .updateTable('reports')
      .set({ fileId })
      .where('id', '=', id)
      .where('fileId', 'is', null)
      .where('resolvedAt', 'is', null)
      .returning('id')
      .executeTakeFirst();
    if (report) await keepFile(trx, fileId, null);
    return report !== undefined;
  });
  if (!attached) await deleteFile(context, fileId);
}
