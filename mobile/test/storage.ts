import { QueryClient } from '@tanstack/react-query';
import { itemFolder } from '../src/storage/folders.ts';
import { saveItem, setSearchText } from '../src/storage/items.ts';
import { openStorage } from '../src/storage/storage.ts';
import { fakeFiles } from './fake-files.ts';
import { nodeSqlite } from './node-sqlite.ts';

export function emptyStorage(sqlite = nodeSqlite()) {
  return openStorage({ openSqlite: async () => sqlite, files: fakeFiles() }, new QueryClient());
}

/** Adds an item with one file. Its title is also its id. */
export async function addItem({ write, files }, title, { tool = 'chat', text = title, at } = {}) {
  await files.write(`${itemFolder(title)}/photo.jpg`, title);
  await write(async (sql) => {
    await saveItem(sql, { id: title, tool, title, jobId: null }, at);
    await setSearchText(sql, title, 'text', text);
  });
}
