import type { Database } from '../db/database.ts';
import { AppError } from '../errors.ts';
import { deleteFile, unsettled, type MediaContext } from '../media/files.ts';

export const noSuchReport = () => new AppError('not_found', 'No such report');

/** Oldest first. */
export function openReports(db: Database) {
  return db
    .selectFrom('reports')
    .select(['id', 'createdAt', 'userId', 'reason', 'tool'])
    .where('resolvedAt', 'is', null)
    .orderBy('createdAt')
    .execute();
}

export function readReport(db: Database, id: string) {
  return db
    .selectFrom('reports')
    .leftJoin('files', 'files.id', 'reports.fileId')
    .selectAll('reports')
    .select('files.name as fileName')
    .where('reports.id', '=', id)
    .executeTakeFirstOrThrow(noSuchReport);
}

/** Takes a report off the queue, and erases its comment and its copy of the result. */
export async function resolveReport(context: MediaContext, id: string): Promise<void> {
  const now = context.now();
  const fileId = await context.db.transaction().execute(async (trx) => {
    const { fileId } = await trx
      .updateTable('reports')
      .set({ resolvedAt: now, comment: null, content: null })
      .where('id', '=', id)
      .returning('fileId')
      .executeTakeFirstOrThrow(noSuchReport);
    await trx.updateTable('files').set(unsettled(now)).where('id', '=', fileId).execute();
    return fileId;
  });
  if (fileId) await deleteFile(context, fileId);
}
