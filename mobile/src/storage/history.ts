import { Tool } from '@multitool/contract';
import type { Sql } from './database.ts';
import type { Item } from './items.ts';
import { containsPattern, searchForm, sketchOf } from './search-text.ts';

export const HISTORY_PAGE_SIZE = 40;

export type HistoryEntry = Omit<Item, 'content'> & { reported: 0 | 1 };

export interface HistoryFilter {
  tool: Tool | null;
  query: string;
}

export type HistoryCursor = Pick<Item, 'updatedAt' | 'id'>;
export const FIRST_PAGE: HistoryCursor = { updatedAt: '9999', id: '' };

/** One page of History, newest first, starting after the cursor. */
export function listHistory(
  sql: Sql,
  { tool, query }: HistoryFilter,
  after = FIRST_PAGE,
): Promise<HistoryEntry[]> {
  const words = searchForm(query);
  return sql<HistoryEntry>`
    SELECT id, tool, title, preview, thumbnailPath, jobId, createdAt, updatedAt,
      EXISTS (SELECT 1 FROM reports WHERE itemId = items.id) AS reported
    FROM items
    WHERE (updatedAt, id) < (${after.updatedAt}, ${after.id})
      AND (${tool} IS NULL OR tool = ${tool})
      AND (${words} = '' OR EXISTS (
        SELECT 1 FROM searchTexts
        WHERE itemId = items.id
          AND sketch GLOB ${containsPattern(sketchOf(words))} AND instr(text, ${words})))
    ORDER BY updatedAt DESC, id DESC
    LIMIT ${HISTORY_PAGE_SIZE}`;
}

/** The tools that have an item in History. */
export async function usedTools(sql: Sql): Promise<Tool[]> {
  const rows = await sql<{ tool: Tool }>`
    SELECT value AS tool FROM json_each(${JSON.stringify(Tool.options)})
    WHERE EXISTS (SELECT 1 FROM items WHERE tool = value)`;
  return rows.map(({ tool }) => tool);
}
