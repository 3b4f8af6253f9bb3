import { addHours } from 'date-fns/addHours';
import type { Insertable } from 'kysely';
import type { Database } from '../db/database.ts';
import type { FilesTable } from '../db/tables/media.ts';
import { StoreError } from '../errors.ts';
import type { Services } from '../services.ts';
import type { Content } from './media-store.ts';
import { requireRoom } from './quota.ts';

export type MediaContext = Pick<Services, 'db' | 'media' | 'now'>;

export type NewFile = Omit<Insertable<FilesTable>, 'id' | 'kept' | 'expiresAt'> & {
  userId: string;
};

/** The state of a row whose file is being written or deleted. The sweep tidies up after an hour. */
export function unsettled(now: Date) {
  return { kept: false, expiresAt: addHours(now, 1) };
}

/**
 * Stores a file and returns its id. The row comes first, so whatever breaks off, the store never
 * holds a file that the sweep cannot find. Nobody sees the file until `keepFile`.
 */
export async function storeFile(
  context: MediaContext,
  file: NewFile,
  content: Content,
): Promise<string> {
  const { db, media, now } = context;
  const { id } = await db.transaction().execute(async (trx) => {
    if (file.purpose !== 'output') await requireRoom(trx, file, media.quotaBytes, now());
    return trx
      .insertInto('files')
      .values({ ...file, ...unsettled(now()) })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
  try {
    await media.store.write(id, content);
    return id;
  } catch (error) {
    // Our failure must not use up the user's quota.
    await db.updateTable('files').set({ userId: null }).where('id', '=', id).execute();
    throw new StoreError('The media store refused a write', { cause: error });
  }
}

export async function keepFile(db: Database, id: string, until: Date | null): Promise<void> {
  await db
    .updateTable('files')
    .set({ kept: true, expiresAt: until })
    .where('id', '=', id)
    .execute();
}

/** The row goes last, so that a file that the store would not delete is not forgotten. */
export async function deleteFile({ db, media }: MediaContext, id: string): Promise<void> {
  await media.store.remove(id);
  await db.deleteFrom('files').where('id', '=', id).execute();
}

/** The start of a query for those of a user's files that will still be there at a time. */
export function filesOf(db: Database, userId: string, at: Date) {
  return db
    .selectFrom('files')
    .selectAll()
    .where('userId', '=', userId)
    .where('kept', '=', true)
    .where('expiresAt', '>', at);
}
