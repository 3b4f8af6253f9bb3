import { firstCharacters, type Tool } from '@multitool/contract';
import type { Sql } from './database.ts';
import { searchForm, sketchOf } from './search-text.ts';

const TITLE_CHARACTERS = 80;
const PREVIEW_CHARACTERS = 140;

/** An entry of History. Its files are in `itemFolder(id)`. */
export interface Item<Content = unknown> {
  id: string;
  tool: Tool;
  /** Empty when the user gave no words, and History then shows the tool's name. */
  title: string;
  preview: string;
  thumbnailPath: string | null;
  /** The job whose result the item shows. A recording has none until it is transcribed. */
  jobId: string | null;
  createdAt: string;
  updatedAt: string;
  /** What the item holds beyond its jobs, such as a document as the user has edited it. */
  content: Content;
}

type ItemFields = Pick<Item, 'id' | 'tool' | 'title' | 'jobId'> &
  Partial<Pick<Item, 'preview' | 'thumbnailPath' | 'content'>>;

function oneLine(text: string, characters: number): string {
  return firstCharacters(text.trimStart(), characters).replace(/\s+/g, ' ').trimEnd();
}

/** Adds an item, or replaces its fields, and moves it to the top of History. */
export async function saveItem(sql: Sql, item: ItemFields, now = new Date()): Promise<void> {
  const at = now.toISOString();
  await sql`
    INSERT INTO items VALUES (
      ${item.id}, ${item.tool}, ${oneLine(item.title, TITLE_CHARACTERS)},
      ${oneLine(item.preview ?? '', PREVIEW_CHARACTERS)}, ${item.thumbnailPath ?? null},
      ${item.jobId}, ${at}, ${at}, ${JSON.stringify(item.content ?? null)})
    ON CONFLICT DO UPDATE SET
      title = excluded.title, preview = excluded.preview, thumbnailPath = excluded.thumbnailPath,
      jobId = excluded.jobId, updatedAt = excluded.updatedAt, content = excluded.content`;
}

/** Sets the words that find one part of a saved item, such as a turn of a conversation. */
export async function setSearchText(
  sql: Sql,
  itemId: string,
  part: string,
  text: string,
): Promise<void> {
  const words = searchForm(text);
  await sql`REPLACE INTO searchTexts VALUES (${itemId}, ${part}, ${sketchOf(words)}, ${words})`;
}

/** The caller names the content's type, which it knows from the item's tool. */
export async function getItem<Content>(sql: Sql, id: string): Promise<Item<Content> | null> {
  const [row] = await sql<Item<string>>`SELECT * FROM items WHERE id = ${id}`;
  return row ? { ...row, content: JSON.parse(row.content) as Content } : null;
}

export async function showJobInItem(sql: Sql, itemId: string, jobId: string): Promise<void> {
  await sql`UPDATE items SET jobId = ${jobId} WHERE id = ${itemId}`;
}
