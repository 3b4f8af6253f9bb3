import { emptyLog, type Sql } from '../storage/database.ts';
import { discardAllDrafts, discardDraft, draft } from '../storage/drafts.ts';
import { itemFolder, ITEMS_FOLDER, SCRATCH_FOLDER } from '../storage/folders.ts';
import { addReceipt } from '../storage/receipts.ts';
import { removeSentReportsWithoutItem } from '../storage/reports.ts';
import type { Storage } from '../storage/storage.ts';
import { DICTATION } from './tools/dictation-draft.ts';

async function abandon(sql: Sql, jobs: { id: string }[]): Promise<void> {
  for (const { id } of jobs) await addReceipt(sql, { jobId: id, abandoned: 1 });
}

// Files go before their rows: a crash then leaves none unlisted, and a full disk gets the room
// that the database needs even to delete.
function removeFiles({ files }: Storage, itemIds: string[]): void {
  for (const id of itemIds) files.remove(itemFolder(id));
  files.remove(SCRATCH_FOLDER);
}

export async function deleteItem(storage: Storage, id: string): Promise<void> {
  await storage.write(async (sql) => {
    removeFiles(storage, [id]);
    await abandon(sql, await sql`SELECT id FROM jobs WHERE itemId = ${id} AND result IS NULL`);
    await sql`DELETE FROM jobs WHERE itemId = ${id}`;
    await sql`DELETE FROM items WHERE id = ${id}`;
    await removeSentReportsWithoutItem(sql);
  });
  await discardDraft(storage, draft(id, {}));
  await storage.read(emptyLog);
}

/** A job that is still making a new item is not in History yet, so it goes on. */
export async function clearHistory(storage: Storage): Promise<void> {
  await storage.write(async (sql) => {
    const coming = await sql<{ itemId: string }>`
      SELECT itemId FROM jobs WHERE result IS NULL EXCEPT SELECT id FROM items`;
    const isComing = (id: string) => coming.some(({ itemId }) => itemId === id);
    removeFiles(
      storage,
      storage.files.list(ITEMS_FOLDER).filter((id) => !isComing(id)),
    );

    await sql`DELETE FROM jobs WHERE result IS NOT NULL`;
    await abandon(
      sql,
      await sql`DELETE FROM jobs WHERE itemId IN (SELECT id FROM items) RETURNING id`,
    );
    await sql`DELETE FROM items`;
    await removeSentReportsWithoutItem(sql);
  });
  await discardAllDrafts(storage);
  await storage.read(emptyLog);
}

/** At launch: drops old exports, and jobs that made no item once the user has seen how they ended. */
export async function removeLeftovers(storage: Storage): Promise<void> {
  storage.files.remove(SCRATCH_FOLDER);
  const waitingDictation = storage.values.get(DICTATION).said;
  await storage.write(async (sql) => {
    const leftovers = await sql<{ itemId: string }>`
      DELETE FROM jobs WHERE itemId IN (
        SELECT itemId FROM jobs
        EXCEPT SELECT id FROM items
        EXCEPT SELECT ${waitingDictation?.id ?? null}
        EXCEPT SELECT itemId FROM jobs WHERE result IS NULL
        EXCEPT SELECT itemId FROM jobs WHERE seenAt IS NULL AND screen IS NOT NULL)
      RETURNING itemId`;
    for (const { itemId } of leftovers) storage.files.remove(itemFolder(itemId));
  });
}
